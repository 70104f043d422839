import { ApiError } from '../common/api-error';
import { dataPaths, prepareDataDir } from '../config/data-dir';
import type { ServerConfig } from '../config/server-config';
import { SetupError } from '../config/setup-error';
import { Database } from './database';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { COMMAND_LIMITS, PostgresEngine } from './postgres-engine';
import { SqliteEngine } from './sqlite-engine';

/** Brings the schema up to date, and closes the engine if that fails. */
export async function databaseOn(engine: Engine): Promise<Database> {
  try {
    await migrate(engine);
    return new Database(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
}

/** Opens PostgreSQL, or SQLite in `dataDir`. Whatever goes wrong is a `SetupError`. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<ServerConfig, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  prepareDataDir(dataDir);
  const { sqliteFile } = dataPaths(dataDir);
  try {
    return await databaseOn(
      databaseUrl
        ? new PostgresEngine(databaseUrl, COMMAND_LIMITS)
        : new SqliteEngine(sqliteFile),
    );
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const cause = error instanceof ApiError ? (error.cause ?? error) : error;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot open the database at ${databaseUrl ? 'DATABASE_URL' : sqliteFile}: ${message || code}`,
    );
  }
}
