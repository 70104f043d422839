// A backup is laid out like DATA_DIR, so backup and restore are one copy in two directions.
import { rename, writeFile } from 'node:fs/promises';
import { dataPaths, OWNER_ONLY, syncFolder } from '../config/data-dir';
import { SetupError } from '../config/setup-error';
import { Sqlite, type SqliteHandle } from '../database/sqlite-driver';
import { PhotoFiles } from '../media/photo-files';
import { fillEmptyFolder } from './empty-folder';
import { withSqlite } from './sqlite-file';
import { readPhotos, STORED_PHOTOS, type StoredPhoto } from './stored-photos';

export interface CopyReport {
  messages: number;
  photos: number;
  /** Photos that a message or profile shows, but whose files the source lacks. Their rows are copied, so the files can follow. */
  missing: string[];
}

/** Gets the copied database under its temporary name. */
type LastStep = (report: CopyReport, sqliteFile: string) => Promise<void>;

/** Changes the engine's `copyId`, so that the file is known as a restored one however it comes back into use. */
function markAsCopy(copy: SqliteHandle): void {
  const earlier = copy.pragma('user_version', { simple: true }) as number;
  copy.pragma(`user_version = ${earlier + 1}`);
}

/**
 * The database is copied first: a photo's file is whole before any row relies on it, and never changes.
 * The smaller sizes are left out, because the server makes them again.
 */
async function fill(
  from: string,
  to: string,
  lastStep?: LastStep,
): Promise<CopyReport> {
  const { sqliteFile, unfinishedCopy } = dataPaths(to);
  await writeFile(unfinishedCopy, '', { mode: OWNER_ONLY.file, flag: 'wx' });
  withSqlite(dataPaths(from).sqliteFile, source =>
    source.prepare('vacuum into ?').run(unfinishedCopy),
  );
  withSqlite(unfinishedCopy, markAsCopy);
  const { messages, stored } = withSqlite(unfinishedCopy, copy => ({
    messages: copy
      .prepare('select count(*) from messages')
      .pluck()
      .get() as number,
    stored: copy.prepare(STORED_PHOTOS).all() as StoredPhoto[],
  }));

  const target = new PhotoFiles(to);
  let photos = 0;
  const missing = await readPhotos(stored, from, async (path, full) => {
    await target.save(path, { full });
    photos += 1;
  });
  const report = { messages, photos, missing };
  await lastStep?.(report, unfinishedCopy);
  await rename(unfinishedCopy, sqliteFile);
  await syncFolder(to);
  return report;
}

/**
 * Copies SQLite and the photos as of one moment, while a server may be writing, into a new or empty folder.
 * The database gets its name last, so a copy that has one is finished. If `lastStep` throws, the copy is taken back.
 */
export async function copyData(
  from: string,
  to: string,
  lastStep?: LastStep,
): Promise<CopyReport> {
  try {
    return await fillEmptyFolder(to, () => fill(from, to, lastStep));
  } catch (error) {
    if (error instanceof Sqlite.SqliteError)
      throw new SetupError(
        `Cannot copy the database in ${from}: ${error.message}.`,
      );
    throw error;
  }
}
