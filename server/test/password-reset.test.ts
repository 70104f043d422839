import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { BackgroundWork } from '../src/common/background-work';
import { HOUR, MINUTE, timestamp } from '../src/common/time';
import { dataPaths } from '../src/config/data-dir';
import { PASSWORD, STAFF } from './support/fixtures';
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
const from = 'Maple Office <office@example.org>';

const forgot = ({ standIn }: Home, address = email) =>
  standIn.anonymous.post('/auth/forgot-password', { email: address });
const mailDone = ({ standIn }: Home) =>
  standIn.app.get(BackgroundWork).finished();

describe('through a mail server', () => {
  let inbox: { to: string[]; raw: string }[];
  let accepting: Promise<void>;
  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const raw = await text(stream);
      await accepting;
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      accept();
    },
  });
  beforeAll(() => once(mailServer.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    inbox = [];
  });
  afterAll(() => new Promise(closed => mailServer.close(closed)));

  const home = homeForEachTest(() => ({
    publicUrl: 'https://messages.example.org',
    smtp: { url: `smtp://127.0.0.1:${mailServer.server.address().port}`, from },
  }));
  const reset = (token: string, password = NEW_PASSWORD) =>
    home.standIn.anonymous.post('/auth/reset-password', { token, password });
  const signIn = (password: string) =>
    home.standIn.anonymous.post('/auth/sign-in', { email, password });

  async function mailedToken(): Promise<string> {
    expect((await forgot(home, ` ${email.toUpperCase()}`)).status).toBe(204);
    await mailDone(home);
    const link = /^https:\/\/messages\.example\.org\/app\/#reset=(\S+)/m;
    return link.exec(inbox.at(-1).raw)[1];
  }

  test('the link sets a password, ends every sign-in and lifts a pause', async () => {
    await atOnce(10, () => signIn('a guess'));
    const token = await mailedToken();
    expect(inbox).toMatchObject([
      { to: [email], raw: expect.stringContaining(`From: ${from}`) },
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
    accepting = new Promise(resolve => (accept = resolve));
    expect((await forgot(home)).status).toBe(204);
    expect(inbox).toEqual([]);
    accept();
    await mailDone(home);
    expect(inbox).toHaveLength(1);
  });

  test.each([
    [email, 5],
    ['nobody@example.org', 0],
  ])(
    '%s may ask five times an hour, and gets %i e-mails',
    async (address, mails) => {
      const replies = await atOnce(6, () => forgot(home, address));
      expect(statusesOf(replies)).toEqual([204, 204, 204, 204, 204, 429]);
      await mailDone(home);
      expect(inbox).toHaveLength(mails);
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
    expect(inbox.flatMap(mail => mail.to)).not.toContain('other@example.org');
    expect(inbox.map(mail => mail.raw).join()).not.toMatch(/^bcc:/im);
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
    expect(log).toMatch(/ECONNREFUSED.*Sending a reset e-mail failed/);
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
