import { accessSync, constants } from 'node:fs';
import { dataPaths } from '../../config/data-dir';
import { readServerConfig } from '../../config/server-config';
import { SetupError } from '../../config/setup-error';
import { requireUsableDataDir } from '../../config/usable-data-dir';
import { takeOverDataDir } from '../../database/data-dir-marker';
import { OPERATOR_LOCK } from '../../database/database';
import { setFeedPaused } from '../../database/feed-pause';
import { databaseOn, openDatabase } from '../../database/open-database';
import { secureRestoredData } from '../../database/restored-copy';
import { SqliteEngine } from '../../database/sqlite-engine';
import { copyData, type CopyReport } from '../copy-data';
import {
  requireSqliteFile,
  withInstallation,
  type Installation,
} from '../installation';
import { describeMissing, missingPhotos } from '../stored-photos';
import { counted, print, warn } from '../terminal';

interface Flags {
  allowMissingPhotos?: true;
}

export const WHAT_TO_REPEAT = `Everyone is signed out, and families see nothing for now.
Repeat what was done after the backup was made:
  - in the app: removals, edits and rejections of messages
  - erasures ("messages erase", "resident erase")
  - ended memberships, changed roles and new passwords
  - new family codes, deactivated residents and changed photo consent
  - revoked feed keys
Then run "feed resume".`;

function sqliteDataDir(): string {
  const { dataDir, databaseUrl } = readServerConfig();
  if (databaseUrl === null) return dataDir;
  throw new SetupError(
    'DATABASE_URL is set, and this command is for SQLite. Use pg_dump or pg_restore and copy the photos, as docs/backup.md shows.',
  );
}

const contents = ({ messages, photos }: CopyReport): string =>
  `${counted(messages, 'message')} and ${counted(photos, 'photo')}`;

function requireAllPhotos(
  folder: string,
  missing: string[],
  { allowMissingPhotos }: Flags,
  advice: string,
): void {
  if (missing.length === 0) return;
  const problem = describeMissing(folder, missing);
  if (allowMissingPhotos) return warn(problem);
  throw new SetupError(`${problem} ${advice}, or add --allow-missing-photos.`);
}

async function finishRestore({ database, dataDir }: Installation) {
  await database.write(secureRestoredData, { exclusive: [OPERATOR_LOCK] });
  await takeOverDataDir(database, dataDir);
}

/** An incomplete backup fails but is kept: one lost photo must not cost the operator every later backup. */
export async function backUp(folder: string, flags: Flags): Promise<void> {
  const dataDir = sqliteDataDir();
  requireSqliteFile(dataDir);
  const report = await copyData(dataDir, folder);
  requireAllPhotos(
    dataDir,
    report.missing,
    flags,
    `The backup in ${folder} is incomplete, and has all the rest. Put the files back`,
  );
  print(`Saved ${contents(report)} in ${folder}.`);
}

function requireReadableBackup(folder: string): void {
  try {
    accessSync(dataPaths(folder).sqliteFile, constants.R_OK);
  } catch (error) {
    throw new SetupError(
      (error as NodeJS.ErrnoException).code === 'EACCES'
        ? `This user may not read ${folder}. A backup belongs to whoever made it: give it to the server's user with "chown -R".`
        : `${folder} is not a finished backup: it has no database.`,
    );
  }
}

export async function restore(folder: string, flags: Flags): Promise<void> {
  const dataDir = sqliteDataDir();
  requireUsableDataDir(dataDir);
  requireReadableBackup(folder);
  const report = await copyData(
    folder,
    dataDir,
    async ({ missing }, sqliteFile) => {
      requireAllPhotos(folder, missing, flags, 'Use a whole backup');
      const database = await databaseOn(new SqliteEngine(sqliteFile));
      await finishRestore({ database, dataDir }).finally(() =>
        database.close(),
      );
    },
  );
  print(`Restored ${contents(report)} to ${dataDir}.\n${WHAT_TO_REPEAT}`);
}

/** For data that other tools have restored. */
export async function afterRestore(flags: Flags): Promise<void> {
  await withInstallation(
    async installation => {
      const { database, dataDir } = installation;
      const hasSetting = await database.read
        .selectFrom('careSettings')
        .select('id')
        .executeTakeFirst();
      if (!hasSetting)
        throw new SetupError(
          'The database is empty: nothing was restored into it.',
        );
      await finishRestore(installation);
      const missing = await missingPhotos(database.read, dataDir);
      requireAllPhotos(
        dataDir,
        missing,
        flags,
        'Copy the photos again and repeat this command',
      );
    },
    { open: openDatabase },
  );
  print(WHAT_TO_REPEAT);
}

export async function resumeFeed(): Promise<void> {
  await withInstallation(({ database }) =>
    database.write(tx => setFeedPaused(tx, false)),
  );
  print('Families can read their walls.');
}
