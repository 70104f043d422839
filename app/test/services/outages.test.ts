import { careHome } from '../support/care-home';
import { MINUTE, SECOND } from '../support/fake-clock';
import { BYTES_AT_28_KBIT } from '../support/fake-network';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();
const { texts } = home;

/** Each fault, with the reason that the app gives for it. */
const FAULTS = [
  ['proxy 502', 'unreachable'],
  ['portal page', 'login_page'],
  ['server 500', 'internal'],
  ['lost request', 'unreachable'],
  ['silence', 'unreachable'],
];

const readAccount = phone =>
  phone.session.api.directory.me().catch(failure => failure.code);

async function queueForEveryone(phone) {
  for (const to of ['anna', 'bert', 'maple']) {
    await phone.post({ to, text: `Photo for ${to}`, photos: [10] });
    await phone.post({ to, text: `Text for ${to}` });
  }
}

describe.each(FAULTS)('an outage with %s', (fault, reason) => {
  test('costs a shared phone at most 20 failed requests a minute, and all is sent within a minute of its end', async () => {
    const phone = await StaffPhone.of(home, 'ada');
    for (const next of ['ben', 'bo']) {
      await phone.join('none');
      await queueForEveryone(phone);
      phone.network.change('mobile');
      await phone.handTo(next);
    }
    const mend = phone.network.breakDown(fault);
    await phone.join('wifi');
    await phone.wait(45 * SECOND);
    for (let turn = 0; turn < 60; turn++) {
      void readAccount(phone);
      if (turn % 5 === 0) void phone.sessions.sendAll();
      if (turn % 20 === 0)
        await phone.join('none').then(() => phone.join('wifi'));
      await phone.steps.quiet();
      await phone.wait(4 * SECOND);
    }
    expect(phone.reachability.outage).toBe(reason);
    expect(phone.network.mostFailuresInAMinute()).toBeLessThanOrEqual(20);

    mend();
    await phone.wait(MINUTE);
    expect(await texts()).toHaveLength(12);
    expect(phone.reachability.outage).toBeNull();
  });
});

test('Sign out during an outage does not flood the server, on mobile data either', async () => {
  const phone = await StaffPhone.of(home, 'ada', 'mobile');
  phone.network.breakDown('proxy 502');
  await phone.sessions.leave('sign_out');
  await phone.steps.quiet();
  await phone.wait(5 * MINUTE);
  expect(phone.network.mostFailuresInAMinute()).toBeLessThanOrEqual(20);
});

test('any request that is answered ends the outage, and what waited goes at once', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  const mend = phone.network.breakDown('server 500');
  await phone.post();
  await phone.wait(4 * MINUTE);
  mend();
  await readAccount(phone);
  await phone.steps.quiet();
  expect(await texts()).toHaveLength(1);
  expect(phone.network.sent('POST /messages')).toHaveLength(2);
});

test('a message that is written during an outage is not tried, so it cannot have arrived', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  phone.network.breakDown('proxy 502');
  await readAccount(phone);
  expect(await phone.post()).toMatchObject({ outcome: 'waiting' });
  expect(await phone.post()).toMatchObject({ outcome: 'waiting' });
  await phone.wait(MINUTE);
  expect(phone.items.map(item => item.mayHaveArrived)).toEqual([false, false]);
});

test('a server without its database does not count as back because it notices an expired token', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  home.server.expireAccessTokens();
  phone.network.mishap = ({ authorization }) => !authorization && 'server 500';
  const regained = jest.fn();
  phone.reachability.regained.listen(regained);
  for (let poll = 0; poll < 2; poll++) {
    await readAccount(phone);
    await phone.steps.quiet();
  }
  expect(phone.reachability.outage).toBe('internal');
  expect(regained).not.toHaveBeenCalled();
});

test('a try that fails only after the outage has ended is repeated at once', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  phone.network.pace = ({ body }) => body?.text && 'stalls';
  void phone.post();
  await phone.steps.quiet();
  const mend = phone.network.breakDown('proxy 502');
  await readAccount(phone);
  await phone.steps.quiet();
  mend();
  await phone.wait(15 * SECOND);
  expect(await texts()).toHaveLength(1);
});

test('one lost request is no outage', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  const outages = [];
  phone.reachability.changed.listen(() =>
    outages.push(phone.reachability.outage),
  );
  phone.network.spoilNext('GET /me', 'lost request');
  expect(await readAccount(phone)).toBe('unreachable');
  await phone.steps.quiet();
  expect(outages).toEqual([null]);
});

test('without a connection, nothing is probed', async () => {
  const phone = await StaffPhone.of(home, 'ada', 'none');
  await readAccount(phone);
  await phone.wait(MINUTE);
  expect(phone.network.sent('GET /health')).toEqual([]);
});

test('a link that answers but drops every upload has the photo sent only as the backoff allows', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  phone.network.mishap = ({ file }) => file && 'lost request';
  await phone.post({ photos: [10] });
  for (let answer = 0; answer < 20; answer++) {
    await phone.wait(4 * SECOND);
    await readAccount(phone);
  }
  expect(phone.network.sent('POST /media')).toHaveLength(2);
});

test('a proxy that refuses a photo’s size is named as the reason, and a later text can go first', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  phone.network.mishap = ({ file }) => file && 'proxy 413';
  await phone.post({ to: 'anna', photos: [10] });
  const { id, outcome } = await phone.post({ to: 'anna', text: 'Urgent' });
  expect(outcome).toBe('held_back');
  expect(phone.items[0].lastError).toBe('too_large_for_network');
  expect(phone.reachability.isInDoubt).toBe(false);

  await phone.outbox.sendFirst(id);
  expect(await texts()).toEqual(['Urgent']);
});

describe('an upload that goes silent', () => {
  let phone: StaffPhone;
  beforeEach(async () => {
    phone = await StaffPhone.of(home, 'ada', 'none');
    await phone.post({ photos: [10] });
  });

  test.each([26, 40, 75, 300, 1500])(
    'says so within 30 s, and is sent within 90 s of the end of a fault of %i s',
    async seconds => {
      phone.network.photoBytes = 1_000_000;
      const mend = phone.network.breakDown('silence');
      phone.clock.after(seconds * SECOND, mend);
      await phone.join('wifi');
      await phone.wait(25 * SECOND);
      const [underWay] = phone.outbox.view().tries.values();
      expect(underWay.isStalled).toBe(true);

      await phone.wait((seconds - 25 + 90) * SECOND);
      expect(await texts()).toHaveLength(1);
      expect(phone.network.sent('POST /media')).toHaveLength(2);
    },
  );

  test('on a dead connection to a healthy server is sent again at once', async () => {
    const paces = ['swallowed'];
    phone.network.photoBytes = 1_000_000;
    phone.network.pace = ({ file }) => file && paces.shift();
    await phone.join('wifi');
    await phone.wait(25 * SECOND);
    expect(await texts()).toHaveLength(1);
    expect(phone.clock.timers).toEqual([]);
  });

  test.each([
    ['one photo', [], false],
    ['one photo, while no other request gets through', [], true],
    ['three photos at once', ['anna', 'bert'], false],
  ])(
    'at 28 kbit/s arrives within twice the time that its bytes need: %s',
    async (_, others, blocksOthers) => {
      const { network } = phone;
      for (const to of others) await phone.post({ to, photos: [11] });
      network.photoBytes = 500_000;
      network.pace = ({ file }) =>
        file
          ? 'buffered'
          : blocksOthers && network.buffersInUse > 0 && 'stalls';
      await phone.join('wifi');

      const photos = others.length + 1;
      await phone.wait(2 * photos * (500_000 / BYTES_AT_28_KBIT) * SECOND);
      expect(await texts()).toHaveLength(photos);
    },
  );
});
