import { canonicalEmail, RESET_LINK_PREFIX } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { BackgroundWork } from '../common/background-work';
import { invalidField } from '../common/api-error';
import { digestOf, newSecretToken } from '../common/secret-token';
import { HOUR, timestamp } from '../common/time';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { listeningUrl } from '../http/listening-url';
import { replacePassword } from './account-access';
import { Mailer } from './mailer';
import { passwordHashOf } from './password-hash';
import { resetLetter } from './reset-letter';
import { recordAttempt, refuseIfPaused, rateLimitLock } from './rate-limit';

async function ownerOfLink(db: Queries, token: string) {
  const owner = await db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email'])
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', timestamp())
    .executeTakeFirst();
  if (owner) return owner;
  throw invalidField('token', 'has expired or was used. Ask for a new link');
}

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly background: BackgroundWork,
    private readonly http: HttpAdapterHost,
  ) {}

  /** Looks for the account only in the background, so neither the reply nor its timing tells whether there is one. */
  async requestLink(typedEmail: string): Promise<void> {
    const email = canonicalEmail(typedEmail);
    await this.database.writeLocked(rateLimitLock(email), async tx => {
      await refuseIfPaused(tx, 'reset_request', email);
      await recordAttempt(tx, 'reset_request', email);
    });
    this.background.start('Sending a reset e-mail', () => this.sendLink(email));
  }

  async redeemLink(token: string, password: string): Promise<void> {
    const { email } = await ownerOfLink(this.database.read, token);
    const hash = await passwordHashOf(password);
    await this.database.writeLocked(rateLimitLock(email), async tx => {
      const { userId } = await ownerOfLink(tx, token);
      await replacePassword(tx, userId, hash);
    });
  }

  private async sendLink(email: string): Promise<void> {
    const address =
      this.config.publicUrl ??
      listeningUrl(this.http.httpAdapter.getHttpServer());
    const user = await this.database.read
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user) return;

    const token = newSecretToken();
    await this.database.writeStatement(tx =>
      tx
        .insertInto('resetLinks')
        .values({
          digest: digestOf(token),
          userId: user.id,
          expiresAt: timestamp(HOUR),
        })
        .execute(),
    );
    const link = address + RESET_LINK_PREFIX + token;
    await this.mailer.send(email, resetLetter(link));
  }
}
