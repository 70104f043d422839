// Counts attempts per e-mail address, known or not. Never per IP address: a whole home shares one.

import { Refusal } from '../common/refusal';
import { digestOf } from '../common/secret-token';
import { HOUR, MINUTE, SECOND, timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { StrikeRow } from '../database/tables';

type StrikeKind = StrikeRow['kind'];

const ALLOWANCE: Record<StrikeKind, { count: number; within: number }> = {
  failed_sign_in: { count: 10, within: 15 * MINUTE },
  reset_request: { count: 5, within: HOUR },
};

/** Held while an attempt is judged, so that attempts made at once count one after the other. */
export const strikeLock = (email: string): string =>
  `strikes ${digestOf(email)}`;

/** Throws `slow_down` while the address has used up its allowance. */
export async function refuseIfPaused(
  db: Queries,
  kind: StrikeKind,
  email: string,
): Promise<void> {
  const strikes = await db
    .selectFrom('strikes')
    .select('expiresAt')
    .where('emailDigest', '=', digestOf(email))
    .where('kind', '=', kind)
    .where('expiresAt', '>', timestamp())
    .orderBy('expiresAt', 'desc')
    .execute();
  const decisive = strikes[ALLOWANCE[kind].count - 1];
  if (!decisive) return;
  const wait = Date.parse(decisive.expiresAt) - Date.now();
  throw new Refusal('slow_down', {
    retryAfterSeconds: Math.max(1, Math.ceil(wait / SECOND)),
  });
}

export async function addStrike(
  tx: Queries,
  kind: StrikeKind,
  email: string,
): Promise<void> {
  const expiresAt = timestamp(ALLOWANCE[kind].within);
  await tx
    .insertInto('strikes')
    .values({ kind, emailDigest: digestOf(email), expiresAt })
    .execute();
}

export async function forgetFailedSignIns(
  tx: Queries,
  email: string,
): Promise<void> {
  await tx
    .deleteFrom('strikes')
    .where('emailDigest', '=', digestOf(email))
    .where('kind', '=', 'failed_sign_in')
    .execute();
}
