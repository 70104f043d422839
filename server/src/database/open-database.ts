import { ApiError } from '../common/api-error';
import { dataPaths, makeFolder } from '../config/data-dir';
import type { ServerConfig } from '../config/server-config';
import { SetupError } from '../config/setup-error';
import { notWritable, requireUsableDataDir } from '../config/usable-data-dir';
import {
  claimDataDir,
  refusePhotosWithoutSqliteFile,
  writingOnlyWith,
} from './data-dir-marker';
import { Database } from './database';
import type { Engine } from './engine';
import { migrate } from './migrate';
import {
  COMMAND_LIMITS,
  PostgresEngine,
  type TimeLimits,
} from './postgres-engine';
import { SqliteEngine } from './sqlite-engine';

type Location = Pick<ServerConfig, 'dataDir' | 'databaseUrl'>;

async function closingOnFailure(engine: Engine, step: Promise<void>) {
  try {
    await step;
  } catch (error) {
    await engine.close();
    throw error;
  }
}

/** Brings the schema up to date, and closes the engine if that fails. */
export async function databaseOn(engine: Engine): Promise<Database> {
  await closingOnFailure(engine, migrate(engine));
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

/**
 * Opens PostgreSQL, or SQLite in `dataDir`, provided that the folder belongs to it. Whatever goes wrong is a `SetupError`.
 * PostgreSQL's `limits` apply once the migrations are done.
 */
export async function openDatabase(
  location: Location,
  limits?: TimeLimits,
): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  try {
    let engine = await openEngine(location);
    await closingOnFailure(engine, migrate(engine));
    await closingOnFailure(engine, claimDataDir(engine, dataDir));
    if (databaseUrl && limits) {
      await engine.close();
      engine = new PostgresEngine(databaseUrl, limits);
    }
    return new Database(writingOnlyWith(dataDir, engine));
  } catch (error) {
    return explain(error, location);
  }
}

/** For the command that makes a folder the database's. */
export const openDatabaseWithAnyDataDir = (
  location: Location,
): Promise<Database> =>
  openEngine(location)
    .then(databaseOn)
    .catch((error: unknown) => explain(error, location));
