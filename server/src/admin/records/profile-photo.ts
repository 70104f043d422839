import type { Queries } from '../../database/engine';
import { PhotoFiles } from '../../media/photo-files';
import type { Installation } from '../installation';

/** Loads the image library only for the commands that need it. */
export async function openPhotoStore({ database, dataDir }: Installation) {
  const { PhotoStoreService } = await import('../../media/photo-store.service');
  return new PhotoStoreService(database, new PhotoFiles(dataDir));
}

export async function setProfilePhoto(
  tx: Queries,
  table: 'careSettings' | 'residents',
  id: string,
  photoPath: string | null,
): Promise<void> {
  await tx.updateTable(table).set({ photoPath }).where('id', '=', id).execute();
}
