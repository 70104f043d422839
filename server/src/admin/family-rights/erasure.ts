// Carries out an erasure: first the rows, in one transaction, then the files. The second step can be repeated.
import { newSecretToken } from '../../common/secret-token';
import { HOUR, timestamp } from '../../common/time';
import { dataPaths } from '../../config/data-dir';
import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import type { ResidentRow } from '../../database/tables';
import { PhotoFiles } from '../../media/photo-files';
import {
  ERASED_PHOTO,
  PhotoSweepService,
} from '../../media/photo-sweep.service';
import { eraseMessages } from '../../messages/erase-messages';
import type { Installation } from '../installation';
import { batchesOf } from '../../database/batches';
import { rememberErased } from '../roster/erased-rows';
import { dropDeletedBytes } from '../sqlite-file';
import type { ErasurePlan } from './erasure-plan';
import { residentRowOf } from './stored-resident';

export async function eraseRows(
  tx: Queries,
  { messages, photos }: ErasurePlan,
): Promise<void> {
  const ids = messages.map(({ id }) => id);
  for (const batch of batchesOf(ids))
    for (const table of ['messagePhotos', 'droppedPhotos'] as const)
      await tx.deleteFrom(table).where('messageId', 'in', batch).execute();
  await eraseMessages(tx, ids);
  for (const batch of batchesOf(photos))
    await tx
      .updateTable('photos')
      .set(ERASED_PHOTO)
      .where('path', 'in', batch)
      .execute();
}

export async function eraseResidentRows(
  tx: Queries,
  id: string,
): Promise<void> {
  await rememberErased(tx, await residentRowOf(tx, id));
  const now = timestamp();
  // The type asks for a value here whenever residents get a new column.
  const blank: Omit<ResidentRow, 'id' | 'settingId' | 'familyId'> = {
    firstName: '',
    lastName: '',
    knownAs: null,
    room: null,
    unit: null,
    birthDate: null,
    photoPath: null,
    photoConsent: 'none',
    photoConsentRecorded: 1,
    photoConsentSince: null,
    status: 'deactivated',
    deactivatedAt: now,
    // The column must be unique, and nobody may know its value.
    familyCode: newSecretToken(),
    addedAt: null,
    erasedAt: now,
  };
  await tx.updateTable('residents').set(blank).where('id', '=', id).execute();
  await tx
    .updateTable('families')
    .set({ memberNames: '[]' })
    .where('residentId', '=', id)
    .execute();
  for (const table of ['codeUses', 'departures'] as const)
    await tx.deleteFrom(table).where('residentId', '=', id).execute();
}

export async function eraseFromDisk({
  database,
  dataDir,
}: Installation): Promise<void> {
  const files = new PhotoFiles(dataDir);
  try {
    await new PhotoSweepService(database, files).removeErased();
    // An upload that a crash interrupted may be one of the photos.
    await files.removeLeftovers(HOUR);
    if (database.engineName === 'sqlite')
      await dropDeletedBytes(dataPaths(dataDir).sqliteFile);
  } catch (cause) {
    throw new SetupError(
      'Nobody can read it any more, but some of it is still on the disk. Repeat this command.',
      { cause },
    );
  }
}
