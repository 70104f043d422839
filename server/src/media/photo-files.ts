import { PHOTO_SIZES, type PhotoSize } from '@care/contract';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, rmSync, statSync } from 'node:fs';
import {
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '../common/api-error';
import {
  dataPaths,
  makeFolder,
  OWNER_ONLY,
  syncFolder,
} from '../config/data-dir';
import { freeBytesAt, RESERVED_BYTES } from '../config/free-space';

/** The sizes that can be made again from the full photo. */
export type SmallerSize = Exclude<PhotoSize, 'full'>;

const JPEG_END = Buffer.from([0xff, 0xd9]);

/** The same photo gets the same path in one setting, and an unrelated one in another. */
export function pathOf(settingId: string, full: Buffer): string {
  const hash = createHash('sha256').update(`${settingId}\0`).update(full);
  return `${hash.digest('hex').slice(0, 32)}.jpg`;
}

/** The photo folder. A file under its final name is always whole. */
export class PhotoFiles {
  private readonly folders;

  constructor(readonly dataDir: string) {
    this.folders = dataPaths(dataDir);
  }

  /** `path` comes from the database, never straight from a request. */
  locate(path: string, size: PhotoSize): string {
    return this.folders.photo(path, size);
  }

  read(path: string, size: PhotoSize = 'full'): Promise<Buffer> {
    return readFile(this.locate(path, size));
  }

  /** Null if the file is absent, empty or cut short. */
  async readIfWhole(path: string, size: PhotoSize): Promise<Buffer | null> {
    try {
      const bytes = await this.read(path, size);
      return bytes.subarray(-JPEG_END.length).equals(JPEG_END) ? bytes : null;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  /** Whether the full photo is there and not empty. Synchronous, so that a transaction around it stays short. */
  has(path: string): boolean {
    const found = statSync(this.locate(path, 'full'), {
      throwIfNoEntry: false,
    });
    return found !== undefined && found.size > 0;
  }

  async hasRoom(): Promise<boolean> {
    await makeFolder(this.folders.incoming);
    return (await freeBytesAt(this.folders.incoming)) >= RESERVED_BYTES;
  }

  async requireRoom(): Promise<void> {
    if (!(await this.hasRoom())) throw new ApiError('storage_full');
  }

  /** Gives `work` a temporary file name, and removes that file afterwards. */
  async withTemporaryFile<Result>(
    work: (file: string) => Promise<Result>,
  ): Promise<Result> {
    await makeFolder(this.folders.incoming);
    const file = this.temporaryName();
    try {
      return await work(file);
    } finally {
      await rm(file, { force: true });
    }
  }

  /** The sizes are on disk when it resolves. If one cannot be written, none appears. */
  async save(
    path: string,
    sizes: Partial<Record<PhotoSize, Buffer>>,
  ): Promise<void> {
    const folder = dirname(this.locate(path, 'full'));
    const files = Object.entries(sizes).map(([size, bytes]) => ({
      bytes,
      temporary: this.temporaryName(),
      final: this.locate(path, size as PhotoSize),
    }));
    await makeFolder(this.folders.incoming);
    try {
      for (const { temporary, bytes } of files)
        await writeFile(temporary, bytes, {
          mode: OWNER_ONLY.file,
          flush: true,
        });
      await makeFolder(folder);
      for (const { temporary, final } of files) await rename(temporary, final);
    } catch (error) {
      for (const { temporary } of files) await rm(temporary, { force: true });
      throw error;
    }
    await Promise.all([folder, this.folders.photos].map(syncFolder));
  }

  /**
   * Synchronous, so that a transaction around it stays short.
   * The full photo goes first. A request that saves a smaller size meanwhile checks for it, and removes that size again.
   */
  remove(path: string): void {
    this.removeSize(path, 'full');
    for (const size of PHOTO_SIZES) this.removeSize(path, size);
  }

  removeSize(path: string, size: PhotoSize): void {
    rmSync(this.locate(path, size), { force: true });
  }

  /** Removes temporary files that a crash left. Younger ones may be another server's uploads. */
  async removeLeftovers(olderThanMs: number): Promise<void> {
    if (!existsSync(this.folders.incoming)) return;
    for (const name of await readdir(this.folders.incoming)) {
      const file = join(this.folders.incoming, name);
      const found = await stat(file).catch(() => null);
      if (found && found.mtimeMs < Date.now() - olderThanMs)
        await rm(file, { force: true });
    }
  }

  private temporaryName(): string {
    return join(this.folders.incoming, randomUUID());
  }
}
