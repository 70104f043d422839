import pLimit from 'p-limit';

/** As many as Node has threads for files and hashing. */
const AT_ONCE = 4;

/** Works on a few items at a time. After a failure it starts no more, and rejects once the others have ended. */
export async function inParallel<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const limit = pLimit(AT_ONCE);
  const failures: unknown[] = [];
  const attempt = async (item: Item): Promise<void> => {
    if (failures.length === 0)
      await work(item).catch(error => failures.push(error));
  };
  await Promise.all(items.map(item => limit(attempt, item)));
  if (failures.length > 0) throw failures[0];
}
