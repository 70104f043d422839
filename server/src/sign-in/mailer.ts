import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import { SECOND } from '../common/time';
import { dataPaths, OWNER_ONLY } from '../config/data-dir';
import { ServerConfig } from '../config/server-config';
import { ServerLog } from '../logging/server-log';

export interface Letter {
  subject: string;
  /** ASCII only. They go out unencoded, so that a link stays in one piece when the file is read in an editor. */
  lines: string[];
}

const SMTP_PATIENCE = {
  dnsTimeout: 10 * SECOND,
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
};

@Injectable()
export class Mailer {
  constructor(
    private readonly config: ServerConfig,
    private readonly log: ServerLog,
  ) {}

  async send(to: string, { subject, lines }: Letter): Promise<void> {
    const { smtp } = this.config;
    const head = new MimeNode('text/plain; charset=us-ascii').setHeader({
      From: smtp?.from ?? 'care-home-messaging@localhost',
      // As an object it is one address, whatever it contains.
      To: { name: '', address: to },
      Subject: subject,
    });
    const raw = [head.buildHeaders(), '', ...lines, ''].join('\r\n');
    if (!smtp) return this.saveAsFile(raw);

    const transport = createTransport({ url: smtp.url, ...SMTP_PATIENCE });
    try {
      await transport.sendMail({ envelope: head.getEnvelope(), raw });
    } finally {
      transport.close();
    }
  }

  private async saveAsFile(raw: string): Promise<void> {
    const folder = dataPaths(this.config.dataDir).mail;
    const file = join(folder, `${Date.now()}-${randomUUID()}.eml`);
    await mkdir(folder, { recursive: true, mode: OWNER_ONLY.folder });
    await writeFile(file, raw, { mode: OWNER_ONLY.file });
    this.log.warn(
      { file },
      'SMTP_URL is not set, so an e-mail was written to a file',
    );
  }
}
