import { ROSTER_LIST } from '../../src/services/cache/lists';
import { careHome } from '../support/care-home';
import { emailOf } from '../support/cast';
import { SECOND } from '../support/fake-clock';
import { MISHAPS } from '../support/fake-network';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

/** Bo's phone, offline, with a message, a draft, and caches of both settings. */
async function busyPhone() {
  const phone = await StaffPhone.of(home, 'bo');
  const { lists, photos, api } = phone.session;
  for (const setting of ['maple', 'willow']) {
    const { id } = await phone.post({ to: setting, photos: [9] });
    const { media } = await api.messages.read({ id, settingId: setting });
    await photos.uri(setting, `/media/${media[0].path}`, 'thumb');
    await lists.write(setting, ROSTER_LIST, [{}]);
  }
  await phone.join('none');
  await phone.post({ to: 'anna', text: 'Unsent', photos: [10] });
  await phone.write({ to: 'bert', text: 'Unfinished', photos: [11] });
  return phone;
}

const contentsOf = ({ disk, keychain }: StaffPhone) => ({
  outbox: disk.keysWith('/outbox/').length,
  outboxPhotos: disk.pathsUnder('kept/').length,
  cache: disk.keysWith('/cache/').length + disk.pathsUnder('cached/').length,
  account: disk.keysWith('/account').length,
  tokens: keychain.text.includes('refreshToken'),
});
const CLEARED = { cache: 0, account: 0, tokens: false };
const KEPT = { ...CLEARED, outbox: 2, outboxPhotos: 2 };
const LOCKED = { ...KEPT, cache: 6, account: 1, tokens: true };
const ERASED = { ...CLEARED, outbox: 0, outboxPhotos: 0 };

/** Another phone, on which the same sign-in is unlocked. */
async function copyOf(phone: StaffPhone) {
  const copy = new StaffPhone(home.url);
  copy.keychain.secrets = new Map(phone.keychain.secrets);
  for (const key of phone.disk.keysWith('/account'))
    copy.disk.values.set(key, phone.disk.values.get(key));
  await copy.restart();
  await copy.sessions.refreshUser();
  return copy;
}

test('a wrong password stores nothing', async () => {
  const phone = new StaffPhone(home.url);
  await phone.restart();
  const signingIn = phone.sessions.signIn(emailOf('bo'), 'not the password');
  await expect(signingIn).rejects.toThrow('bad_credentials');
  expect(contentsOf(phone)).toEqual(ERASED);
});

test('the app opens with no network', async () => {
  const phone = await busyPhone();
  const requests = phone.network.requests.length;
  await phone.restart();
  expect(phone.sessions.sessionState.user.displayName).toBe('Bo Example');
  expect(phone.items).toHaveLength(2);
  expect(await phone.session.lists.read('maple', ROSTER_LIST)).not.toBeNull();
  expect(phone.network.requests).toHaveLength(requests);
});

describe('leaving', () => {
  test('an expired sign-in keeps the outbox, which sends after the next one', async () => {
    const phone = await busyPhone();
    await home.server.endSignIns('bo');
    await phone.join('wifi');
    expect(contentsOf(phone)).toEqual(KEPT);
    expect(phone.sessions.sessionState).toEqual({
      phase: 'locked',
      expiredId: 'bo',
    });
    await phone.reopen();
    expect(phone.keychain.text).toBe('[]');
    expect(phone.sessions.peopleView.people).toMatchObject([
      {
        name: 'Bo Example',
        signIn: 'ended',
        maySend: false,
        counts: { queued: 1 },
      },
    ]);

    await phone.signIn('bo');
    expect(phone.items).toMatchObject([{ content: { text: 'Unfinished' } }]);
    expect((await home.messages()).at(-1).text).toBe('Unsent');
  });

  test('Switch user keeps the outbox, and the next user reads none of it', async () => {
    const phone = await busyPhone();
    await phone.lock();
    expect(contentsOf(phone)).toEqual(LOCKED);

    await phone.join('mobile');
    await phone.signIn('ada');
    expect(phone.items).toEqual([]);
  });

  test('Sign out erases that user’s outbox and nobody else’s', async () => {
    const phone = await busyPhone();
    await phone.lock();
    await phone.join('mobile');
    await phone.signIn('ada');
    await phone.write({ photos: [12] });
    await phone.sessions.leave('sign_out');
    expect(contentsOf(phone)).toMatchObject({
      outbox: 2,
      outboxPhotos: 2,
      account: 1,
    });

    await phone.signIn('bo');
    await phone.sessions.leave('sign_out');
    expect(contentsOf(phone)).toEqual(ERASED);
  });

  test.each([
    ['Sign out', phone => phone.sessions.leave('sign_out')],
    ['signing in anew', phone => phone.handTo('bo')],
  ])('%s ends the sign-in on the server too', async (_, leave) => {
    const phone = await StaffPhone.of(home, 'bo');
    const copy = await copyOf(phone);
    await leave(phone);
    await phone.steps.quiet();
    await expect(copy.sessions.refreshUser()).rejects.toThrow('signed_out');
  });

  test('Sign out made offline leaves only the sign-in’s id, until the server is told', async () => {
    const phone = await busyPhone();
    const copy = await copyOf(phone);
    await phone.session.preferences.set({ language: 'de' });
    await phone.sessions.leave('sign_out');
    await phone.restart();
    expect([...phone.disk.values]).toEqual([
      [expect.stringContaining('/ended-sign-ins/'), ''],
    ]);
    expect([phone.keychain.text, phone.disk.files.size]).toEqual(['[]', 0]);

    phone.network.mishap = () => 'portal page';
    await phone.join('mobile');
    await phone.wait(60 * SECOND);
    await copy.sessions.refreshUser();
    phone.network.mishap = () => undefined;
    await phone.wait(30 * SECOND);
    expect(phone.disk.values.size).toBe(0);
    await expect(copy.sessions.refreshUser()).rejects.toThrow('signed_out');
  });

  test('once Sign out has begun, no message is taken', async () => {
    const phone = await StaffPhone.of(home, 'bo', 'none');
    const { outbox } = phone;
    const draft = await phone.write();
    const leaving = phone.sessions.leave('sign_out');
    await expect(outbox.publish(draft)).rejects.toThrow('cancelled');
    await leaving;
  });

  test('an ended membership clears that setting’s caches alone', async () => {
    const phone = await busyPhone();
    await home.server.setRole('bo', 'maple', null);
    await phone.join('wifi');

    const { disk, sessions } = phone;
    expect(sessions.sessionState.user.memberships).toMatchObject([
      { settingId: 'willow' },
    ]);
    expect(disk.keysWith('/cache/maple/')).toEqual([]);
    expect(disk.keysWith('/cache/willow/')).not.toEqual([]);
    expect(disk.pathsUnder('cached/')).toEqual([
      expect.stringContaining('/willow/'),
    ]);
    expect(contentsOf(phone)).toMatchObject({ outbox: 2, outboxPhotos: 2 });
  });

  test('a changed role clears what was cached under the old one', async () => {
    const phone = await busyPhone();
    await home.server.setRole('bo', 'maple', 'contributor');
    await phone.join('mobile');
    await phone.sessions.refreshUser();
    expect(phone.disk.keysWith('/cache/maple/')).toEqual([]);
  });

  test('after Sign out, a reply that is under way reaches nobody, and nothing is cached afterwards', async () => {
    const phone = await StaffPhone.of(home, 'bo');
    const { api, lists } = phone.session;
    phone.hold('GET /residents');
    const reading = api.directory.residents('maple').catch(({ code }) => code);
    await phone.steps.quiet();
    await phone.steps.advance();
    await phone.sessions.leave('sign_out');

    expect(await reading).toBe('cancelled');
    expect(await lists.write('maple', ROSTER_LIST, [{}])).toBe(false);
    await expect(api.directory.me()).rejects.toThrow('cancelled');
  });

  const LEAVINGS = [
    ['switch_user', LOCKED],
    ['sign_out', ERASED],
  ];

  /** Starts the app again, and expects Bo to be wholly in or wholly out. Returns which. */
  async function expectInOrOut(phone: StaffPhone, out) {
    await phone.reopen();
    expect(contentsOf(phone)).toEqual(phone.session ? LOCKED : out);
    expect(phone.keychain.hasOpenKey).toBe(phone.session !== null);
    expect(phone.person('bo')?.maySend).toBe(
      phone.session || out === LOCKED ? true : undefined,
    );
    return phone.sessions.sessionState.phase;
  }

  test.each(LEAVINGS)(
    'a kill during %s leaves it done or not begun',
    async (how, out) => {
      const phases = new Set();
      for (let halves = 0, finished = false; !finished; halves++) {
        await home.server.reset();
        const phone = await busyPhone();
        phone.steps.holdIf = label => /^(remove|set)/.test(label);
        void phone.sessions.leave(how);
        await phone.steps.quiet();
        for (let n = 0; n < halves; n++) await phone.steps.advance();
        finished = phone.steps.held.length === 0;
        phases.add(await expectInOrOut(phone, out));
      }
      expect([...phases]).toEqual(['signed_in', 'locked']);
    },
  );

  test.each(LEAVINGS)(
    'a failed write during %s is reported, or made up for',
    async (how, out) => {
      const phases = new Set();
      for (let failing = 0, writes = 1; failing < writes; failing++) {
        await home.server.reset();
        const phone = await busyPhone();
        phone.steps.holdIf = label => /^(remove|set)/.test(label);
        const told = phone.sessions.leave(how).then(
          () => 'locked',
          () => 'signed_in',
        );
        await phone.steps.quiet();
        for (writes = 0; phone.steps.held.length > 0; writes++) {
          if (writes === failing)
            phone.steps.held[0].effect = () =>
              Promise.reject(new Error('Failed'));
          await phone.steps.advance();
          await phone.steps.advance();
        }
        expect(phone.sessions.sessionState.phase).toBe(await told);
        if (phone.session) expect(phone.items).toHaveLength(2);
        expect(await expectInOrOut(phone, out)).toBe(await told);
        phases.add(await told);
        // A write that is reported ends the run early, though more follow it.
        if ((await told) === 'signed_in') writes++;
      }
      expect([...phases]).toEqual(['signed_in', 'locked']);
    },
  );
});

test('another server sees neither the account nor the outbox', async () => {
  const phone = await busyPhone();
  phone.serverUrl = 'https://other.example';
  await phone.reopen();
  expect(phone.sessions.peopleView.people).toEqual([]);
  await phone.join('wifi');
  await phone.signIn('bo');
  expect(phone.items).toEqual([]);
});

test('tokens of another user are never used', async () => {
  const phone = await busyPhone();
  phone.keychain.secrets = (await StaffPhone.of(home, 'ada')).keychain.secrets;
  await phone.reopen();
  expect([phone.holder, phone.person('bo').maySend]).toEqual([null, false]);
  expect(contentsOf(phone)).toMatchObject({ outbox: 2, tokens: false });
});

test('a slow reply about the account does not undo a newer one', async () => {
  const phone = await StaffPhone.of(home, 'ada');
  phone.hold('GET /me');
  void phone.sessions.refreshUser();
  await phone.steps.quiet();
  await phone.steps.advance();
  phone.hold('nothing else');
  await home.server.setRole('ada', 'maple', 'regular');
  await phone.sessions.refreshUser();
  await phone.steps.letGo();
  expect(phone.sessions.sessionState.user.memberships[0].role).toBe('regular');
});

describe('an expired access token', () => {
  async function withExpiredToken() {
    const phone = await StaffPhone.of(home, 'bo');
    home.server.expireAccessTokens();
    return phone;
  }

  test('is renewed once for all the calls that it failed', async () => {
    const phone = await withExpiredToken();
    const { directory } = phone.session.api;
    phone.hold('POST /auth/refresh');
    const reading = Promise.all(
      ['maple', 'willow', 'maple'].map(directory.residents),
    );
    await phone.steps.letGo();

    expect((await reading).map(roster => roster.length)).toEqual([4, 1, 4]);
    expect(phone.network.sent('POST /auth/refresh')).toHaveLength(1);
  });

  test('whose renewal is refused as malformed does not fail the message', async () => {
    const phone = await withExpiredToken();
    const fault = { kind: 'refusal', code: 'invalid' };
    home.server.faults.next('POST /auth/refresh', fault);
    await phone.post();
    expect(phone.items).toMatchObject([{ status: 'queued' }]);
  });

  test.each(Object.keys(MISHAPS))(
    'whose renewal meets a %s signs nobody out',
    async mishap => {
      const phone = await withExpiredToken();
      phone.network.spoilNext('POST /auth/refresh', mishap);
      const { outcome } = await phone.post();
      expect(outcome).toBe('waiting');

      await phone.wait(30 * SECOND);
      expect(await home.messages()).toHaveLength(1);
    },
  );
});
