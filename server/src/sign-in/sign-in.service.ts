import {
  canonicalEmail,
  seesFamilyCodes,
  type LiveSignIn,
  type SignInReply,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { AccessTokenService } from '../access/access-token.service';
import { ApiError } from '../common/api-error';
import { boundedQueuePerKey } from '../common/bounded-queue';
import { digestOf, newSecretToken } from '../common/secret-token';
import { DAY, timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { StaffService } from '../staff/staff.service';
import { passwordFits, waitAsIfChecking } from './password-hash';
import {
  recordAttempt,
  forgetFailedSignIns,
  refuseIfPaused,
  rateLimitLock,
} from './rate-limit';

/** Counted from a refresh token's last use. */
const SIGN_IN_LIFETIME = 30 * DAY;
/** For a sign-in that is limited to sending. It counts from the same moment, since an offline phone cannot prove when it was handed on. */
const SEND_ONLY_LIFETIME = 7 * DAY;

const storedDigestOf = (refreshToken: string): string =>
  digestOf(digestOf(refreshToken));

const findAccount = (db: Queries, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

/** One row for each active membership, and one with nulls for a sign-in without any. */
const listTerms = (db: Queries, signInIds: string[]) =>
  db
    .selectFrom('signIns')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'signIns.userId')
        .on('memberships.active', '=', 1),
    )
    .leftJoin('careSettings', 'careSettings.id', 'memberships.settingId')
    .select([
      'signIns.id as signInId',
      'settingId',
      'role',
      'contributorSeesCodes',
      'lockAfterMinutes',
    ])
    .where('signIns.id', 'in', signInIds)
    .where('expiresAt', '>', timestamp())
    .execute();

@Injectable()
export class SignInService {
  /** Guesses at one address take one place in the line for password checks, however many there are. */
  private readonly perAddress = boundedQueuePerKey({ running: 1, waiting: 50 });

  constructor(
    private readonly database: Database,
    private readonly accessTokens: AccessTokenService,
    private readonly staff: StaffService,
  ) {}

  signIn(typedEmail: string, password: string): Promise<SignInReply> {
    const email = canonicalEmail(typedEmail);
    return this.perAddress(email, () => this.checkAndSignIn(email, password));
  }

  /** The refresh token stays the same, so a lost reply signs nobody out. */
  async refresh(refreshToken: string): Promise<{ accessToken: string }> {
    const signIn = await this.database.write(tx =>
      tx
        .updateTable('signIns')
        .set({ expiresAt: timestamp(SIGN_IN_LIFETIME) })
        .where('sendTokenDigest', '=', storedDigestOf(refreshToken))
        .where('expiresAt', '>', timestamp())
        .where('sendOnly', '=', 0)
        .returning('id')
        .executeTakeFirst(),
    );
    if (!signIn) return this.refuseToken();
    return { accessToken: this.accessTokens.issue({ sid: signIn.id }) };
  }

  async signOut(refreshToken: string): Promise<void> {
    await this.database.write(tx =>
      tx
        .deleteFrom('signIns')
        .where('sendTokenDigest', '=', storedDigestOf(refreshToken))
        .execute(),
    );
  }

  /** For a phone that has deleted the tokens, and reports the sign-out later. */
  async end(signInId: string): Promise<void> {
    await this.database.write(tx =>
      tx.deleteFrom('signIns').where('id', '=', signInId).execute(),
    );
  }

  /** Those of these sign-ins that still hold. The answer names no person, since the ids lie open on a locked phone. */
  async liveAmong(signInIds: string[]): Promise<LiveSignIn[]> {
    const rows = await listTerms(this.database.read, signInIds);
    if (rows.length === 0) await this.requireAnAccount();
    const live = new Map<string, LiveSignIn>();
    for (const { signInId, settingId, role, ...setting } of rows) {
      const signIn = live.get(signInId) ?? { signInId, memberships: [] };
      live.set(signInId, signIn);
      const { lockAfterMinutes, contributorSeesCodes } = setting;
      if (settingId && role && lockAfterMinutes)
        signIn.memberships.push({
          settingId,
          role,
          seesFamilyCodes: seesFamilyCodes(role, contributorSeesCodes === 1),
          lockAfterMinutes,
        });
    }
    return [...live.values()];
  }

  /**
   * Gives an access token for uploading and submitting, and changes nothing about the sign-in.
   * The send token is the digest of the refresh token, so a phone can make it without the network.
   */
  async sendAccess(sendToken: string): Promise<{ accessToken: string }> {
    const signIn = await this.database.read
      .selectFrom('signIns')
      .select('id')
      .where('sendTokenDigest', '=', digestOf(sendToken))
      .where('expiresAt', '>', timestamp())
      .executeTakeFirst();
    if (!signIn) return this.refuseToken();
    return {
      accessToken: this.accessTokens.issue({ sid: signIn.id, sendOnly: true }),
    };
  }

  /** Like `sendAccess`, but limits the whole sign-in to sending, for good. */
  async switchUser(sendToken: string): Promise<{ accessToken: string }> {
    const signIn = await this.database.write(async tx => {
      const found = await tx
        .selectFrom('signIns')
        .select(['id', 'expiresAt', 'sendOnly'])
        .where('sendTokenDigest', '=', digestOf(sendToken))
        .executeTakeFirst();
      if (!found || found.sendOnly) return found;
      const lastRefresh = Date.parse(found.expiresAt) - SIGN_IN_LIFETIME;
      const expiresAt = new Date(
        lastRefresh + SEND_ONLY_LIFETIME,
      ).toISOString();
      await tx
        .updateTable('signIns')
        .set({ sendOnly: 1, expiresAt })
        .where('id', '=', found.id)
        .execute();
      return { ...found, expiresAt };
    });
    if (!signIn || signIn.expiresAt <= timestamp()) return this.refuseToken();
    return { accessToken: this.accessTokens.issue({ sid: signIn.id }) };
  }

  private async refuseToken(): Promise<never> {
    await this.requireAnAccount();
    throw new ApiError('signed_out');
  }

  /** A server without any account probably runs on the wrong data, and must not make phones give up their sign-ins. */
  private async requireAnAccount(): Promise<void> {
    if (!(await this.staff.hasAnyAccount()))
      throw new ApiError('unavailable', {
        message: 'This server is not set up',
      });
  }

  private async checkAndSignIn(
    email: string,
    password: string,
  ): Promise<SignInReply> {
    await refuseIfPaused(this.database.read, 'failed_sign_in', email);
    const hash = (await findAccount(this.database.read, email))?.passwordHash;
    const fits = hash
      ? await passwordFits(password, hash)
      : await waitAsIfChecking().then(() => false);

    const id = randomUUID();
    const refreshToken = newSecretToken();
    // The check took a while: other guesses may have paused the address, or a reset changed the password.
    const userId = await this.database.write(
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
            sendTokenDigest: storedDigestOf(refreshToken),
            expiresAt: timestamp(SIGN_IN_LIFETIME),
          })
          .execute();
        return account.id;
      },
      { exclusive: [rateLimitLock(email)] },
    );
    if (userId === null) throw new ApiError('bad_credentials');
    const user = await this.staff.describe(userId);
    return {
      accessToken: this.accessTokens.issue({ sid: id }),
      refreshToken,
      user,
    };
  }
}
