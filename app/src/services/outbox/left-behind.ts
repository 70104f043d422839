import type { Device } from '../device/ports';
import { keysUnder, OUTBOX_AREA, serverPrefix } from '../storage-layout';
import { isDraft, itemFormat } from './item';

export interface LeftBehind {
  authorId: string;
  authorName: string;
  count: number;
}

/** Whose unsent messages wait on this device, and how many. Nothing of their content. */
export async function findLeftBehind({
  store,
  serverUrl,
}: Device): Promise<LeftBehind[]> {
  const keys = await keysUnder(store, serverPrefix(serverUrl));
  const items = await Promise.all(
    keys
      .filter(key => key.includes(`/${OUTBOX_AREA}`))
      .map(key =>
        store.getItem(key).then(
          text => itemFormat.parse(text).value,
          () => null,
        ),
      ),
  );
  const byAuthor = new Map<string, LeftBehind>();
  for (const item of items) {
    if (!item || isDraft(item)) continue;
    const { authorId, authorName } = item;
    const count = (byAuthor.get(authorId)?.count ?? 0) + 1;
    byAuthor.set(authorId, { authorId, authorName, count });
  }
  return [...byAuthor.values()];
}
