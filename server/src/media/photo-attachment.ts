import type { MediaChoice, MediaRef } from '@care/contract';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { PhotoFiles } from './photo-files';
import { messagesShowingIt, wasUploadedBy } from './photo-uses';

const pathsOf = (photos: MediaChoice[]): string[] => [
  ...new Set(photos.map(photo => photo.path)),
];

export const pathsOnlyIn = (
  photos: MediaChoice[],
  others: MediaChoice[],
): string[] => pathsOf(photos).filter(path => !pathsOf(others).includes(path));

async function showsAll(
  tx: Queries,
  messageId: string,
  photos: MediaChoice[],
): Promise<boolean> {
  const shown = await tx
    .selectFrom('messagePhotos')
    .select('path')
    .where('path', 'in', pathsOf(photos))
    .where('messageId', '=', messageId)
    .execute();
  return shown.length === photos.length;
}

/**
 * Returns the photos with their sizes. Each must be in the message already, or be the member's own upload and on disk.
 * The statement that finds them also renews their `touchedAt`, so the sweep cannot take one that was found.
 */
export async function claimPhotos(
  tx: Queries,
  { settingId, userId }: SettingMember,
  messageId: string,
  choices: MediaChoice[],
  files: PhotoFiles,
): Promise<MediaRef[]> {
  if (choices.length === 0) return [];
  const usable = await tx
    .updateTable('photos')
    .set({ touchedAt: timestamp() })
    .where('path', 'in', pathsOf(choices))
    .where('settingId', '=', settingId)
    .where('ready', '=', 1)
    .where(eb =>
      eb.or([
        wasUploadedBy(eb, userId),
        eb.exists(messagesShowingIt(eb).where('messageId', '=', messageId)),
      ]),
    )
    .returning(['path', 'width', 'height'])
    .execute();
  const lost = usable.filter(({ path }) => !files.has(path));
  // A photo that was lost after it was sent must not stand in the way of editing the text.
  if (lost.length > 0 && !(await showsAll(tx, messageId, lost)))
    throw new ApiError('media_missing');
  return choices.map(({ path, isCollage }) => {
    const photo = usable.find(found => found.path === path);
    if (!photo) throw new ApiError('media_missing');
    return { ...photo, isCollage: isCollage === true };
  });
}

/**
 * Records which photos a stored message shows, in place of those it showed before.
 * Having uploaded a photo gives no right to it once an edit has taken it out.
 */
export async function linkPhotos(
  tx: Queries,
  messageId: string,
  photos: MediaRef[],
  before: MediaRef[] = [],
): Promise<void> {
  const dropped = pathsOnlyIn(before, photos);
  if (dropped.length > 0) {
    await tx
      .deleteFrom('messagePhotos')
      .where('path', 'in', dropped)
      .where('messageId', '=', messageId)
      .execute();
    await tx
      .deleteFrom('photoUploaders')
      .where('path', 'in', dropped)
      .execute();
    await tx
      .insertInto('droppedPhotos')
      .values(dropped.map(path => ({ path, messageId })))
      .onConflict(known => known.doNothing())
      .execute();
  }
  const added = pathsOnlyIn(photos, before);
  if (added.length > 0)
    await tx
      .insertInto('messagePhotos')
      .values(added.map(path => ({ path, messageId })))
      .execute();
}
