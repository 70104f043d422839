// What the commands for one record have in common.
import { LIMITS } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import type { Work } from '../../database/engine';
import { MEGABYTE, readBytes } from '../input-file';
import type { Installation } from '../installation';
import {
  checkRecords,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import { openPhotoStore, setProfilePhoto } from '../records/profile-photo';
import { commitChange, dryRun } from '../records/change';

const FLAG_OF_FIELD: Record<string, string> = {
  displayName: '--name',
  memberNames: '--family-members',
  memberships: '--setting',
  settingId: '--setting',
  residentId: '--id',
  password: 'Password',
};

const asFlag: Locator = (_kind, _index, path = '') => {
  const [field = ''] = path.split('.');
  return (
    FLAG_OF_FIELD[field] ?? `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`
  );
};

export const checkFlags = (
  drafts: Parameters<typeof checkRecords>[0],
): CheckedRecords => checkRecords(drafts, asFlag);

export interface PhotoFlag {
  /** A file, or false for `--no-photo`. */
  photo?: string | false;
}

/** Where a photo belongs. */
interface Profile {
  id: string;
  settingId: string;
}

async function keepPhoto(
  installation: Installation,
  file: string,
  settingId: string,
): Promise<string> {
  const bytes = await readBytes(file, LIMITS.photoBytes / MEGABYTE);
  const store = await openPhotoStore(installation);
  const { path } = await store
    .addPicture(bytes, { settingId })
    .catch((error: Error) => {
      // The disk and the database give their errors a code; the image library does not.
      if ('code' in error) throw error;
      throw new SetupError(
        `--photo: ${file} is not a whole JPEG, PNG or WebP picture.`,
      );
    });
  return path;
}

/** Commits a change together with its photo, which is stored only once the change is known to be sound. */
export async function commitWithPhoto<Result extends Profile>(
  installation: Installation,
  table: 'careSettings' | 'residents',
  { photo }: PhotoFlag,
  change: Work<Result>,
): Promise<Result> {
  const { database } = installation;
  const path = photo
    ? await keepPhoto(
        installation,
        photo,
        (await dryRun(database, change)).settingId,
      )
    : null;
  return commitChange(database, async tx => {
    const profile = await change(tx);
    if (photo !== undefined) await setProfilePhoto(tx, table, profile.id, path);
    return profile;
  });
}
