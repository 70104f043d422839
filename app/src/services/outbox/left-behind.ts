import type { Device } from '../device/ports';
import { keysUnder, OUTBOX_AREA, serverPrefix } from '../storage/layout';
import { isCorrection, isDraft, itemFormat, type OutboxItem } from './item';

/** How many unsent messages someone who is not signed in has on this device. Nothing of their content. */
export interface LeftBehind {
  authorId: string;
  authorName: string;
  /** These go by themselves, on Wi-Fi. */
  sending: number;
  /** These go once their author signs in again. */
  waiting: number;
  /** These will not go as they are: refusals and unfinished corrections. */
  refused: number;
}

export function countLeftBehind(
  items: readonly OutboxItem[],
  queuedAs: 'sending' | 'waiting',
): LeftBehind[] {
  const byAuthor = new Map<string, LeftBehind>();
  for (const item of items) {
    if (isDraft(item) && !isCorrection(item)) continue;
    const { authorId, authorName, status } = item;
    const counts = byAuthor.get(authorId) ?? {
      authorId,
      authorName,
      sending: 0,
      waiting: 0,
      refused: 0,
    };
    counts[status === 'queued' ? queuedAs : 'refused']++;
    byAuthor.set(authorId, counts);
  }
  return [...byAuthor.values()];
}

/** Counts what is stored for everyone but the owner of the prefix `except`. */
export async function readLeftBehind(
  { store, serverUrl }: Device,
  except?: string,
): Promise<LeftBehind[]> {
  const keys = await keysUnder(store, serverPrefix(serverUrl));
  const items = await Promise.all(
    keys
      .filter(key => key.includes(`/${OUTBOX_AREA}`))
      .filter(key => !except || !key.startsWith(except))
      .map(key =>
        store.getItem(key).then(
          text => itemFormat.parse(text).value ?? [],
          () => [],
        ),
      ),
  );
  return countLeftBehind(items.flat(), 'waiting');
}
