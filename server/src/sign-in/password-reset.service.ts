import { canonicalEmail, RESET_LINK_PREFIX } from '@care/contract';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { invalidField } from '../common/api-error';
import { boundedQueue } from '../common/bounded-queue';
import { digestOf, newSecretToken } from '../common/secret-token';
import { HOUR, timestamp } from '../common/time';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { listeningUrl } from '../http/listening-url';
import { MailQueue } from '../mail/mail-queue';
import type { MailContent } from '../mail/mailer';
import { replacePassword } from './account-access';
import { passwordHashOf } from './password-hash';
import {
  ALL_ADDRESSES,
  latestExpiry,
  rateLimitLock,
  recordAttempt,
  refuseIfPaused,
} from './rate-limit';
import { resetMail } from './reset-mail';

const LINK_LIFETIME = HOUR;

async function ownerOfLink(db: Queries, token: string) {
  const owner = await db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email'])
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', timestamp())
    .where('expiresAt', '<=', latestExpiry(LINK_LIFETIME))
    .executeTakeFirst();
  if (owner) return owner;
  throw invalidField('token', 'has expired or was used. Ask for a new link');
}

@Injectable()
export class PasswordResetService implements OnModuleInit {
  /** All requests take one lock, and must not use up the database's connections while they wait for it. */
  private readonly oneAtATime = boundedQueue({ running: 1, waiting: 100 });

  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mail: MailQueue,
    private readonly http: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    this.mail.register('reset_link', (tx, { userId }) =>
      this.writeLink(tx, userId),
    );
  }

  /** The reply is the same whether or not there is such an account, and does not wait for the mail server. */
  async requestLink(typedEmail: string): Promise<void> {
    const email = canonicalEmail(typedEmail);
    await this.oneAtATime(() =>
      this.database.write(tx => this.queueMail(tx, email), {
        exclusive: [rateLimitLock(ALL_ADDRESSES)],
      }),
    );
    this.mail.sendDue();
  }

  async checkLink(token: string): Promise<void> {
    await ownerOfLink(this.database.read, token);
  }

  async redeemLink(token: string, password: string): Promise<void> {
    const { email } = await ownerOfLink(this.database.read, token);
    const hash = await passwordHashOf(password);
    await this.database.write(
      async tx => {
        const { userId } = await ownerOfLink(tx, token);
        await replacePassword(tx, userId, hash);
      },
      { exclusive: [rateLimitLock(email)] },
    );
  }

  /** Only real e-mails count towards the overall limit, so that made-up addresses cannot use it up. */
  private async queueMail(tx: Queries, email: string): Promise<void> {
    await refuseIfPaused(tx, 'reset_request', email);
    await refuseIfPaused(tx, 'reset_mail', ALL_ADDRESSES);
    await recordAttempt(tx, 'reset_request', email);
    const user = await tx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user) return;
    await recordAttempt(tx, 'reset_mail', ALL_ADDRESSES);
    await this.mail.add(
      tx,
      { kind: 'reset_link', userId: user.id, settingId: null },
      HOUR,
    );
  }

  private async writeLink(tx: Queries, userId: string): Promise<MailContent> {
    const token = newSecretToken();
    await tx
      .insertInto('resetLinks')
      .values({
        digest: digestOf(token),
        userId,
        expiresAt: timestamp(LINK_LIFETIME),
      })
      .execute();
    const address =
      this.config.publicUrl ??
      listeningUrl(this.http.httpAdapter.getHttpServer());
    return resetMail(address + RESET_LINK_PREFIX + token);
  }
}
