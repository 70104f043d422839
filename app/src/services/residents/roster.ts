// What the screens work out from a setting's residents.
import {
  compareText,
  namesakeIds,
  naturalKey,
  recipientProblem,
} from '@care/contract';
import type { RosterResident } from '../cache/roster';

export const NO_NEWS_DAYS = 14;
const DAY = 24 * 60 * 60_000;
const NOBODY: RosterResident[] = [];

/** Works something out once for each roster, however many screens ask. */
function perRoster<Result>(derive: (residents: RosterResident[]) => Result) {
  const results = new WeakMap<RosterResident[], Result>();
  return (residents = NOBODY): Result => {
    const result = results.get(residents) ?? derive(residents);
    results.set(residents, result);
    return result;
  };
}

export const namesakesOf = perRoster(namesakeIds);

export const residentsById = perRoster(
  residents => new Map(residents.map(resident => [resident.id, resident])),
);

export const unitsOf = perRoster(residents =>
  [...new Set(residents.flatMap(({ unit }) => unit || []))].sort((a, b) =>
    compareText(naturalKey(a), naturalKey(b)),
  ),
);

/** Families that never had a message come first, and residents without a family last. */
export function longestWithoutNews(
  a: RosterResident,
  b: RosterResident,
): number {
  return (
    +(a.familyId === null) - +(b.familyId === null) ||
    compareText(a.lastMessageAt ?? '', b.lastMessageAt ?? '')
  );
}

/** Who can be written about, has been here for 14 days, and has had no personal message in that time. */
export function withoutRecentNews(
  residents: readonly RosterResident[],
  now: number,
): RosterResident[] {
  const since = new Date(now - NO_NEWS_DAYS * DAY).toISOString();
  // Undefined is unknown, and null is never or long ago.
  const isOld = (time: string | null | undefined) =>
    time === null || (time !== undefined && time <= since);
  return residents
    .filter(
      resident =>
        !recipientProblem(resident) &&
        isOld(resident.lastMessageAt) &&
        isOld(resident.addedAt),
    )
    .sort(longestWithoutNews);
}
