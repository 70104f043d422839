import { existsSync } from 'node:fs';
import { dataPaths } from '../config/data-dir';
import { readServerConfig, type ServerConfig } from '../config/server-config';
import { SetupError } from '../config/setup-error';
import { requireUsableDataDir } from '../config/usable-data-dir';
import type { Database } from '../database/database';
import { databaseOn, openForCommand } from '../database/open-database';
import { IN_MEMORY, SqliteEngine } from '../database/sqlite-engine';

export interface Installation {
  database: Database;
  dataDir: string;
}

/** Catches a mistyped or forgotten DATA_DIR before it becomes a second, empty installation. */
export function requireSqliteFile(dataDir: string): void {
  if (existsSync(dataPaths(dataDir).sqliteFile)) return;
  throw new SetupError(
    `There is no database in ${dataDir}. Use the server's DATA_DIR or DATABASE_URL, or begin with "setting add".`,
  );
}

/** For a dry run, which must leave no new installation behind. */
export const openWithoutCreating = (
  config: Pick<ServerConfig, 'dataDir' | 'databaseUrl'>,
): Promise<Database> =>
  config.databaseUrl || existsSync(dataPaths(config.dataDir).sqliteFile)
    ? openForCommand(config)
    : databaseOn(new SqliteEngine(IN_MEMORY));

/** Opens the data that the environment names, for the time of one command. */
export async function withInstallation<Result>(
  work: (installation: Installation) => Promise<Result>,
  { mayBeNew = false, open = openForCommand } = {},
): Promise<Result> {
  const config = readServerConfig();
  requireUsableDataDir(config.dataDir);
  if (!mayBeNew && !config.databaseUrl) requireSqliteFile(config.dataDir);
  const database = await open(config);
  try {
    return await work({ database, dataDir: config.dataDir });
  } finally {
    await database.close();
  }
}
