// A restored database holds whatever was withdrawn since its backup. Nobody may use that before the operator has seen to it.
import { endAllSignIns } from '../sign-in/account-access';
import { OPERATOR_LOCK } from './database';
import type { Engine, Queries } from './engine';
import { setFeedPaused } from './feed-pause';

/** Also marks the messages that await review, since their authors may have taken them back. */
export async function secureRestoredData(tx: Queries): Promise<void> {
  await endAllSignIns(tx);
  await setFeedPaused(tx, true);
  await tx
    .updateTable('messages')
    .set({ beforeRestore: 1 })
    .where('status', '=', 'pending_review')
    .execute();
}

const copyIds = (db: Queries, engine: Engine) =>
  db
    .selectFrom('installation')
    .select(['copyId as recorded', engine.copyId.as('actual')])
    .executeTakeFirstOrThrow();

/** Secures a database that is not the copy which was last opened, once. */
export async function secureIfRestored(engine: Engine): Promise<void> {
  const seen = await copyIds(engine.queries, engine);
  if (seen.recorded === seen.actual) return;
  await engine.transact(
    async tx => {
      const { recorded, actual } = await copyIds(tx, engine);
      if (recorded === actual) return;
      // On PostgreSQL, a new or just upgraded database has nothing to compare with.
      if (recorded !== null || engine.name === 'sqlite')
        await secureRestoredData(tx);
      await tx.updateTable('installation').set({ copyId: actual }).execute();
    },
    { exclusive: [OPERATOR_LOCK] },
  );
}
