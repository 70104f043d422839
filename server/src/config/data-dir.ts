import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from './setup-error';

export const OWNER_ONLY = { folder: 0o700, file: 0o600 } as const;

/** What lives where in `DATA_DIR`. */
export const dataPaths = (dataDir: string) => ({
  sqliteFile: join(dataDir, 'care-home.sqlite'),
  photos: join(dataDir, 'photos'),
  /** Files still being written. It is inside `photos` to be on the same volume; a backup needs none of it. */
  incoming: join(dataDir, 'photos', 'incoming'),
  mail: join(dataDir, 'mail'),
});

export function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY.folder });
    accessSync(dataDir, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      `DATA_DIR must be a folder that this user can write to: ${dataDir} (${code}).`,
    );
  }
}
