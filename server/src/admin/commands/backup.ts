import { existsSync } from 'node:fs';
import { dataPaths } from '../../config/data-dir';
import { readServerConfig } from '../../config/server-config';
import { SetupError } from '../../config/setup-error';
import { copyData, type CopyReport } from '../copy-data';
import { requireSqliteFile } from '../installation';
import { counted, print, warn } from '../terminal';

function sqliteDataDir(): string {
  const { dataDir, databaseUrl } = readServerConfig();
  if (databaseUrl === null) return dataDir;
  throw new SetupError(
    'DATABASE_URL is set, and this command is for SQLite. Use pg_dump or pg_restore and copy the photos, as docs/operator.md shows.',
  );
}

const contents = ({ messages, photos }: CopyReport): string =>
  `${counted(messages, 'message')} and ${counted(photos, 'photo')}`;

const lack = (folder: string, { missing }: CopyReport): string =>
  `${folder} lacks ${counted(missing.length, 'photo')} that messages or profiles show, such as ${missing[0]}.`;

/** One lost photo must not cost the operator every later backup, so it only warns. */
export async function backUp(folder: string): Promise<void> {
  const dataDir = sqliteDataDir();
  requireSqliteFile(dataDir);
  const report = await copyData(dataDir, folder, copy => {
    if (copy.missing.length > 0) warn(lack(dataDir, copy));
  });
  print(`Saved ${contents(report)} in ${folder}.`);
}

export async function restore(
  folder: string,
  { allowMissingPhotos }: { allowMissingPhotos?: true },
): Promise<void> {
  const dataDir = sqliteDataDir();
  if (!existsSync(dataPaths(folder).sqliteFile))
    throw new SetupError(
      `${folder} is not a finished backup: it has no database.`,
    );
  const report = await copyData(folder, dataDir, copy => {
    if (copy.missing.length > 0 && !allowMissingPhotos)
      throw new SetupError(
        `${lack(folder, copy)} Use a whole backup, or add --allow-missing-photos.`,
      );
  });
  print(`Restored ${contents(report)} to ${dataDir}.`);
}
