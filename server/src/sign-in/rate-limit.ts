// Counts attempts per e-mail address, known or not. Never per IP address: a whole home shares one.

import { ApiError } from '../common/api-error';
import { digestOf } from '../common/secret-token';
import { HOUR, MINUTE, SECOND, timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { AttemptRow } from '../database/tables';

type AttemptKind = AttemptRow['kind'];

const ALLOWANCE: Record<AttemptKind, { count: number; within: number }> = {
  failed_sign_in: { count: 10, within: 15 * MINUTE },
  reset_request: { count: 5, within: HOUR },
  reset_mail: { count: 200, within: HOUR },
};

/**
 * The latest expiry that something which lasts this long can have. A later one was stored while the
 * clock was wrong, and does not count. The minute allows for servers whose clocks differ a little.
 */
export const latestExpiry = (lifetime: number): string =>
  timestamp(lifetime + MINUTE);

/** Stands in place of an address for an allowance that all of them share. */
export const ALL_ADDRESSES = '*';

/** Held while an attempt is judged, so that attempts made at once count one after the other. */
export const rateLimitLock = (email: string): string =>
  `attempts ${digestOf(email)}`;

/** Throws `slow_down` while the address has used up its allowance. */
export async function refuseIfPaused(
  db: Queries,
  kind: AttemptKind,
  email: string,
): Promise<void> {
  const newestFirst = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('emailDigest', '=', digestOf(email))
    .where('kind', '=', kind)
    .where('expiresAt', '>', timestamp())
    .where('expiresAt', '<=', latestExpiry(ALLOWANCE[kind].within))
    .orderBy('expiresAt', 'desc')
    .execute();
  const oldestCounted = newestFirst[ALLOWANCE[kind].count - 1];
  if (!oldestCounted) return;
  const wait = Date.parse(oldestCounted.expiresAt) - Date.now();
  throw new ApiError('slow_down', {
    retryAfterSeconds: Math.max(1, Math.ceil(wait / SECOND)),
  });
}

export async function recordAttempt(
  tx: Queries,
  kind: AttemptKind,
  email: string,
): Promise<void> {
  const expiresAt = timestamp(ALLOWANCE[kind].within);
  await tx
    .insertInto('attempts')
    .values({ kind, emailDigest: digestOf(email), expiresAt })
    .execute();
}

export async function forgetFailedSignIns(
  tx: Queries,
  email: string,
): Promise<void> {
  await tx
    .deleteFrom('attempts')
    .where('emailDigest', '=', digestOf(email))
    .where('kind', '=', 'failed_sign_in')
    .execute();
}
