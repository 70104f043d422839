// A database and its photo folder belong together. The database has an id, and the folder a marker file with that id in its name.
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import {
  dataPaths,
  makeFolder,
  markersIn,
  OWNER_ONLY,
  photoFoldersIn,
  syncFolder,
} from '../config/data-dir';
import { SetupError } from '../config/setup-error';
import { notWritable } from '../config/usable-data-dir';
import type { Database } from './database';
import type { Engine, Queries } from './engine';

/** How many of a database's photos are looked for in a folder that has no marker yet. */
const PHOTOS_SOUGHT = 1000;

const installationOf = (db: Queries) =>
  db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

export const hasMarker = (dataDir: string, id: string): boolean =>
  existsSync(dataPaths(dataDir).marker(id));

const holdsPhotos = (dataDir: string): boolean =>
  photoFoldersIn(dataDir).some(folder => readdirSync(folder).length > 0);

const ADVICE = {
  unmarked:
    'it has photos, but not the file that ties them to a database. If it is a backup, use "restore"',
  foreign:
    'it holds the data of another database. Check DATA_DIR and DATABASE_URL',
  empty:
    "the database's photos are not in it. Check DATA_DIR, and that its volume is mounted",
};

const wrongFolder = (dataDir: string, cause: keyof typeof ADVICE) =>
  new SetupError(
    `DATA_DIR, ${dataDir}, does not belong to this database: ${ADVICE[cause]}. If both are as you want them, run "data-dir adopt".`,
  );

/** For SQLite, before a new database file is made. */
export function refusePhotosWithoutSqliteFile(dataDir: string): void {
  const isInUse = markersIn(dataDir).length > 0 || holdsPhotos(dataDir);
  if (isInUse && !existsSync(dataPaths(dataDir).sqliteFile))
    throw new SetupError(
      `DATA_DIR, ${dataDir}, has a photo folder but no SQLite database. Set the DATABASE_URL that belongs to it, or use an empty folder.`,
    );
}

/** A new database has no marker yet, nor has one from release 1.0.0. The folder's photos must then be the ones that the database lists. */
async function requireMatchingContents(
  tx: Queries,
  engineName: Engine['name'],
  dataDir: string,
): Promise<void> {
  const paths = dataPaths(dataDir);
  const photos = await tx
    .selectFrom('photos')
    .select(['path', 'ready'])
    .limit(PHOTOS_SOUGHT)
    .execute();
  if (photos.some(({ path }) => existsSync(paths.photo(path, 'full')))) return;
  if (holdsPhotos(dataDir)) throw wrongFolder(dataDir, 'foreign');
  if (photos.some(({ ready }) => ready)) throw wrongFolder(dataDir, 'empty');
  const isNew = !(await tx
    .selectFrom('careSettings')
    .select('id')
    .executeTakeFirst());
  if (isNew && engineName === 'postgres' && existsSync(paths.sqliteFile))
    throw wrongFolder(dataDir, 'foreign');
}

async function writeMarker(tx: Queries, dataDir: string, id: string) {
  const { photos, marker } = dataPaths(dataDir);
  try {
    await makeFolder(photos);
    await writeFile(marker(id), '', { mode: OWNER_ONLY.file, flush: true });
  } catch (cause) {
    throw notWritable(dataDir, cause);
  }
  await Promise.all([photos, dataDir].map(syncFolder));
  await tx.updateTable('installation').set({ id, hasDataDir: 1 }).execute();
}

/** Refuses a folder that is not this database's. The first time, it writes the marker. */
export async function claimDataDir(
  engine: Engine,
  dataDir: string,
): Promise<void> {
  const known = await installationOf(engine.queries);
  if (known.hasDataDir && hasMarker(dataDir, known.id)) return;
  await engine.transact(
    async tx => {
      const { id, hasDataDir } = await installationOf(tx);
      if (!hasMarker(dataDir, id)) {
        if (markersIn(dataDir).length > 0)
          throw wrongFolder(dataDir, 'foreign');
        if (hasDataDir)
          throw wrongFolder(
            dataDir,
            holdsPhotos(dataDir) ? 'unmarked' : 'empty',
          );
        await requireMatchingContents(tx, engine.name, dataDir);
      }
      await writeMarker(tx, dataDir, id);
    },
    { exclusive: ['data-dir'] },
  );
}

/** Makes the folder this database's under a new id, which stops any server that still runs on another copy of the database. */
export async function takeOverDataDir(
  database: Database,
  dataDir: string,
): Promise<void> {
  const earlier = markersIn(dataDir);
  await database.write(tx => writeMarker(tx, dataDir, randomUUID()));
  for (const marker of earlier) await rm(marker, { force: true });
}
