// Work on the SQLite file as a whole, which no transaction can do.
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '../common/time';
import { Sqlite, type SqliteHandle } from '../database/sqlite-driver';

const LOCK_TIMEOUT = 45 * SECOND;
const RETRY_MS = 50;

export function withSqlite<Result>(
  file: string,
  work: (handle: SqliteHandle) => Result,
): Result {
  const handle = new Sqlite(file, {
    fileMustExist: true,
    timeout: LOCK_TIMEOUT,
  });
  try {
    handle.pragma('synchronous = FULL');
    return work(handle);
  } finally {
    handle.close();
  }
}

/** False if the server is running a checkpoint just now, which SQLite does not wait for. */
const isLogEmptied = (file: string): boolean =>
  withSqlite(
    file,
    handle => handle.pragma('wal_checkpoint(truncate)', { simple: true }) === 0,
  );

/** Deleted text lingers in free pages and in the write-ahead log. This writes the file anew and empties the log. */
export async function dropDeletedBytes(file: string): Promise<void> {
  withSqlite(file, handle => handle.exec('vacuum'));
  const giveUpAt = performance.now() + LOCK_TIMEOUT;
  while (!isLogEmptied(file)) {
    if (performance.now() > giveUpAt)
      throw new Error(
        'another program, such as a backup, is still reading the database',
      );
    await setTimeout(RETRY_MS);
  }
}
