import { LIMITS } from './limits';
import type { StaffMessage } from './wire';

const DAY = 24 * 60 * 60 * 1000;

type Times = Pick<StaffMessage, 'createdAt' | 'submittedAt' | 'publishedAt'>;

/** The phone's word, unless its clock was impossible. Then all that is known is when the message arrived. */
export function writtenAt({ createdAt, submittedAt }: Times): string {
  const waited = Date.parse(submittedAt) - Date.parse(createdAt);
  const isPossible = waited >= 0 && waited <= LIMITS.lateNewsDays * DAY;
  return isPossible ? createdAt : submittedAt;
}

/**
 * When the message was written, if that was on an earlier day than it was published; otherwise null.
 * One that is not published is compared with `now`.
 * `dayOf` names the reader's calendar day of a time, in any form.
 */
export function writtenEarlier(
  message: Times,
  dayOf: (time: string) => string | number | null,
  now = new Date().toISOString(),
): string | null {
  const written = writtenAt(message);
  const published = message.publishedAt ?? now;
  const isEarlier = written < published && dayOf(written) !== dayOf(published);
  return isEarlier ? written : null;
}
