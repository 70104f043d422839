// Work on the SQLite file as a whole, which no transaction can do.
import { SECOND } from '../common/time';
import { Sqlite, type SqliteHandle } from '../database/sqlite-driver';

const LOCK_TIMEOUT = 45 * SECOND;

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

/** Deleted text lingers in free pages and in the write-ahead log. This writes the file anew and empties the log. */
export function dropDeletedBytes(file: string): void {
  withSqlite(file, handle => {
    handle.exec('vacuum');
    const isBusy = handle.pragma('wal_checkpoint(truncate)', { simple: true });
    if (isBusy)
      throw new Error('another program, such as a backup, is still reading it');
  });
}
