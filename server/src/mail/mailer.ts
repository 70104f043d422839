import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import { SECOND } from '../common/time';
import { dataPaths, makeFolder, OWNER_ONLY } from '../config/data-dir';
import { ServerConfig } from '../config/server-config';
import { ServerLog } from '../logging/server-log';

export interface MailContent {
  subject: string;
  lines: string[];
}

const SMTP_TIMEOUTS = {
  dnsTimeout: 10 * SECOND,
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
};

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** As an object it is one address, whatever it contains. */
const oneAddress = (address: string) => ({ name: '', address });

/** One try at sending an e-mail. Features use `MailQueue`. */
@Injectable()
export class Mailer {
  constructor(
    private readonly config: ServerConfig,
    private readonly log: ServerLog,
  ) {}

  async send(to: string, content: MailContent): Promise<void> {
    const { smtp } = this.config;
    if (!smtp) return this.saveAsFile(to, content);

    const transport = createTransport({
      url: smtp.url,
      requireTLS: !LOOPBACK.test(new URL(smtp.url).hostname),
      ...SMTP_TIMEOUTS,
    });
    try {
      await transport.sendMail({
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
