import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { BackgroundWork } from '../../src/common/background-work';
import { timestamp } from '../../src/common/time';
import type { Database } from '../../src/database/database';
import { MailQueue } from '../../src/mail/mail-queue';

export const MAIL_FROM = 'Maple Office <office@example.org>';

function fromQuotedPrintable(raw: string): string {
  const bytes = raw
    .replace(/=\r\n/g, '')
    .replace(/=([\dA-F]{2})/g, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
  return Buffer.from(bytes, 'latin1').toString();
}

const refusalOf = (address: string, responseCode: number | null) =>
  responseCode &&
  Object.assign(new Error(`<${address}>: not now`), { responseCode });

/** A real SMTP server on loopback for the file, emptied before each test. */
export function mailServerForEachTest({ offersTls = false } = {}) {
  const mail = {
    inbox: [] as { to: string[]; text: string; secure: boolean }[],
    /** All that has arrived, acknowledged or not. */
    received: [] as string[],
    passwords: [] as string[],
    /** The status with which each recipient is refused. */
    refusal: null as number | null,
    /** The same for the sender. */
    senderRefusal: null as number | null,
    /** Runs before each greeting. */
    beforeGreeting: undefined as (() => void) | undefined,
    /** E-mails are accepted once this resolves. */
    accepting: undefined as Promise<void> | undefined,
    port: (): number => server.server.address().port,
    smtp: () => ({ url: `smtp://127.0.0.1:${mail.port()}`, from: MAIL_FROM }),
  };
  const server = new SMTPServer({
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      mail.passwords.push(password);
      done(null, { user: username });
    },
    onConnect(_session, done) {
      mail.beforeGreeting?.();
      done();
    },
    onMailFrom({ address }, _session, done) {
      done(refusalOf(address, mail.senderRefusal));
    },
    onRcptTo({ address }, _session, done) {
      done(refusalOf(address, mail.refusal));
    },
    async onData(stream, { envelope, secure }, accept) {
      const to = envelope.rcptTo.map(({ address }) => address);
      const raw = await text(stream);
      mail.received.push(raw);
      await mail.accepting;
      mail.inbox.push({ to, text: fromQuotedPrintable(raw), secure });
      accept();
    },
  });
  // A client that distrusts the certificate hangs up.
  server.on('error', () => {});
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    Object.assign(mail, {
      inbox: [],
      received: [],
      passwords: [],
      refusal: null,
      senderRefusal: null,
      beforeGreeting: undefined,
      accepting: undefined,
    });
  });
  afterAll(() => new Promise(closed => server.close(closed)));
  return mail;
}

/** Resolves once the server has tried all that is due. */
export function mailTried({ app }): Promise<void> {
  app.get(MailQueue).sendDue();
  return app.get(BackgroundWork).finished();
}

/** As if the wait before the next try were over. */
export const makeMailDue = (database: Database, change = {}) =>
  database.write(tx =>
    tx
      .updateTable('queuedMail')
      .set({ nextTryAt: timestamp(), ...change })
      .execute(),
  );
