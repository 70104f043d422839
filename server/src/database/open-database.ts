import { ApiError } from '../common/api-error';
import { dataPaths, makeFolder } from '../config/data-dir';
import type { ServerConfig } from '../config/server-config';
import { SetupError } from '../config/setup-error';
import { notWritable, requireUsableDataDir } from '../config/usable-data-dir';
import { claimDataDir, refusePhotosWithoutSqliteFile } from './data-dir-marker';
import { Database } from './database';
import type { Engine } from './engine';
import { migrate, migrateIfNew } from './migrate';
import {
  COMMAND_LIMITS,
  PostgresEngine,
  type TimeLimits,
} from './postgres-engine';
import { secureIfRestored } from './restored-copy';
import { SqliteEngine } from './sqlite-engine';
import { usableCheck } from './usable-check';

type Location = Pick<ServerConfig, 'dataDir' | 'databaseUrl'>;

async function closingOnFailure(engine: Engine, step: Promise<void>) {
  try {
    await step;
  } catch (error) {
    await engine.close();
    throw error;
  }
}

/** `openDatabase` for a database that has no folder yet. It closes the engine if that fails. */
export async function databaseOn(engine: Engine): Promise<Database> {
  await closingOnFailure(engine, migrate(engine));
  await closingOnFailure(engine, secureIfRestored(engine));
  return new Database(engine);
}

async function openEngine({ dataDir, databaseUrl }: Location): Promise<Engine> {
  requireUsableDataDir(dataDir);
  if (databaseUrl) return new PostgresEngine(databaseUrl, COMMAND_LIMITS);
  refusePhotosWithoutSqliteFile(dataDir);
  await makeFolder(dataDir).catch((cause: unknown) => {
    throw notWritable(dataDir, cause);
  });
  return new SqliteEngine(dataPaths(dataDir).sqliteFile);
}

function explain(error: unknown, { dataDir, databaseUrl }: Location): never {
  if (error instanceof SetupError) throw error;
  const cause = error instanceof ApiError ? (error.cause ?? error) : error;
  const { message, code } = cause as NodeJS.ErrnoException;
  const place = databaseUrl ? 'DATABASE_URL' : dataPaths(dataDir).sqliteFile;
  throw new SetupError(
    `Cannot open the database at ${place}: ${message || code}`,
  );
}

async function open(
  location: Location,
  prepareSchema: typeof migrate,
  limits?: TimeLimits,
): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  try {
    let engine = await openEngine(location);
    await closingOnFailure(engine, prepareSchema(engine));
    await closingOnFailure(engine, claimDataDir(engine, dataDir));
    await closingOnFailure(engine, secureIfRestored(engine));
    if (databaseUrl && limits) {
      await engine.close();
      engine = new PostgresEngine(databaseUrl, limits);
    }
    return new Database(engine, usableCheck(engine, dataDir));
  } catch (error) {
    return explain(error, location);
  }
}

/**
 * Opens PostgreSQL, or SQLite in `dataDir`, provided that the folder belongs to it. Whatever goes wrong is a `SetupError`.
 * It upgrades the schema, so it is for a server or a restore. PostgreSQL's `limits` apply once that is done.
 */
export const openDatabase = (location: Location, limits?: TimeLimits) =>
  open(location, migrate, limits);

/** Refuses a database that needs an upgrade. */
export const openForCommand = (location: Location) =>
  open(location, migrateIfNew);

/** For the command that makes a folder the database's. */
export async function openWithAnyDataDir(
  location: Location,
): Promise<Database> {
  try {
    const engine = await openEngine(location);
    await closingOnFailure(engine, migrateIfNew(engine));
    return new Database(engine);
  } catch (error) {
    return explain(error, location);
  }
}
