import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, MINUTE, timestamp } from '../src/common/time';
import { dataPaths } from '../src/config/data-dir';
import { endAllSignIns } from '../src/sign-in/account-access';
import { ALL_ADDRESSES, recordAttempt } from '../src/sign-in/rate-limit';
import { PASSWORD, STAFF } from './support/fixtures';
import {
  MAIL_FROM as from,
  mailServerForEachTest,
  mailTried,
  makeMailDue,
} from './support/mail-server';
import {
  atOnce,
  filesIn,
  homeForEachTest,
  invalid,
  refused,
  statusesOf,
  type Home,
} from './support/suite';
import { freePort } from './support/waiting';

const { email } = STAFF.regular;
const NEW_PASSWORD = `new ${PASSWORD}`;

const forgot = ({ standIn }: Home, address = email) =>
  standIn.anonymous.post('/auth/forgot-password', { email: address });
const mailDone = ({ standIn }: Home) => mailTried(standIn);
const queued = ({ standIn }: Home) =>
  standIn.database.read.selectFrom('queuedMail').selectAll().execute();

describe('through a mail server', () => {
  const mail = mailServerForEachTest();
  const home = homeForEachTest(() => ({
    publicUrl: 'https://messages.example.org',
    smtp: mail.smtp(),
  }));
  const reset = (token: string, password = NEW_PASSWORD) =>
    home.standIn.anonymous.post('/auth/reset-password', { token, password });
  const signIn = (password: string) =>
    home.standIn.anonymous.post('/auth/sign-in', { email, password });

  async function mailedToken(): Promise<string> {
    expect((await forgot(home, ` ${email.toUpperCase()}`)).status).toBe(204);
    await mailDone(home);
    return latestToken();
  }

  function latestToken(): string {
    const link = /^https:\/\/messages\.example\.org\/app\/#reset=(\S+)/m;
    return link.exec(mail.inbox.at(-1).text)[1];
  }

  test('the link sets a password, ends every sign-in and lifts a pause', async () => {
    await atOnce(10, () => signIn('a guess'));
    const token = await mailedToken();
    expect(mail.inbox).toMatchObject([
      { to: [email], text: expect.stringContaining(`From: ${from}`) },
    ]);
    expect((await reset(token)).status).toBe(204);

    expect(await home.regular.get('/me')).toMatchObject(refused('signed_out'));
    expect((await home.admin.get('/me')).status).toBe(200);
    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    expect(home.standIn.logLines.join()).not.toContain(token);
  });

  test('a link works once, also when used twice at once, and ends the other links', async () => {
    const [older, newer] = [await mailedToken(), await mailedToken()];
    expect(statusesOf(await atOnce(2, () => reset(newer)))).toEqual([204, 400]);
    expect(await reset(older)).toMatchObject(invalid('token'));
  });

  test('a link lasts an hour, and is stored hashed', async () => {
    const token = await mailedToken();
    const { database } = home.standIn;
    const [link] = await database.read
      .selectFrom('resetLinks')
      .selectAll()
      .execute();
    expect(JSON.stringify(link)).not.toContain(token);
    expect(link.expiresAt > timestamp(55 * MINUTE)).toBe(true);
    expect(link.expiresAt <= timestamp(HOUR)).toBe(true);

    await database.write(tx =>
      tx
        .updateTable('resetLinks')
        .set({ expiresAt: timestamp(-1) })
        .execute(),
    );
    expect(await reset(token)).toMatchObject(invalid('token'));
  });

  test('a password that is too short or too long is refused, and the link is kept', async () => {
    const token = await mailedToken();
    for (const password of ['123456789', 'ü'.repeat(37)])
      expect(await reset(token, password)).toMatchObject(invalid('password'));
    expect((await reset(token)).status).toBe(204);
  });

  test('the reply does not wait for the mail server', async () => {
    let accept: () => void;
    mail.accepting = new Promise(resolve => (accept = resolve));
    expect((await forgot(home)).status).toBe(204);
    expect(mail.inbox).toEqual([]);
    accept();
    await mailDone(home);
    expect(mail.inbox).toHaveLength(1);
  });

  test('a link can be checked without using it up', async () => {
    const token = await mailedToken();
    const check = () =>
      home.standIn.anonymous.post('/auth/check-reset-link', { token });
    expect((await check()).status).toBe(204);
    expect((await reset(token)).status).toBe(204);
    expect(await check()).toMatchObject(invalid('token'));
  });

  test.each([
    [email, true],
    ['nobody@example.org', false],
  ])('%s may ask five times an hour', async (address, getsMail) => {
    const replies = await atOnce(6, () => forgot(home, address));
    expect(statusesOf(replies)).toEqual([204, 204, 204, 204, 204, 429]);
    await mailDone(home);
    expect(mail.inbox.length > 0).toBe(getsMail);
  });

  test('the 200th e-mail of an hour is the last, and unknown addresses use none up', async () => {
    await home.standIn.database.write(async tx => {
      for (let n = 0; n < 199; n++)
        await recordAttempt(tx, 'reset_mail', ALL_ADDRESSES);
    });
    await atOnce(5, n => forgot(home, `nobody${n}@example.org`));
    await mailedToken();
    for (const address of [STAFF.admin.email, 'nobody@example.org'])
      expect(await forgot(home, address)).toMatchObject(refused('slow_down'));
    await mailDone(home);
    expect(mail.inbox).toHaveLength(1);
  });

  describe('that says "try later"', () => {
    beforeEach(async () => {
      mail.refusal = 451;
      await forgot(home);
      await mailDone(home);
      mail.refusal = null;
    });
    async function tryAgain(change?: object) {
      await makeMailDue(home.standIn.database, change);
      await mailDone(home);
    }

    test('the e-mail goes after a wait, once, with a link that works', async () => {
      await mailDone(home);
      expect(mail.inbox).toEqual([]);
      const [{ nextTryAt, expiresAt }] = await queued(home);
      expect(nextTryAt <= timestamp(MINUTE)).toBe(true);
      expect(
        expiresAt > timestamp(55 * MINUTE) && expiresAt <= timestamp(HOUR),
      ).toBe(true);

      await tryAgain();
      await tryAgain();
      expect(mail.inbox).toHaveLength(1);
      expect((await reset(latestToken())).status).toBe(204);
    });

    test('the log has the status, and not the address that the mail server repeated', () => {
      const log = home.standIn.logLines.join();
      expect(log).toMatch(/"responseCode":451.*will be tried again/);
      expect(log).not.toContain('example.org');
    });

    test('asking again meanwhile makes one e-mail', async () => {
      await mailedToken();
      await tryAgain();
      expect(mail.inbox).toHaveLength(1);
    });

    test('after an hour it is given up', async () => {
      await tryAgain({ expiresAt: timestamp(-1) });
      expect([mail.inbox, await queued(home)]).toEqual([[], []]);
      expect(home.standIn.logLines.join()).toContain('given up');
    });

    test('a refusal for good ends the tries', async () => {
      mail.refusal = 550;
      await tryAgain();
      expect(await queued(home)).toEqual([]);
    });
  });

  test.each([
    ['--sign-out', () => home.standIn.endSignIns('rita')],
    ['a restore', () => home.standIn.database.write(endAllSignIns)],
  ])(
    '%s ends a mailed link, and one that is still to be mailed',
    async (_, end) => {
      const token = await mailedToken();
      mail.refusal = 451;
      await forgot(home);
      await mailDone(home);
      await end();
      expect(await reset(token)).toMatchObject(invalid('token'));
      expect(await queued(home)).toEqual([]);
      expect(await home.regular.get('/me')).toMatchObject(
        refused('signed_out'),
      );
    },
  );

  test.each([
    'rita@example.org\r\nbcc: other@example.org',
    'rita@example.org, other@example.org',
  ])('the stored address %j adds no header or recipient', async odd => {
    await home.standIn.database.write(tx =>
      tx
        .updateTable('users')
        .set({ email: odd })
        .where('id', '=', 'rita')
        .execute(),
    );
    await forgot(home, odd);
    await mailDone(home);
    expect(mail.inbox.flatMap(({ to }) => to)).not.toContain(
      'other@example.org',
    );
    expect(mail.inbox.map(({ text }) => text).join()).not.toMatch(/^bcc:/im);
  });
});

describe('with the mail server down', () => {
  let port: number;
  beforeAll(async () => {
    port = await freePort();
  });
  const home = homeForEachTest(() => ({
    smtp: { url: `smtp://office:mail-secret@127.0.0.1:${port}`, from },
  }));

  test('the reply is the usual one, and the log has the failure but no secret', async () => {
    expect((await forgot(home)).status).toBe(204);
    await mailDone(home);
    const log = home.standIn.logLines.join();
    expect(log).toMatch(/ECONNREFUSED.*will be tried again/);
    expect(log).not.toMatch(/mail-secret|reset=/);
  });
});

describe('without a mail server', () => {
  const home = homeForEachTest();

  test('the e-mail is a private file with a link to the listening address, and the log says so', async () => {
    await forgot(home);
    await mailDone(home);
    const folder = dataPaths(home.standIn.storage.dataDir).mail;
    const [name] = filesIn(folder);
    const file = join(folder, name);
    expect(name).toMatch(/\.eml$/);
    expect(readFileSync(file, 'utf8')).toContain(
      `${home.standIn.url}/app/#reset=`,
    );
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(home.standIn.logLines.join()).toContain(name);
  });
});
