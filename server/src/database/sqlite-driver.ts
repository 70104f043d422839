import type Driver from 'better-sqlite3';

/**
 * The `better-sqlite3` that is sound on this Node. Version 13 needs Node 22, and version 12,
 * compiled against Node 24.19 or later, aborts the process when a statement is garbage-collected.
 */
export const SQLITE_PACKAGE =
  parseInt(process.versions.node, 10) >= 22
    ? 'better-sqlite3-13'
    : 'better-sqlite3';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Only one of the two may be loaded.
export const Sqlite = require(SQLITE_PACKAGE) as typeof Driver;
export type SqliteHandle = Driver.Database;
export type SqliteStatement = Driver.Statement;
