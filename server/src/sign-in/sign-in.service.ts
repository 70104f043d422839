import { canonicalEmail, type SignInReply } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { SettingVisitor } from '../access/callers';
import { ApiError } from '../common/api-error';
import { digestOf, newSecretToken } from '../common/secret-token';
import { DAY, timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { StaffService } from '../staff/staff.service';
import { AccessTokenService } from './access-token.service';
import { passwordFits } from './password-hash';
import {
  recordAttempt,
  forgetFailedSignIns,
  refuseIfPaused,
  rateLimitLock,
} from './rate-limit';

/** Counted from a refresh token's last use. */
const SIGN_IN_LIFETIME = 30 * DAY;

const findVisitor = (
  db: Queries,
  args: { signInId: string; settingId: string; now: string },
) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.settingId', '=', args.settingId)
        .on('memberships.active', '=', sql.lit(1)),
    )
    .select(['signIns.userId', 'displayName', 'role'])
    .where('signIns.id', '=', args.signInId)
    .where('expiresAt', '>', args.now);

const findAccount = (db: Queries, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly accessTokens: AccessTokenService,
    private readonly staff: StaffService,
  ) {}

  async signIn(typedEmail: string, password: string): Promise<SignInReply> {
    const email = canonicalEmail(typedEmail);
    await refuseIfPaused(this.database.read, 'failed_sign_in', email);
    const hash = (await findAccount(this.database.read, email))?.passwordHash;
    const fits = await passwordFits(password, hash ?? null);

    const id = randomUUID();
    const refreshToken = newSecretToken();
    // The check took a while: other guesses may have paused the address, or a reset changed the password.
    const userId = await this.database.writeLocked(
      rateLimitLock(email),
      async tx => {
        await refuseIfPaused(tx, 'failed_sign_in', email);
        const account = await findAccount(tx, email);
        if (!fits || !account || account.passwordHash !== hash) {
          await recordAttempt(tx, 'failed_sign_in', email);
          return null;
        }
        await forgetFailedSignIns(tx, email);
        await tx
          .insertInto('signIns')
          .values({
            id,
            userId: account.id,
            refreshDigest: digestOf(refreshToken),
            expiresAt: timestamp(SIGN_IN_LIFETIME),
          })
          .execute();
        return account.id;
      },
    );
    if (userId === null) throw new ApiError('bad_credentials');
    const user = await this.staff.describe(userId);
    return { accessToken: this.accessTokens.issue(id), refreshToken, user };
  }

  /** The refresh token stays the same, so a lost reply signs nobody out. */
  async refresh(refreshToken: string): Promise<{ accessToken: string }> {
    const signIn = await this.database.writeStatement(tx =>
      tx
        .updateTable('signIns')
        .set({ expiresAt: timestamp(SIGN_IN_LIFETIME) })
        .where('refreshDigest', '=', digestOf(refreshToken))
        .where('expiresAt', '>', timestamp())
        .returning('id')
        .executeTakeFirst(),
    );
    if (!signIn) throw new ApiError('signed_out');
    return { accessToken: this.accessTokens.issue(signIn.id) };
  }

  async signOut(refreshToken: string): Promise<void> {
    await this.database.writeStatement(tx =>
      tx
        .deleteFrom('signIns')
        .where('refreshDigest', '=', digestOf(refreshToken))
        .execute(),
    );
  }

  /** Whose sign-in it is, and their role in the setting; null once it has ended. */
  async who(
    signInId: string,
    settingId: string,
  ): Promise<SettingVisitor | null> {
    const args = { signInId, settingId, now: timestamp() };
    const [found] = await this.database.runPrepared(findVisitor, args);
    return found ? { ...found, settingId } : null;
  }
}
