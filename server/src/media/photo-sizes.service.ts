import type { PhotoSize } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { boundedQueue } from '../common/bounded-queue';
import { ServerLog } from '../logging/server-log';
import { PhotoFiles, type SmallerSize } from './photo-files';
import { decoding, renderSmaller } from './photo-rendering';

/** Gives a photo in any size. A smaller size that is not on disk is made from the full photo, and kept. */
@Injectable()
export class PhotoSizesService {
  /** These join the decoding queue one by one, so an upload waits behind one of them at most. */
  private readonly making = boundedQueue({ running: 1, waiting: 500 });

  constructor(
    private readonly files: PhotoFiles,
    private readonly log: ServerLog,
  ) {}

  /** The caller has checked that its reader may see the photo. */
  async read(path: string, size: PhotoSize = 'full'): Promise<Buffer> {
    const stored = await this.files.readIfWhole(path, size);
    if (stored) return stored;
    if (size === 'full') throw this.lost(path);
    return this.making(() => this.make(path, size));
  }

  private async make(path: string, size: SmallerSize): Promise<Buffer> {
    const madeMeanwhile = await this.files.readIfWhole(path, size);
    if (madeMeanwhile) return madeMeanwhile;
    const full = this.files.locate(path, 'full');
    const smaller = await decoding(() =>
      renderSmaller(full, size).catch((error: unknown) => {
        throw this.lost(path, error);
      }),
    );
    await this.keep(path, size, smaller).catch((error: unknown) =>
      this.log.warn({ error }, 'A smaller size of a photo was not saved'),
    );
    return smaller;
  }

  private async keep(path: string, size: SmallerSize, bytes: Buffer) {
    if (!(await this.files.hasRoom())) return;
    await this.files.save(path, { [size]: bytes });
    // The photo may have been erased while this size was made.
    if (!this.files.has(path)) this.files.removeSize(path, size);
  }

  private lost(path: string, error?: unknown): ApiError {
    this.log.error({ path, error }, "A photo's file is missing or damaged");
    return new ApiError('not_found');
  }
}
