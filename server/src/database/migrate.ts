import { timestamp } from '../common/time';
import { SetupError } from '../config/setup-error';
import { OPERATOR_LOCK } from './database';
import type { Engine, Queries } from './engine';
import { firstRelease } from './migrations/001-first-release';
import { secondRelease } from './migrations/002-second-release';
import { thirdRelease } from './migrations/003-third-release';

/** A migration's version is its place in this list, from 1. Only ever append. */
const MIGRATIONS = [firstRelease, secondRelease, thirdRelease];

export const SCHEMA_VERSION = MIGRATIONS.length;

async function checkedVersion(db: Queries): Promise<number> {
  const applied = await db.selectFrom('migrations').select('version').execute();
  const version = Math.max(0, ...applied.map(row => row.version));
  if (version <= SCHEMA_VERSION) return version;
  throw new SetupError(
    `The database is from a newer release (schema ${version}; this release knows ${SCHEMA_VERSION}). ` +
      'Nothing was changed. Run the newer release, or restore a backup.',
  );
}

/** 0 for a new database. */
const storedVersion = async (engine: Engine): Promise<number> =>
  (await engine.hasTable('migrations')) ? checkedVersion(engine.queries) : 0;

/** For commands, which must not change the schema under a server of an earlier release. */
export async function migrateIfNew(engine: Engine): Promise<void> {
  const version = await storedVersion(engine);
  if (version === 0) return migrate(engine);
  if (version < SCHEMA_VERSION)
    throw new SetupError(
      `The database is from an earlier release (schema ${version}; this release needs ${SCHEMA_VERSION}). ` +
        'Nothing was changed. Stop the old server and start the new one, which upgrades it. Then repeat this command.',
    );
}

/**
 * Applies what is missing, all or nothing, while other processes wait.
 * Kysely's own migrator does neither on SQLite.
 */
export async function migrate(engine: Engine): Promise<void> {
  if ((await storedVersion(engine)) === SCHEMA_VERSION) return;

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
    { exclusive: ['migrations', OPERATOR_LOCK] },
  );
}
