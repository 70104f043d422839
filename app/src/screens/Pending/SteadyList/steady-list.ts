// A steady list keeps its cards where they are while someone reads it. It remembers each message as it was first shown.
import type { StaffMessage } from '@care/contract';

/** The time by which a newest-first list orders a message. */
export type TimeOf = (message: StaffMessage) => string;

/**
 * Adds the listed messages that are not shown yet: by their time or, without `timeOf`, at the end.
 * Returns `shown` itself when there are none.
 */
export function withNewcomers(
  shown: StaffMessage[],
  listed: StaffMessage[],
  timeOf?: TimeOf,
): StaffMessage[] {
  const shownIds = new Set(shown.map(({ id }) => id));
  const newcomers = listed.filter(({ id }) => !shownIds.has(id));
  if (newcomers.length === 0) return shown;
  if (!timeOf) return [...shown, ...newcomers];
  // With nothing in common, other messages may lie between the two.
  if (newcomers.length === listed.length) return listed;
  return [...shown, ...newcomers].sort(
    (a, b) => Number(timeOf(a) < timeOf(b)) - Number(timeOf(a) > timeOf(b)),
  );
}
