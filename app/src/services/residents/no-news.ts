// How long each family has waited for a personal message.
import {
  compareText,
  perRoster,
  recipientProblem,
  type RosterEntry,
} from '@care/contract';

export const NO_NEWS_DAYS = 14;
const DAY = 24 * 60 * 60_000;

/** The `lastMessageAt` of a resident whom release 1.0.0 cached. Null would claim that there never was a message. */
export const LAST_MESSAGE_UNKNOWN = 'unknown';

/** Someone who has had no message, and came before arrivals were recorded, sorts before any time. */
const waitingSince = ({ lastMessageAt, addedAt }: RosterEntry): string =>
  lastMessageAt ?? addedAt ?? '';

/** Sorts the longest wait first, and residents without a family last. */
export const byLongestWait = (a: RosterEntry, b: RosterEntry): number =>
  +(a.familyId === null) - +(b.familyId === null) ||
  compareText(waitingSince(a), waitingSince(b));

/** Everyone whose family can be written to, with the longest wait first. */
export const inWaitingOrder = perRoster((residents: readonly RosterEntry[]) =>
  residents
    .filter(
      resident =>
        !recipientProblem(resident) &&
        resident.lastMessageAt !== LAST_MESSAGE_UNKNOWN,
    )
    .sort(byLongestWait),
);

/** How many families, from the first in waiting order, have waited for 14 days. */
export function countWithoutNews(
  residents: readonly RosterEntry[],
  now: number,
): number {
  const limit = new Date(now - NO_NEWS_DAYS * DAY).toISOString();
  const ordered = inWaitingOrder(residents);
  const firstWithNews = ordered.findIndex(one => waitingSince(one) > limit);
  return firstWithNews < 0 ? ordered.length : firstWithNews;
}
