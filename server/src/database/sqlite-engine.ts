import { Kysely, SqliteDialect, sql } from 'kysely';
import { closeSync, existsSync, openSync } from 'node:fs';
import { OWNER_ONLY } from '../config/data-dir';
import type { Engine, Locks, Queries, Work } from './engine';
import { sameFileCheck } from './same-file-check';
import {
  Sqlite,
  type SqliteHandle,
  type SqliteStatement,
} from './sqlite-driver';
import { isLockedOut, SqliteWriter } from './sqlite-writer';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';

/** When two processes switch a new file to WAL mode at once, SQLite fails one of them without waiting. */
function enterWalMode(handle: SqliteHandle, triesLeft = 5): void {
  try {
    handle.pragma('journal_mode = WAL');
  } catch (error) {
    if (!isLockedOut(error) || triesLeft === 0) throw error;
    // This waits for the other process, as far as the busy timeout allows.
    handle.exec('begin immediate; commit');
    enterWalMode(handle, triesLeft - 1);
  }
}

export class SqliteEngine implements Engine {
  readonly name = 'sqlite';
  readonly keyType = sql`text`;
  /** `backup` raises this number in the header of its copy. */
  readonly copyId = sql<string | null>`(
    select cast(nullif(user_version, 0) as text) from pragma_user_version)`;
  readonly queries: Queries;
  private readonly handle: SqliteHandle;
  private readonly writer: SqliteWriter;
  private readonly statements = new Map<string, SqliteStatement>();

  constructor(file: string) {
    // SQLite gives its journal files the permissions of this one.
    if (file !== IN_MEMORY && !existsSync(file))
      closeSync(openSync(file, 'a', OWNER_ONLY.file));
    const handle = new Sqlite(file);
    enterWalMode(handle);
    handle.pragma('synchronous = FULL');
    handle.pragma('foreign_keys = ON');
    // Shrinks the write-ahead log again after a long import.
    handle.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);

    this.handle = handle;
    this.queries = new Kysely<Tables>({
      dialect: new SqliteDialect({
        database: {
          prepare: text => this.statements.get(text) ?? handle.prepare(text),
          close: () => handle.close(),
        },
      }),
    });
    this.writer = new SqliteWriter(
      handle,
      this.queries,
      file === IN_MEMORY ? () => {} : sameFileCheck(file),
    );
  }

  /** SQLite has one write lock, so the named locks are not needed. */
  transact<Result>(
    work: Work<Result>,
    _locks?: Locks,
    check?: Work<void>,
  ): Promise<Result> {
    return this.writer.enqueue(async tx => {
      await check?.(tx);
      return work(tx);
    });
  }

  keepPrepared(text: string): void {
    this.statements.set(text, this.handle.prepare(text));
  }

  async hasTable(name: string): Promise<boolean> {
    const found = sql`select 1 from sqlite_schema where name = ${name}`;
    return (await found.execute(this.queries)).rows.length > 0;
  }

  async close(): Promise<void> {
    await this.writer.idle();
    await this.queries.destroy();
  }
}
