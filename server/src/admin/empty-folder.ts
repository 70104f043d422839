import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { OWNER_ONLY } from '../config/data-dir';
import { SetupError } from '../config/setup-error';

/** A new volume's `lost+found` does not count. */
const entriesOf = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter(name => name !== 'lost+found');

/** Runs `fill` on a new or empty folder, and takes back what it wrote if it fails. */
export async function fillEmptyFolder<Result>(
  folder: string,
  fill: () => Promise<Result>,
): Promise<Result> {
  const created = await mkdir(folder, {
    recursive: true,
    mode: OWNER_ONLY.folder,
  });
  if ((await entriesOf(folder)).length > 0)
    throw new SetupError(
      `${folder} holds data already. Choose a new or empty folder.`,
    );
  try {
    return await fill();
  } catch (error) {
    // Another command began to fill the folder first, so the files are not ours to remove.
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') throw error;
    const ours = created
      ? [folder]
      : (await entriesOf(folder)).map(name => join(folder, name));
    for (const path of ours) await rm(path, { recursive: true, force: true });
    throw error;
  }
}
