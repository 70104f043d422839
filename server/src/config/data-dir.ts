import type { PhotoSize } from '@care/contract';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';

export const OWNER_ONLY = { folder: 0o700, file: 0o600 } as const;

const MARKER_PREFIX = 'installation-';

/** What lives where in `DATA_DIR`. */
export function dataPaths(dataDir: string) {
  const sqliteFile = join(dataDir, 'care-home.sqlite');
  const photos = join(dataDir, 'photos');
  return {
    sqliteFile,
    /** The database while a backup or a restore is still being written. */
    unfinishedCopy: `${sqliteFile}.unfinished`,
    photos,
    /** Files still being written. It is inside `photos`, so that they are on the same volume. A backup needs none of them. */
    incoming: join(photos, 'incoming'),
    mail: join(dataDir, 'mail'),
    /** An empty file that says which database the photos belong to. It is inside `photos`, so that it is missing whenever their volume is. */
    marker: (installationId: string) =>
      join(photos, MARKER_PREFIX + installationId),
    photo: (path: string, size: PhotoSize) =>
      join(
        photos,
        path.slice(0, 2),
        size === 'full' ? path : `${size}-${path}`,
      ),
  };
}

function inPhotos(dataDir: string, isWanted: (name: string) => boolean) {
  const { photos } = dataPaths(dataDir);
  const names = existsSync(photos) ? readdirSync(photos) : [];
  return names.filter(isWanted).map(name => join(photos, name));
}

export const markersIn = (dataDir: string): string[] =>
  inPhotos(dataDir, name => name.startsWith(MARKER_PREFIX));

export const photoFoldersIn = (dataDir: string): string[] =>
  inPhotos(dataDir, name => /^[0-9a-f]{2}$/.test(name));

export async function makeFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: OWNER_ONLY.folder });
}

/** A new or renamed file survives a power cut only once its folder is synced. Windows has no such call. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
