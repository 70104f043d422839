import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import { MINUTE, SECOND } from '../common/time';
import { dataPaths, makeFolder, OWNER_ONLY } from '../config/data-dir';
import { ServerConfig } from '../config/server-config';
import { ServerLog } from '../logging/server-log';

export interface MailContent {
  subject: string;
  lines: string[];
}

/** RFC 5321, 4.5.3.2, allows a mail server 5 minutes to greet and 10 to acknowledge an e-mail. */
const SMTP_TIMEOUTS = {
  dnsTimeout: 10 * SECOND,
  // In Nodemailer this includes the wait for the greeting.
  connectionTimeout: 5 * MINUTE,
  greetingTimeout: 5 * MINUTE,
  socketTimeout: 10 * MINUTE,
};

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Nobody can listen in on loopback, where a mail server's certificate is usually self-signed. */
const tlsFor = (url: string) =>
  LOOPBACK.test(new URL(url).hostname)
    ? { opportunisticTLS: true, tls: { rejectUnauthorized: false } }
    : { requireTLS: true };

const domainOf = (from: string) =>
  /@([\w.-]+)>?$/.exec(from)?.[1] ?? 'localhost';

/** As an object it is one address, whatever it contains. */
const oneAddress = (address: string) => ({ name: '', address });

/** One try at sending an e-mail. Features use `MailQueue`. */
@Injectable()
export class Mailer {
  constructor(
    private readonly config: ServerConfig,
    private readonly log: ServerLog,
  ) {}

  /** Each try at one e-mail has the same `id`, by which a mailbox can drop a second copy. */
  async send(
    { id, to }: { id: string; to: string },
    content: MailContent,
    signal?: AbortSignal,
  ): Promise<void> {
    const { smtp } = this.config;
    if (!smtp) return this.saveAsFile(to, content);

    const transport = createTransport({
      url: smtp.url,
      ...tlsFor(smtp.url),
      ...SMTP_TIMEOUTS,
    });
    try {
      await transport.sendMail({
        messageId: `<${id}@${domainOf(smtp.from)}>`,
        signal,
        from: smtp.from,
        to: oneAddress(to),
        subject: content.subject,
        text: content.lines.join('\n'),
      });
    } finally {
      transport.close();
    }
  }

  /** The text is not encoded, so that a link stays in one piece when the file is read in an editor. */
  private async saveAsFile(to: string, { subject, lines }: MailContent) {
    const head = new MimeNode('text/plain; charset=utf-8').setHeader({
      From: 'care-home-messaging@localhost',
      To: oneAddress(to),
      Subject: subject,
      'Content-Transfer-Encoding': '8bit',
    });
    const raw = [head.buildHeaders(), '', ...lines, ''].join('\r\n');
    const folder = dataPaths(this.config.dataDir).mail;
    const file = join(folder, `${Date.now()}-${randomUUID()}.eml`);
    await makeFolder(folder);
    await writeFile(file, raw, { mode: OWNER_ONLY.file });
    this.log.warn(
      { file },
      'SMTP_URL is not set, so an e-mail was written to a file',
    );
  }
}
