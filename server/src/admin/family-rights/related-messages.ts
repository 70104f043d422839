// Finds the messages that an erasure leaves although they may repeat the erased text.
import type { Queries } from '../../database/engine';
import { selectByKeys } from '../../database/batches';

export interface RelatedMessage {
  what: 'later correction' | 'copy';
  id: string;
}

/** Follows each chain of corrections to its end, also through messages that are erased already. */
async function laterCorrections(db: Queries, ids: string[]): Promise<string[]> {
  const seen = new Set(ids);
  const remaining: string[] = [];
  for (let latest = ids; latest.length > 0;) {
    const later = await selectByKeys(latest, batch =>
      db
        .selectFrom('messages as earlier')
        .innerJoin('messages', 'messages.id', 'earlier.replacedBy')
        .select(['messages.id', 'messages.idOnly'])
        .where('earlier.id', 'in', batch),
    );
    latest = [];
    for (const { id, idOnly } of later.filter(({ id }) => !seen.has(id))) {
      seen.add(id);
      latest.push(id);
      if (!idOnly) remaining.push(id);
    }
  }
  return [...new Set(remaining)];
}

/** The same note as it was sent to other families. */
async function copiesOf(db: Queries, ids: string[]): Promise<string[]> {
  const own = await selectByKeys(ids, batch =>
    db.selectFrom('messages').select('copyOf').where('id', 'in', batch),
  );
  const notes = new Set([...ids, ...own.flatMap(row => row.copyOf ?? [])]);
  const rows = await selectByKeys([...notes], batch =>
    db
      .selectFrom('messages')
      .select('id')
      .where(eb => eb('id', 'in', batch).or('copyOf', 'in', batch))
      .where('idOnly', '=', 0)
      .orderBy('submittedAt'),
  );
  return rows.map(row => row.id);
}

export async function relatedMessages(
  db: Queries,
  erasedIds: string[],
): Promise<RelatedMessage[]> {
  const related = new Map<string, RelatedMessage['what']>();
  for (const id of await copiesOf(db, erasedIds)) related.set(id, 'copy');
  for (const id of await laterCorrections(db, erasedIds))
    related.set(id, 'later correction');
  for (const id of erasedIds) related.delete(id);
  return [...related].map(([id, what]) => ({ what, id }));
}
