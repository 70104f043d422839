import { markersIn } from '../../config/data-dir';
import { takeOverDataDir } from '../../database/data-dir-marker';
import { isFeedPaused } from '../../database/feed-pause';
import { openWithAnyDataDir } from '../../database/open-database';
import { withInstallation } from '../installation';
import { describeMissing, missingPhotos } from '../stored-photos';
import { print } from '../terminal';
import { WHAT_TO_REPEAT } from './backup';

/** For a folder that the server will not use although it is the right one, as after the loss of a photo volume. */
export async function adoptDataDir({ yes }: { yes?: true }): Promise<void> {
  await withInstallation(
    async ({ database, dataDir }) => {
      const missing = await missingPhotos(database.read, dataDir);
      print(
        missing.length > 0
          ? describeMissing(dataDir, missing)
          : `${dataDir} has every photo that messages or profiles show.`,
      );
      if (yes) {
        await takeOverDataDir(database, dataDir);
        return print('It now belongs to this database.');
      }
      if (markersIn(dataDir).length > 0)
        print('Any other database that uses this folder would lose it.');
      print(
        'Nothing was changed. Add --yes to make it the folder of this database.',
      );
    },
    { open: openWithAnyDataDir },
  );
  // Opening it in the usual way finds out whether the folder was a backup.
  if (
    yes &&
    (await withInstallation(({ database }) => isFeedPaused(database.read)))
  )
    print(WHAT_TO_REPEAT);
}
