import { isObviousPin } from '../../src/services/account/pin';
import { secretNameOf } from '../../src/services/account/secret-names';
import { NeedsServerError } from '../../src/services/account/unlock-errors';
import { ROSTER_LIST } from '../../src/services/cache/lists';
import { replacePassword } from '../../../server/src/sign-in/account-access';
import { passwordHashOf } from '../../../server/src/sign-in/password-hash';
import { careHome } from '../support/care-home';
import { emailOf, PASSWORD } from '../support/cast';
import { DAY, MINUTE, SECOND } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

const PIN = '271828';
const ADAS_PIN = '314159';

/** Ada and then Bo have signed in, set a PIN and read a roster and a wall. Bo is unlocked, and the phone is offline. */
async function sharedPhone() {
  const phone = await StaffPhone.of(home, 'ada');
  for (const pin of [ADAS_PIN, PIN]) {
    if (pin === PIN) await phone.handTo('bo');
    await phone.sessions.setPin(pin);
    await phone.session.lists.write('maple', ROSTER_LIST, [{}]);
    await phone.session.lists.write('maple', 'wall', [{}]);
  }
  await phone.join('none');
  return phone;
}

const listsOf = ({ disk }: StaffPhone, userId: string) =>
  [ROSTER_LIST, 'wall'].filter(
    name => disk.keysWith(`/${userId}/cache/maple/${name}/`).length > 0,
  );

const failureOf = (unlocking: Promise<void>) =>
  unlocking.then(
    () => 'unlocked',
    error => error.triesLeft ?? error.code ?? error.message,
  );
const NEEDS_SERVER = new NeedsServerError().message;

describe('the idle lock', () => {
  test('comes five minutes after the last touch, and deletes the open key', async () => {
    const phone = await sharedPhone();
    await phone.wait(4 * MINUTE);
    expect(phone.sessions.noteActivity()).toBe(true);
    await phone.wait(5 * MINUTE - SECOND);
    expect(phone.sessions.lockIfIdle()).toBe(false);
    await phone.wait(SECOND);
    expect(phone.sessions.noteActivity()).toBe(false);
    expect(phone.holder).toBeNull();
    await phone.steps.quiet();
    expect(phone.keychain.hasOpenKey).toBe(false);
  });

  test('follows the shortest time of a person’s settings', async () => {
    await home.server.database.write(tx =>
      tx
        .updateTable('careSettings')
        .set({ lockAfterMinutes: 2 })
        .where('id', '=', 'willow')
        .execute(),
    );
    const phone = await StaffPhone.of(home, 'bo');
    expect(phone.sessions.timeUntilLock()).toBe(2 * MINUTE);
    await phone.handTo('ada');
    expect(phone.sessions.timeUntilLock()).toBe(5 * MINUTE);
  });

  describe.each([
    ['running', phone => phone.sessions.wake()],
    ['closed', phone => phone.reopen()],
  ])('with the app %s', (_, comeBack) => {
    test.each([
      ['an hour’s sleep, which stops the uptime', 60 * MINUTE, null],
      ['a clock set back by two minutes', -2 * MINUTE, null],
      ['a routine correction of the clock', -3 * SECOND, 'bo'],
      ['four minutes’ sleep', 4 * MINUTE, 'bo'],
    ])('after %s', async (_, change, holder) => {
      const phone = await sharedPhone();
      phone.clock.setting += change;
      await comeBack(phone);
      expect([phone.holder, phone.keychain.hasOpenKey]).toEqual([
        holder,
        !!holder,
      ]);

      phone.clock.setting -= change;
      await phone.reopen();
      expect(phone.holder).toBe(holder);
    });
  });

  test('counts touches through a restart, but not the restart', async () => {
    const phone = await sharedPhone();
    await phone.wait(4 * MINUTE);
    phone.sessions.noteActivity();
    await phone.steps.quiet();
    await phone.wait(4 * MINUTE);
    await phone.reopen();
    expect(phone.sessions.timeUntilLock()).toBe(MINUTE);
  });

  test('locks although the keychain fails, and deletes the key later', async () => {
    const phone = await sharedPhone();
    await phone.post();
    phone.keychain.locked = true;
    await phone.wait(5 * MINUTE);
    await phone.sessions.wake();
    expect(phone.holder).toBeNull();
    phone.keychain.locked = false;
    await phone.sessions.wake();
    expect(phone.keychain).toMatchObject({ hasOpenKey: false, sendTokens: 1 });
  });
});

describe('unlocking offline', () => {
  test('takes each person’s own PIN or password, and lists the latest first', async () => {
    const phone = await sharedPhone();
    await phone.lock();
    await phone.reopen();
    const order = () => phone.sessions.peopleView.people.map(({ id }) => id);
    expect(order()).toEqual(['bo', 'ada']);
    expect(await failureOf(phone.unlock('ada', PIN))).toBe(4);
    await phone.unlock('ada', ADAS_PIN);
    await phone.post({ text: 'Concert' });
    await phone.lock();
    await phone.reopen();
    expect(order()).toEqual(['ada', 'bo']);
    await phone.unlock('bo');

    await phone.join('wifi');
    await phone.sessions.refreshUser();
    expect(phone.holder).toBe('bo');
    expect(await home.messages()).toMatchObject([{ authorId: 'ada' }]);
  });

  test('keeps the last person’s walls until someone else unlocks, and their roster after that', async () => {
    const phone = await sharedPhone();
    await phone.lock();
    await phone.reopen();
    await phone.unlock('bo', PIN);
    expect(listsOf(phone, 'bo')).toEqual([ROSTER_LIST, 'wall']);
    await phone.lock();
    await phone.unlock('ada', ADAS_PIN);
    expect(listsOf(phone, 'bo')).toEqual([ROSTER_LIST]);
    expect(listsOf(phone, 'ada')).toEqual([ROSTER_LIST]);
  });

  test('five wrong PINs end the PIN and five wrong passwords the password, across restarts', async () => {
    const phone = await sharedPhone();
    await phone.write();
    await phone.lock();
    for (const [wrong, right] of [
      ['000001', PIN],
      ['not the password', PASSWORD],
    ]) {
      for (const triesLeft of [4, 3, 2, 1, 0]) {
        expect(await failureOf(phone.unlock('bo', wrong))).toBe(triesLeft);
        await phone.reopen();
      }
      expect(await failureOf(phone.unlock('bo', right))).toBe(NEEDS_SERVER);
    }

    await phone.join('mobile');
    await phone.unlock('bo');
    expect(phone.person('bo')).toMatchObject({
      hasPassword: true,
      hasPin: false,
    });
    expect(phone.items).toHaveLength(1);
  });

  test('only wrong PINs in a row count', async () => {
    const phone = await sharedPhone();
    for (let round = 0; round < 2; round++) {
      await phone.lock();
      expect(await failureOf(phone.unlock('bo', '000001'))).toBe(4);
      await phone.unlock('bo', PIN);
    }
  });

  test('a try is stored before it is judged, and is not judged if it cannot be stored', async () => {
    const phone = await sharedPhone();
    await phone.lock();
    phone.hold('set secret');
    void phone.unlock('bo', PIN);
    await phone.steps.quiet();
    await phone.steps.advance();
    await phone.reopen();
    expect(await failureOf(phone.unlock('bo', '000001'))).toBe(3);

    phone.keychain.locked = true;
    expect(await failureOf(phone.unlock('bo', PIN))).toBe('device_fault');
  });

  test('one unreadable keychain entry stops only its owner, until they sign in', async () => {
    const phone = await sharedPhone();
    phone.keychain.unreadableNames.add(secretNameOf(phone.session.owner));
    await phone.reopen();
    await phone.unlock('ada', ADAS_PIN);
    await phone.lock();
    await phone.join('wifi');
    await phone.unlock('bo');
    expect(phone.holder).toBe('bo');
  });
});

test('a slow sign-in does not take the phone from whoever has unlocked meanwhile', async () => {
  const phone = await sharedPhone();
  await phone.lock();
  await phone.join('wifi');
  phone.hold('POST /auth/sign-in');
  const signingIn = failureOf(phone.sessions.signIn(emailOf('rita'), PASSWORD));
  await phone.unlock('bo', PIN);
  await phone.lock();
  await phone.steps.letGo();
  expect([await signingIn, phone.holder]).toEqual(['cancelled', null]);
});

describe('setting a PIN', () => {
  test('needs the password or the old PIN, unless the password was just typed', async () => {
    const phone = await sharedPhone();
    const change = () => failureOf(phone.sessions.setPin('161803'));
    expect(await change()).toBe('forbidden');
    await phone.lock();
    await phone.unlock('bo', PIN);
    expect(await change()).toBe('forbidden');
    await phone.unlock('bo', PIN);
    await phone.wait(5 * MINUTE);
    expect(await change()).toBe('forbidden');

    await phone.unlock('bo', PIN);
    await expect(phone.sessions.setPin('123456')).rejects.toThrow('invalid');
    await phone.sessions.setPin('161803');
    await phone.lock();
    expect(await failureOf(phone.unlock('bo', PIN))).toBe(4);
    await phone.unlock('bo', '161803');
  });

  test('outlasts a new sign-in with the same password', async () => {
    const phone = await sharedPhone();
    await phone.join('wifi');
    await phone.handTo('bo');
    await phone.lock();
    await phone.unlock('bo', PIN);
    await phone.sessions.refreshUser();
  });

  test('turns away the obvious ones, and few others', () => {
    const obvious =
      '000000 123456 654321 567890 121212 123123 112233 111222 123321 100000 147258 159753 789456';
    expect(obvious.split(' ').filter(pin => !isObviousPin(pin))).toEqual([]);
    const sample = Array.from({ length: 9973 }, (_, n) =>
      String(100_000 + n * 89),
    );
    expect(sample.filter(isObviousPin).length).toBeLessThan(100);
  });
});

describe('what the server says reaches a locked person', () => {
  test('a new password ends their PIN and their old password, and keeps their draft', async () => {
    const phone = await sharedPhone();
    await phone.write();
    await phone.lock();
    await phone.unlock('ada', ADAS_PIN);
    await phone.join('mobile');
    const hash = await passwordHashOf('a new and longer one');
    await home.server.database.write(tx => replacePassword(tx, 'bo', hash));
    await phone.sessions.refreshUser();
    await phone.steps.quiet();

    await phone.lock();
    expect(listsOf(phone, 'bo')).toEqual([]);
    expect(await failureOf(phone.unlock('bo', PIN))).toBe(NEEDS_SERVER);
    expect(await failureOf(phone.unlock('bo'))).toBe('bad_credentials');
    await phone.unlock('bo', 'a new and longer one');
    expect(phone.items).toHaveLength(1);
  });

  test('an ended membership takes its roster, and a changed role holds offline', async () => {
    const phone = await sharedPhone();
    await phone.lock();
    await home.server.setRole('bo', 'maple', null);
    await home.server.setRole('bo', 'willow', 'regular');
    await phone.join('mobile');
    await phone.join('none');
    await phone.reopen();
    await phone.unlock('bo', PIN);
    expect(phone.sessions.sessionState.user.memberships).toMatchObject([
      { settingId: 'willow', role: 'regular' },
    ]);
    expect(listsOf(phone, 'bo')).toEqual([]);
  });

  test('after seven days without it they need the network, whatever the clock then says', async () => {
    const phone = await sharedPhone();
    await phone.post();
    phone.clock.setting += 7 * DAY - MINUTE;
    await phone.reopen();
    expect(phone.person('bo').signIn).toBe('confirmed');
    phone.clock.setting += MINUTE;
    await phone.reopen();
    expect([...listsOf(phone, 'bo'), ...listsOf(phone, 'ada')]).toEqual([]);

    phone.clock.setting -= 7 * DAY;
    await phone.reopen();
    for (const secret of [PIN, PASSWORD])
      expect(await failureOf(phone.unlock('bo', secret))).toBe(NEEDS_SERVER);
    await phone.join('mobile');
    await phone.unlock('bo', PIN);
    expect(phone.items).toMatchObject([{ status: 'queued' }]);
  });

  test('a colleague’s contact renews those seven days', async () => {
    const phone = await sharedPhone();
    await phone.lock();
    phone.clock.setting += 6 * DAY;
    await phone.join('mobile');
    await phone.join('none');
    phone.clock.setting += 6 * DAY;
    await phone.reopen();
    await phone.unlock('ada', ADAS_PIN);
    expect(listsOf(phone, 'ada')).toEqual([ROSTER_LIST]);
  });
});

test('45 people fit, and the rosters of the least recent give way to a full store', async () => {
  const { database } = home.server;
  const ids = Array.from({ length: 45 }, (_, n) => `carer-${n}`);
  const { passwordHash } = await database.read
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', 'bo')
    .executeTakeFirst();
  await database.write(tx =>
    tx
      .insertInto('users')
      .values(
        ids.map(id => ({
          id,
          email: `${id}@example.org`,
          displayName: id,
          passwordHash,
        })),
      )
      .execute(),
  );
  const roster = Array(400).fill({ text: 'x'.repeat(450) });
  const phone = new StaffPhone(home.url);
  await phone.restart();
  for (const id of ids) {
    await phone.sessions.signIn(`${id}@example.org`, PASSWORD);
    expect(await phone.session.lists.write('maple', ROSTER_LIST, roster)).toBe(
      true,
    );
    await phone.write();
    await phone.lock();
  }

  await phone.join('none');
  await phone.reopen();
  const withRoster = ids.filter(id => listsOf(phone, id).length > 0);
  expect(withRoster).toEqual(ids.slice(-33));
  await phone.unlock('carer-0');
  expect(phone.items).toHaveLength(1);
}, 60_000);
