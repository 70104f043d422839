// A backup is a data folder of its own, so backup and restore are one copy in two directions.
import Sqlite from 'better-sqlite3';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dataPaths, OWNER_ONLY } from '../config/data-dir';
import { SetupError } from '../config/setup-error';
import { PhotoFiles } from '../media/photo-files';
import { inParallel } from './in-parallel';
import { progressOf } from './terminal';

export interface CopyReport {
  messages: number;
  photos: number;
  /** Photos that a message or profile shows, but whose files the source lacks. */
  missing: string[];
}

function withSqlite<Result>(
  file: string,
  work: (handle: Sqlite.Database) => Result,
): Result {
  const handle = new Sqlite(file, { fileMustExist: true });
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

const column = <Value>(handle: Sqlite.Database, query: string): Value[] =>
  handle.prepare(query).pluck().all() as Value[];

/** Returns the photos whose files are gone. */
async function copyPhotos(
  paths: string[],
  from: string,
  to: string,
): Promise<Set<string>> {
  const [source, target] = [new PhotoFiles(from), new PhotoFiles(to)];
  const advance = progressOf('Copying photos', paths.length);
  const gone = new Set<string>();
  await inParallel(paths, async path => {
    const files = await Promise.all([
      source.read(path, 'full'),
      source.read(path, 'thumb'),
    ]).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (files) await target.save(path, { full: files[0], thumb: files[1] });
    else gone.add(path);
    advance(1);
  });
  return gone;
}

/** The database is copied first: a photo's files are whole before any row relies on them, and never change. */
async function fill(
  from: string,
  to: string,
  accept: (report: CopyReport) => void,
): Promise<CopyReport> {
  const { sqliteFile } = dataPaths(to);
  const snapshot = `${sqliteFile}.unfinished`;
  await writeFile(snapshot, '', { mode: OWNER_ONLY.file, flag: 'wx' });
  withSqlite(dataPaths(from).sqliteFile, source => {
    source.pragma('synchronous = FULL');
    source.prepare('vacuum into ?').run(snapshot);
  });

  const paths = withSqlite(snapshot, copy =>
    column<string>(copy, 'select path from photos where ready = 1'),
  );
  const gone = await copyPhotos(paths, from, to);
  const report = withSqlite(snapshot, copy => {
    const markGone = copy.prepare('update photos set ready = 0 where path = ?');
    copy.transaction(() => gone.forEach(path => markGone.run(path)))();
    const shown = column<string>(
      copy,
      'select path from messagePhotos union select photoPath from residents union select photoPath from careSettings',
    );
    return {
      messages: column<number>(copy, 'select count(*) from messages')[0] ?? 0,
      photos: paths.length - gone.size,
      missing: shown.filter(path => gone.has(path)),
    };
  });
  accept(report);
  await rename(snapshot, sqliteFile);
  return report;
}

/** A new volume's `lost+found` does not count. */
const entriesOf = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter(name => name !== 'lost+found');

/**
 * Copies SQLite and the photos as of one moment, while a server may be writing, into a new or empty folder.
 * The database gets its name last, so a copy that has one is whole. If `accept` throws, the copy is taken back.
 */
export async function copyData(
  from: string,
  to: string,
  accept: (report: CopyReport) => void,
): Promise<CopyReport> {
  const created = await mkdir(to, { recursive: true, mode: OWNER_ONLY.folder });
  if ((await entriesOf(to)).length > 0)
    throw new SetupError(
      `${to} holds data already. Choose a new or empty folder.`,
    );
  try {
    return await fill(from, to, accept);
  } catch (error) {
    // Another copy into the same folder came first, and what is there is its own.
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') throw error;
    const ours = created
      ? [to]
      : (await entriesOf(to)).map(name => join(to, name));
    for (const path of ours) await rm(path, { recursive: true, force: true });
    if (error instanceof Sqlite.SqliteError)
      throw new SetupError(
        `Cannot copy the database in ${from}: ${error.message}.`,
      );
    throw error;
  }
}
