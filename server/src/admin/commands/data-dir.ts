import { markersIn } from '../../config/data-dir';
import { takeOverDataDir } from '../../database/data-dir-marker';
import { openDatabaseWithAnyDataDir } from '../../database/open-database';
import { withInstallation } from '../installation';
import { describeMissing, missingPhotos } from '../stored-photos';
import { print } from '../terminal';

/** For a folder that is refused although it is the right one, as after the loss of a photo volume. */
export function adoptDataDir({ yes }: { yes?: true }): Promise<void> {
  return withInstallation(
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
    { open: openDatabaseWithAnyDataDir },
  );
}
