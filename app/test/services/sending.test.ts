import { careHome } from '../support/care-home';
import { familyOf } from '../support/cast';
import { DAY, MINUTE, SECOND } from '../support/fake-clock';
import { MISHAPS, PORTALS } from '../support/fake-network';
import { StaffPhone } from '../support/staff-phone';
import { typing } from '../support/typing';

const home = careHome();
const { texts } = home;

describe('on Wi-Fi', () => {
  test.each([
    ['ada', 'published'],
    ['bo', 'pending_review'],
  ])('a message from %s arrives whole, as %s', async (authorId, status) => {
    const phone = await StaffPhone.of(home, authorId);
    const text = 'Grüße 🌷\nfrom the garden';
    const { id, ...toast } = await phone.post({
      to: 'anna',
      text,
      photos: [12, 11],
    });

    expect(toast).toEqual({ outcome: 'delivered', status });
    expect(await home.messages()).toEqual([
      {
        id,
        status,
        authorId,
        settingId: 'maple',
        familyId: familyOf('anna'),
        text,
        widths: [12, 11],
      },
    ]);
    expect(phone.disk.keysWith('/outbox/')).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });

  test('Publish waits five seconds for a slow server, and the result is announced later', async () => {
    const phone = await StaffPhone.of(home, 'ada');
    const [toast, announced] = [jest.fn(), jest.fn()];
    phone.outbox.onTried(announced);
    phone.hold('POST /messages');
    void phone.outbox.publish(await phone.write()).then(toast);
    await phone.steps.quiet();

    await phone.wait(5 * SECOND - 1);
    expect(toast).not.toHaveBeenCalled();
    await phone.wait(1);
    expect(toast).toHaveBeenCalledWith({ outcome: 'waiting' });

    await phone.steps.letGo();
    expect(announced.mock.calls.map(([{ result }]) => result)).toEqual([
      { outcome: 'delivered', status: 'published' },
    ]);
  });
});

test.each([
  ['ada', 'regular', 'pending_review'],
  ['bo', 'admin', 'published'],
])('%s becomes %s while a message waits, so it is %s', async (...row) => {
  const [user, role, status] = row;
  const phone = await StaffPhone.of(home, user, 'none');
  await phone.post();
  await home.server.setRole(user, 'maple', role);
  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([{ status }]);
});

test('a message that failed in one setting is counted there and retried there, while another is in use', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  phone.network.spoilNext('POST /media', 'lost request');
  await phone.post({ to: 'anna', photos: [10] });
  await phone.session.preferences.set({ lastSettingId: 'willow' });
  await phone.session.api.directory.residents('willow');
  expect(phone.items).toMatchObject([{ settingId: 'maple', attempts: 1 }]);

  await phone.wait(30 * SECOND);
  expect(await home.messages()).toMatchObject([
    { settingId: 'maple', familyId: familyOf('anna'), widths: [10] },
  ]);
});

describe('trying again', () => {
  test.each(Object.keys(MISHAPS))('%s leads to one message', async mishap => {
    const phone = await StaffPhone.of(home, 'ada');
    phone.network.spoilNext('POST /media', mishap);
    await phone.post({ photos: [10] });
    phone.network.spoilNext('POST /messages', mishap);
    await phone.wait(30 * SECOND);
    expect(phone.items).toMatchObject([{ status: 'queued', attempts: 2 }]);

    await phone.wait(60 * SECOND);
    expect(await home.messages()).toMatchObject([{ widths: [10] }]);
    expect(phone.items).toEqual([]);
    expect(phone.network.sent('POST /media')).toHaveLength(2);
  });

  test.each(['published', 'removed'])(
    'after a lost reply and a day, a message that is %s by then stays so, once',
    async status => {
      const phone = await StaffPhone.of(home, 'ada');
      phone.network.spoilNext('POST /messages', 'lost reply');
      const { id } = await phone.post();
      await phone.join('none');
      if (status === 'removed') {
        await (await StaffPhone.of(home, 'ben')).decide(id, 'remove');
      }
      await phone.wait(DAY);
      await home.restart();
      await phone.join('wifi');

      expect(await home.messages()).toMatchObject([{ id, status }]);
      expect(phone.items).toEqual([]);
    },
  );

  test('an author who has left since a lost reply is told that it arrived', async () => {
    const phone = await StaffPhone.of(home, 'bo');
    phone.network.spoilNext('POST /messages', 'lost reply');
    await phone.post({ photos: [10] });
    await home.server.setRole('bo', 'maple', null);
    await phone.wait(30 * SECOND);
    expect(phone.items).toEqual([]);
    expect(await home.messages()).toHaveLength(1);
  });

  test.each(Object.keys(PORTALS))(
    'behind a %s, the user stays signed in and it sends once that clears, with no network event',
    async portal => {
      const phone = await StaffPhone.of(home, 'bo');
      phone.network.mishap = () => portal;
      await phone.post();
      await phone.wait(10 * MINUTE);
      expect(phone.items).toMatchObject([
        { status: 'queued', lastError: 'login_page' },
      ]);

      phone.network.mishap = () => undefined;
      await phone.wait(10 * SECOND);
      expect(await home.messages()).toHaveLength(1);
    },
  );

  test('while other requests succeed, the waits double from 30 seconds to 30 minutes, whatever is done to the clock', async () => {
    const phone = await StaffPhone.of(home, 'ada');
    phone.network.mishap = ({ body }) => body?.text && 'server 500';
    await phone.post();

    const waits = [30, 60, 120, 240, 480, 960, 1800, 1800];
    for (const [earlier, seconds] of waits.entries()) {
      expect(phone.items[0].nextTryAt).toBe(phone.clock.now() + seconds * 1000);
      phone.clock.setting += earlier % 2 ? DAY : -400 * DAY;
      await phone.session.api.directory.me();
      await phone.wait(seconds * SECOND - 1);
      expect(phone.items[0].attempts).toBe(earlier + 1);
      await phone.wait(1);
      expect(phone.items[0].attempts).toBe(earlier + 2);
    }
  });

  test.each([
    [
      'joining Wi-Fi',
      phone => phone.join('none').then(() => phone.join('wifi')),
    ],
    ['coming back to the app', phone => phone.outbox.wake()],
    ['starting the app', phone => phone.restart()],
    ['Retry', phone => phone.outbox.retry(phone.items[0].id)],
  ])('%s ends the wait', async (_name, act) => {
    const phone = await StaffPhone.of(home, 'ada');
    phone.network.spoilNext('POST /messages', 'server 429');
    await phone.post();
    await act(phone);
    expect(await home.messages()).toHaveLength(1);
    expect(phone.clock.timers).toEqual([]);
  });

  test('a Retry that fails leaves the next try where it was', async () => {
    const phone = await StaffPhone.of(home, 'ada');
    phone.network.mishap = ({ body }) => body?.text && 'server 500';
    const { id } = await phone.post();
    const [{ nextTryAt }] = phone.items;
    for (let tap = 0; tap < 5; tap++) {
      await phone.wait(5 * SECOND);
      await phone.outbox.retry(id);
    }
    expect(phone.network.sent('POST /messages')).toHaveLength(6);
    expect(phone.items).toMatchObject([{ attempts: 1, nextTryAt }]);

    phone.network.mishap = () => undefined;
    await phone.wait(5 * SECOND);
    expect(await texts()).toHaveLength(1);
  });

  test('an expired sign-in is no longer the reason once the author has signed in', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    await phone.post();
    await home.server.endSignIns('ada');
    await phone.join('wifi');
    await phone.join('mobile');
    await phone.signIn('ada');
    expect(phone.items).toMatchObject([{ status: 'queued' }]);
    expect(phone.outbox.view().backoffIds.size).toBe(0);
  });
});

describe('on mobile data', () => {
  test('nothing sends by itself, and reading still works', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'mobile');
    const { id, outcome } = await phone.post({ photos: [10] });
    await phone.outbox.retry(id);
    await phone.outbox.wake();
    await phone.wait(DAY);

    expect(outcome).toBe('waiting');
    expect(phone.network.sent('POST /media')).toEqual([]);
    expect(await phone.session.api.directory.residents('maple')).toHaveLength(
      4,
    );
  });

  test('consent sends that one message, for one try', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'mobile');
    await phone.post({ text: 'Can wait', photos: [11] });
    const { id } = await phone.post({ text: 'Urgent', photos: [10] });
    phone.network.spoilNext('POST /messages', 'lost request');
    await phone.outbox.retry(id, { onMobileData: true });
    await phone.wait(DAY);
    expect(await texts()).toEqual([]);

    await phone.outbox.retry(id, { onMobileData: true });
    expect(await texts()).toEqual(['Urgent']);
    expect(phone.network.sent('POST /media')).toHaveLength(1);
  });

  test('consent given with no network does not linger', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post();
    await phone.outbox.retry(id, { onMobileData: true });
    await phone.join('mobile');
    await phone.outbox.wake();
    expect(await texts()).toEqual([]);
  });

  test('a request that a renewed token repeats does not leave if Wi-Fi went meanwhile', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    await phone.post({ photos: [10] });
    home.server.expireAccessTokens();
    phone.hold('POST /auth/refresh');
    await phone.join('wifi');
    phone.network.change('mobile', { announced: false });
    await phone.steps.letGo();

    expect(phone.network.sent('POST /media')).toMatchObject([
      { connection: 'wifi' },
    ]);
  });

  test.each([true, false])(
    'losing Wi-Fi between two photos stops the rest (announced: %s)',
    async announced => {
      const phone = await StaffPhone.of(home, 'ada', 'none');
      await phone.post({ photos: [10, 11] });
      phone.hold('POST /media');
      await phone.join('wifi');
      phone.network.change('mobile', { announced });
      await phone.steps.letGo();

      expect(phone.network.sent('POST /media')).toHaveLength(1);
      expect(phone.items).toMatchObject([{ attempts: 0, lastError: null }]);
    },
  );
});

describe('photos that the server no longer has', () => {
  test('are uploaded again', async () => {
    const phone = await StaffPhone.of(home, 'ada');
    phone.network.spoilNext('POST /messages', 'lost request');
    await phone.post({ photos: [10, 11] });
    await home.server.forgetUnusedUploads();
    await phone.wait(30 * SECOND);
    expect(await home.messages()).toMatchObject([{ widths: [10, 11] }]);
  });

  test('and a change made meanwhile still goes under a new id', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post({ photos: [10] });
    phone.hold('POST /messages');
    await phone.join('wifi');
    await home.server.forgetUnusedUploads();
    phone.network.spoilNext('POST /media', 'lost request');
    await phone.steps.letGo();

    const draft = await phone.outbox.drafts.edit(id);
    await draft.change(typing('Coffee'));
    expect(draft.item.messageId).not.toBe(id);
  });

  test('but only once, and then the message is kept with the reason', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    await phone.post({ photos: [10] });
    phone.hold('POST /messages');
    await phone.join('wifi');
    for (let half = 0; half < 4; half++) {
      await home.server.forgetUnusedUploads();
      await phone.steps.advance();
    }

    expect(phone.network.sent('POST /media')).toHaveLength(2);
    expect(phone.items).toMatchObject([
      { status: 'rejected', lastError: 'media_missing' },
    ]);
  });
});

describe('deleting', () => {
  test('removes the message and its photos for good', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post({ photos: [10] });
    expect(phone.items).toMatchObject([{ mayHaveArrived: false }]);
    await phone.outbox.delete(id);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);

    await phone.restart();
    await phone.join('wifi');
    expect(await texts()).toEqual([]);
  });

  test('can warn that it may have arrived, after a crash too', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    await phone.post();
    phone.hold('POST /messages');
    await phone.join('wifi');
    phone.network.change('none', { announced: false });
    await phone.restart();
    expect(phone.items).toMatchObject([{ mayHaveArrived: true }]);
  });

  test('without that warning means that it never arrives, even at the last moment', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post();
    phone.steps.holdIf = label => /^(set|remove) /.test(label);
    await phone.join('wifi');
    expect(phone.items).toMatchObject([{ mayHaveArrived: false }]);

    void phone.outbox.delete(id);
    while (phone.steps.held.length > 0) await phone.steps.advance();
    expect(phone.network.sent('POST /messages')).toEqual([]);
    expect(phone.disk.keysWith('/outbox/')).toEqual([]);
  });

  test('during an upload stops it, and starts no other', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post({ photos: [10, 11] });
    phone.steps.holdIf = label => /^(POST|remove) /.test(label);
    await phone.join('wifi');
    void phone.outbox.delete(id);
    await phone.steps.quiet();
    await phone.steps.letGo();

    expect(phone.network.sent('POST /media')).toHaveLength(1);
    expect(phone.disk.keysWith('/outbox/')).toEqual([]);
  });

  test('that fails is reported, and the message is still sent', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post();
    phone.disk.condition = 'failing';
    await expect(phone.outbox.delete(id)).rejects.toThrow('device_fault');
    phone.disk.condition = 'sound';
    await phone.join('wifi');
    expect(await texts()).toHaveLength(1);
  });
});

describe('a sign-in that is ending', () => {
  test('takes no new message', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { outbox } = phone;
    const draft = await phone.write();
    const leaving = phone.sessions.leave('sign_out');
    await expect(outbox.publish(draft)).rejects.toThrow('cancelled');
    await leaving;
  });

  test('never says "Saved" of a message that it erases', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const draft = await phone.write();
    phone.hold('set');
    const told = phone.outbox.publish(draft).catch(error => error.code);
    await phone.steps.quiet();
    void phone.sessions.leave('sign_out');
    await phone.steps.letGo();
    expect(await told).toBe('cancelled');
  });
});
