// Finds out which of a database's photos a folder really has.
import { sql } from 'kysely';
import type { Queries } from '../database/engine';
import { pathOf, PhotoFiles } from '../media/photo-files';
import { inParallel } from './in-parallel';
import { counted, progressOf } from './terminal';

export interface StoredPhoto {
  path: string;
  settingId: string;
  /** 1 if a message or a profile shows it. The others are uploads, which a phone can send again. */
  shown: number;
}

/** Plain SQL for both databases, and for a backup from any release. */
export const STORED_PHOTOS = `select * from (
  select path, "settingId", ready, case when
    exists (select 1 from "messagePhotos" where "messagePhotos".path = photos.path)
    or path in (select "photoPath" from residents union select "photoPath" from "careSettings")
  then 1 else 0 end as shown from photos
) as stored where ready = 1 or shown = 1`;

/** Null if the file is absent or not as it was stored. A photo's path is a hash of its bytes. */
async function readIntact(
  files: PhotoFiles,
  { path, settingId }: StoredPhoto,
): Promise<Buffer | null> {
  const full = await files.readIfWhole(path, 'full');
  return full && pathOf(settingId, full) === path ? full : null;
}

/** Hands each intact photo to `use`, and returns the paths of those that are shown but missing or damaged. */
export async function readPhotos(
  photos: StoredPhoto[],
  dataDir: string,
  use?: (path: string, full: Buffer) => Promise<void>,
): Promise<string[]> {
  const files = new PhotoFiles(dataDir);
  const advance = progressOf(
    use ? 'Copying photos' : 'Checking photos',
    photos.length,
  );
  const missing: string[] = [];
  await inParallel(photos, async photo => {
    const full = await readIntact(files, photo);
    if (full) await use?.(photo.path, full);
    else if (photo.shown) missing.push(photo.path);
    advance(1);
  });
  return missing.sort();
}

export async function missingPhotos(
  db: Queries,
  dataDir: string,
): Promise<string[]> {
  const { rows } = await sql.raw<StoredPhoto>(STORED_PHOTOS).execute(db);
  return readPhotos(rows, dataDir);
}

export const describeMissing = (folder: string, missing: string[]): string =>
  `${folder} lacks ${counted(missing.length, 'photo')} that messages or profiles show, such as ${missing[0]}. Each is absent or damaged.`;
