import { JwtService } from '@nestjs/jwt';
import bcrypt from 'bcrypt';
import { DAY, MINUTE, timestamp } from '../src/common/time';
import { HousekeepingService } from '../src/housekeeping/housekeeping.service';
import { replacePassword } from '../src/sign-in/account-access';
import { passwordHashOf } from '../src/sign-in/password-hash';
import { loadSigningKey } from '../src/access/signing-key';
import { HttpCaller } from './support/caller';
import { PASSWORD, STAFF } from './support/fixtures';
import { startStandIn } from './support/stand-in';
import { atOnce, homeForEachTest, refused, statusesOf } from './support/suite';
import { eventually } from './support/waiting';

const home = homeForEachTest();
const { email } = STAFF.regular;

const signIn = (email: string, password: string) =>
  home.standIn.anonymous.post('/auth/sign-in', { email, password });
const refresh = () =>
  home.standIn.anonymous.post('/auth/refresh', home.regular.tokens);
const meWith = (token: string) =>
  new HttpCaller(home.standIn.url, { Authorization: `Bearer ${token}` }).get(
    '/me',
  );
const expireIn = (table: 'signIns' | 'attempts', ms: number) =>
  home.standIn.database.write(tx =>
    tx
      .updateTable(table)
      .set({ expiresAt: timestamp(ms) })
      .execute(),
  );
const rowsOf = (table: 'signIns' | 'attempts') =>
  home.standIn.database.read.selectFrom(table).selectAll().execute();

describe('signing in', () => {
  test('ignores case and outer spaces, and returns the active memberships', async () => {
    const { status, body } = await signIn('  BO@Example.org ', PASSWORD);
    const counts = { active: true, pendingCount: 0, unseenRejections: 0 };
    expect(status).toBe(200);
    expect(body.user).toMatchObject({
      id: 'bo',
      email: 'bo@example.org',
      displayName: 'Bo Example',
      memberships: [
        ['maple', 'Maple Example House', 'regular'],
        ['willow', 'Willow Example House', 'admin'],
      ].map(([settingId, settingName, role]) => ({
        userId: 'bo',
        settingId,
        settingName,
        role,
        ...counts,
      })),
    });
    expect((await meWith(body.accessToken)).body).toEqual(body.user);
    expect((await home.former.get('/me')).body.memberships).toEqual([]);
  });

  test('has one answer for a wrong password, an unknown address and an account without a password', async () => {
    await home.standIn.database.write(tx =>
      tx
        .updateTable('users')
        .set({ passwordHash: null })
        .where('id', '=', 'ada')
        .execute(),
    );
    for (const reply of [
      await signIn(email, 'not the password'),
      await signIn('nobody@example.org', PASSWORD),
      await signIn(STAFF.admin.email, ''),
    ]) {
      expect(reply.status).toBe(401);
      expect(reply.body).toEqual({
        code: 'bad_credentials',
        message: 'Wrong e-mail or password',
      });
    }
  });

  test("does not cut a password at bcrypt's 72 bytes", async () => {
    const longest = 'ü'.repeat(36);
    const hash = await passwordHashOf(longest);
    await home.standIn.database.write(tx => replacePassword(tx, 'rita', hash));
    expect((await signIn(email, longest)).status).toBe(200);
    expect((await signIn(email, `${longest}!`)).status).toBe(401);
  });
});

describe('the pause', () => {
  test.each([email, 'nobody@example.org'])(
    'answers just ten guesses at %s, even when they come at once',
    async address => {
      const replies = await atOnce(13, () => signIn(address, 'a guess'));
      expect(statusesOf(replies)).toEqual([
        ...Array(10).fill(401),
        429,
        429,
        429,
      ]);
    },
  );

  test('holds for the right password too, for that address only, and ends', async () => {
    await atOnce(10, () => signIn(email, 'a guess'));
    const paused = await signIn(email.toUpperCase(), PASSWORD);
    expect(paused).toMatchObject(refused('slow_down'));
    expect(Number(paused.headers.get('retry-after'))).toBeGreaterThan(12 * 60);
    expect(Number(paused.headers.get('retry-after'))).toBeLessThanOrEqual(
      15 * 60,
    );
    expect((await signIn(STAFF.admin.email, PASSWORD)).status).toBe(200);
    expect((await home.regular.get('/me')).status).toBe(200);

    await expireIn('attempts', -1);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('counts afresh after a success, and never counts successes', async () => {
    await atOnce(9, () => signIn(email, 'a guess'));
    const successes = await atOnce(15, () => signIn(email, PASSWORD));
    expect(new Set(statusesOf(successes))).toEqual(new Set([200]));
    expect(await rowsOf('attempts')).toEqual([]);
  });
});

describe('a flood of guesses', () => {
  afterEach(() => jest.restoreAllMocks());

  test('at unknown addresses costs no password check', async () => {
    const compare = jest.spyOn(bcrypt, 'compare');
    const replies = await atOnce(120, n =>
      signIn(`${n}@example.org`, 'a guess'),
    );
    expect(new Set(statusesOf(replies))).toEqual(new Set([401]));
    expect(compare).not.toHaveBeenCalled();
  });

  test('at one known address leaves a colleague room', async () => {
    let release: (fits: boolean) => void;
    const held = new Promise(resolve => (release = resolve));
    const { compare } = bcrypt;
    const checks = jest
      .spyOn(bcrypt, 'compare')
      .mockImplementation((typed, hash) =>
        typed === 'a guess' ? held : compare(typed, hash),
      );
    const guessing = atOnce(30, () => signIn(email, 'a guess'));
    await eventually(() => checks.mock.calls.length > 0);
    expect((await signIn(STAFF.admin.email, PASSWORD)).status).toBe(200);

    release(false);
    await guessing;
    expect(checks).toHaveBeenCalledTimes(11);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and only ours are accepted', async () => {
    const jwt = new JwtService();
    const { sid, iat, exp } = jwt.decode(home.regular.tokens.accessToken);
    expect(exp - iat).toBe(15 * 60);

    const secret = await loadSigningKey(home.standIn.database);
    const sign = (options: object) => jwt.sign({ sid }, { secret, ...options });
    const [, claims] = sign({}).split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    expect((await meWith(sign({}))).status).toBe(200);
    for (const token of [
      sign({ expiresIn: -1 }),
      sign({ secret: 'another secret' }),
      sign({ algorithm: 'HS512' }),
      unsigned,
      home.regular.tokens.refreshToken,
    ])
      expect(await meWith(token)).toMatchObject(refused('signed_out'));
  });

  test('a refresh token is reusable, and lasts 30 days from its last use', async () => {
    await expireIn('signIns', MINUTE);
    for (const { body } of await atOnce(3, refresh))
      expect((await meWith(body.accessToken)).status).toBe(200);
    const renewed = (await rowsOf('signIns')).filter(
      row =>
        row.expiresAt > timestamp(29.9 * DAY) &&
        row.expiresAt <= timestamp(30 * DAY),
    );
    expect(renewed).toMatchObject([{ userId: 'rita' }]);

    await expireIn('signIns', -1);
    expect(await refresh()).toMatchObject(refused('signed_out'));
    expect(await home.regular.get('/me')).toMatchObject(refused('signed_out'));
  });

  test('signing out ends both tokens of that device alone, and can be repeated', async () => {
    const otherDevice = await home.standIn.signIn(STAFF.regular);
    const signOut = () =>
      home.regular.post('/auth/sign-out', home.regular.tokens);
    expect(statusesOf([await signOut(), await signOut()])).toEqual([204, 204]);
    expect(await refresh()).toMatchObject(refused('signed_out'));
    expect(await home.regular.get('/me')).toMatchObject(refused('signed_out'));
    expect((await otherDevice.get('/me')).status).toBe(200);
  });

  test('two servers in one process each accept their own tokens alone', async () => {
    const other = await startStandIn();
    const there = await other.signIn(STAFF.regular);
    const replies = [
      there.get('/me'),
      home.regular.get('/me'),
      meWith(there.tokens.accessToken),
    ];
    const statuses = (await Promise.all(replies)).map(reply => reply.status);
    await other.stop();
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('the database holds no refresh token and no typed address', async () => {
    await signIn('typed-into-the-wrong-field', 'a guess');
    const stored = JSON.stringify([
      await rowsOf('signIns'),
      await rowsOf('attempts'),
    ]);
    expect(stored).not.toContain(home.regular.tokens.refreshToken);
    expect(stored).not.toContain('wrong-field');
  });

  test('housekeeping clears what has expired, and nothing else', async () => {
    await signIn(email, 'a guess');
    await expireIn('signIns', -1);
    await home.standIn.signIn(STAFF.admin);
    await home.standIn.app.get(HousekeepingService).tidy();
    expect(await rowsOf('signIns')).toMatchObject([{ userId: 'ada' }]);
    expect(await rowsOf('attempts')).toHaveLength(1);
  });
});

test('a pause that began while the clock was a year ahead does not last', async () => {
  await atOnce(10, () => signIn(email, 'a wrong password'));
  expect(await signIn(email, PASSWORD)).toMatchObject(refused('slow_down'));
  await expireIn('attempts', 365 * DAY);
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});
