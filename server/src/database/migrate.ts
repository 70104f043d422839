import { timestamp } from '../common/time';
import { SetupError } from '../config/setup-error';
import type { Engine, Queries } from './engine';
import { firstRelease } from './migrations/001-first-release';
import { secondRelease } from './migrations/002-second-release';
import { thirdRelease } from './migrations/003-third-release';

/** A migration's version is its place in this list, from 1. Only ever append. */
const MIGRATIONS = [firstRelease, secondRelease, thirdRelease];

async function checkedVersion(db: Queries): Promise<number> {
  const applied = await db.selectFrom('migrations').select('version').execute();
  const version = Math.max(0, ...applied.map(row => row.version));
  if (version <= MIGRATIONS.length) return version;
  throw new SetupError(
    `The database is from a newer release (schema ${version}; this release knows ${MIGRATIONS.length}). ` +
      'Nothing was changed. Run the newer release, or restore a backup.',
  );
}

/**
 * Applies what is missing, all or nothing, while other processes wait.
 * Kysely's own migrator does neither on SQLite.
 */
export async function migrate(engine: Engine): Promise<void> {
  const isCurrent =
    (await engine.hasTable('migrations')) &&
    (await checkedVersion(engine.queries)) === MIGRATIONS.length;
  if (isCurrent) return;

  await engine.transact(
    async tx => {
      await tx.schema
        .createTable('migrations')
        .ifNotExists()
        .addColumn('version', 'integer', column => column.primaryKey())
        .addColumn('appliedAt', 'text', column => column.notNull())
        .execute();
      let version = await checkedVersion(tx);
      for (const apply of MIGRATIONS.slice(version)) {
        await apply(tx, engine.keyType);
        await tx
          .insertInto('migrations')
          .values({ version: ++version, appliedAt: timestamp() })
          .execute();
      }
    },
    { exclusive: ['migrations'] },
  );
}
