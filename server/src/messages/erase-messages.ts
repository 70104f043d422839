import { batchesOf } from '../database/batches';
import type { Queries } from '../database/engine';
import { ID_ONLY } from './message-row';

/** A correction repeats the reason that was given against the messages before it. */
const withLaterCorrections = (tx: Queries, ids: string[]) =>
  tx.withRecursive('chain(id)', db =>
    db
      .selectFrom('messages')
      .select('replacedBy as id')
      .where('id', 'in', ids)
      .union(
        db
          .selectFrom('messages')
          .innerJoin('chain', 'chain.id', 'messages.id')
          .select('replacedBy as id'),
      ),
  );

/** Leaves of each message only its id, so that neither a replay nor an import brings it back. Its photos are the caller's to erase. */
export async function eraseMessages(tx: Queries, ids: string[]): Promise<void> {
  for (const batch of batchesOf(ids)) {
    await tx
      .deleteFrom('messageEvents')
      .where('messageId', 'in', batch)
      .execute();
    await tx
      .updateTable('messages')
      .set(ID_ONLY)
      .where('id', 'in', batch)
      .execute();
    await withLaterCorrections(tx, batch)
      .updateTable('messages')
      .set({ earlierReason: null })
      .where('id', 'in', eb => eb.selectFrom('chain').select('chain.id'))
      .execute();
  }
}
