import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { dataPaths, OWNER_ONLY } from '../config/data-dir';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const makeFolder = (folder: string) =>
  mkdir(folder, { recursive: true, mode: OWNER_ONLY.folder });

/** A new or renamed file survives a power cut only once its folder is synced. Windows has no such call. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The photo folder. A file under its final name is always whole. */
export class PhotoFiles {
  private readonly folders;

  constructor(dataDir: string) {
    this.folders = dataPaths(dataDir);
  }

  /** `path` comes from the database, never straight from a request. */
  locate(path: string, size: PhotoSize): string {
    const name = size === 'full' ? path : `thumb-${path}`;
    return join(this.folders.photos, path.slice(0, 2), name);
  }

  read(path: string, size: PhotoSize = 'full'): Promise<Buffer> {
    return readFile(this.locate(path, size));
  }

  /** Lends out a temporary name, and removes whatever is left under it. */
  async withTemporaryFile<Result>(
    work: (file: string) => Promise<Result>,
  ): Promise<Result> {
    await makeFolder(this.folders.incoming);
    const file = join(this.folders.incoming, randomUUID());
    try {
      return await work(file);
    } finally {
      await rm(file, { force: true });
    }
  }

  /** Both sizes are on disk when it resolves. If either cannot be written, neither appears. */
  async save(path: string, sizes: Record<PhotoSize, Buffer>): Promise<void> {
    const folder = dirname(this.locate(path, 'full'));
    const synced = { mode: OWNER_ONLY.file, flush: true };
    await this.withTemporaryFile(full =>
      this.withTemporaryFile(async thumb => {
        await writeFile(full, sizes.full, synced);
        await writeFile(thumb, sizes.thumb, synced);
        await makeFolder(folder);
        await rename(thumb, this.locate(path, 'thumb'));
        await rename(full, this.locate(path, 'full'));
      }),
    );
    await Promise.all([folder, this.folders.photos].map(syncFolder));
  }

  /** Synchronous, so that a transaction around it stays short. */
  remove(path: string): void {
    for (const size of PHOTO_SIZES)
      rmSync(this.locate(path, size), { force: true });
  }

  /** Removes temporary files that a crash left. Younger ones may be another server's uploads. */
  async removeLeftovers(olderThanMs: number): Promise<void> {
    await makeFolder(this.folders.incoming);
    for (const name of await readdir(this.folders.incoming)) {
      const file = join(this.folders.incoming, name);
      const found = await stat(file).catch(() => null);
      if (found && found.mtimeMs < Date.now() - olderThanMs)
        await rm(file, { force: true });
    }
  }
}
