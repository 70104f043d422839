// One author's messages to one recipient arrive in the order written.
import { recipientKey, type OutboxItem } from './item';

const placeOf = (item: OutboxItem): number =>
  item.position ?? Number.MIN_SAFE_INTEGER;

export const byPosition = (one: OutboxItem, other: OutboxItem): number =>
  placeOf(one) - placeOf(other);

/** For each message of the queue that must wait for an earlier one, the first one to its recipient. Both by id. */
export function firstAheadOf(
  queue: readonly OutboxItem[],
): Map<string, string> {
  const firstTo = new Map<string, string>();
  const ahead = new Map<string, string>();
  for (const item of queue) {
    const key = recipientKey(item);
    const first = firstTo.get(key);
    if (first === undefined) firstTo.set(key, item.id);
    else ahead.set(item.id, first);
  }
  return ahead;
}

/** This message and those that must arrive before it. */
export const upTo = (
  queue: readonly OutboxItem[],
  last: OutboxItem,
): OutboxItem[] =>
  queue.filter(
    item =>
      recipientKey(item) === recipientKey(last) && byPosition(item, last) <= 0,
  );
