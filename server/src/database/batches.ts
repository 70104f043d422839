/** Rows in one statement. Even for the widest table, this stays below both databases' limit on parameters. */
const BATCH = 500;

export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH)
    yield items.slice(start, start + BATCH);
}

/** Runs a query of the form `where … in (keys)` for any number of keys. */
export async function selectByKeys<Row>(
  keys: readonly (string | null | undefined)[],
  query: (keys: string[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const distinct = [...new Set(keys)].filter(key => typeof key === 'string');
  const found: Row[][] = [];
  for (const batch of batchesOf(distinct))
    found.push(await query(batch).execute());
  return found.flat();
}
