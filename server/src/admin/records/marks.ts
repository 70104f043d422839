// What must never come back is remembered by a digest: an erased resident, and a family code that was replaced.
import { digestOf } from '../../common/secret-token';
import type { Queries } from '../../database/engine';
import type { MarkRow } from '../../database/tables';
import { batchesOf } from '../../database/batches';

export const markOf = (settingId: string, key: string): string =>
  digestOf(`${settingId} ${key}`);

export async function addMarks(
  tx: Queries,
  kind: MarkRow['kind'],
  digests: string[],
): Promise<void> {
  for (const batch of batchesOf(digests))
    await tx
      .insertInto('marks')
      .values(batch.map(digest => ({ kind, digest })))
      .onConflict(known => known.doNothing())
      .execute();
}

export async function storedMarks(
  db: Queries,
  kinds: MarkRow['kind'][],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('marks')
    .select('digest')
    .where('kind', 'in', kinds)
    .execute();
  return new Set(rows.map(row => row.digest));
}
