// The checks of DATA_DIR that need no database.
import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { dataPaths, markersIn, photoFoldersIn } from './data-dir';
import { SetupError } from './setup-error';

const ROOT = 0;

/** DATA_DIR itself counts only when root would be the first to write there. A volume's top folder often belongs to root, and that is no fault. */
function pathsThatMustBeOwn(dataDir: string, user: number): string[] {
  const { sqliteFile, incoming, mail } = dataPaths(dataDir);
  const stored = [
    sqliteFile,
    incoming,
    mail,
    ...markersIn(dataDir),
    ...photoFoldersIn(dataDir),
  ].filter(path => existsSync(path));
  return stored.length === 0 && user === ROOT ? [dataDir] : stored;
}

/** Files there are readable by their owner only, so all must have the same owner. Windows has no user ids. */
function requireOwnFiles(dataDir: string): void {
  const user = process.getuid?.();
  if (user === undefined) return;
  for (const path of pathsThatMustBeOwn(dataDir, user)) {
    const { uid } = statSync(path);
    if (uid !== user)
      throw new SetupError(
        `${path} belongs to the user with id ${uid}, and this runs as ${user}. Run the server and every command as the server's user, for example with "sudo -u". If that is this user, give it DATA_DIR with "chown -R".`,
      );
  }
}

/** Refuses a folder of another user, and one that a restore has not finished. It need not exist yet. */
export function requireUsableDataDir(dataDir: string): void {
  if (!existsSync(dataDir)) return;
  const { photos, unfinishedCopy } = dataPaths(dataDir);
  for (const folder of existsSync(photos) ? [dataDir, photos] : [dataDir])
    try {
      accessSync(`${folder}/.`, constants.R_OK | constants.W_OK);
    } catch (cause) {
      throw notWritable(folder, cause);
    }
  requireOwnFiles(dataDir);
  if (existsSync(unfinishedCopy))
    throw new SetupError(
      `A restore into DATA_DIR, ${dataDir}, has not finished. If it is no longer running, empty that folder and restore again.`,
    );
}

export const notWritable = (folder: string, cause: unknown): SetupError =>
  new SetupError(
    `DATA_DIR must be a folder that this user can write to: ${folder} (${(cause as NodeJS.ErrnoException).code}).`,
  );
