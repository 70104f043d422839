import type { UploadedPhoto } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { boundedQueue } from '../common/bounded-queue';
import { timestamp } from '../common/time';
import { Database } from '../database/database';
import { PhotoFiles } from './photo-files';
import {
  renderPicture,
  renderUpload,
  type RenderedPhoto,
} from './photo-rendering';
import { receiveUpload } from './receive-upload';

interface PhotoOwner {
  settingId: string;
  /** Who may attach it to a message. A profile photo has nobody. */
  userId?: string;
}

/** The same photo gets the same path in one setting, and an unrelated one in another. */
function pathOf(settingId: string, jpeg: Buffer): string {
  const hash = createHash('sha256').update(`${settingId}\0`).update(jpeg);
  return `${hash.digest('hex').slice(0, 32)}.jpg`;
}

@Injectable()
export class PhotoStoreService {
  /** One at a time: a second would add some 50 MB at the peak, and a photo takes only tens of milliseconds. */
  private readonly decoding = boundedQueue({ running: 1, waiting: 200 });

  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
  ) {}

  /** For a multipart request, whose file must be a whole JPEG within the size limit. */
  async addUpload(
    request: IncomingMessage,
    owner: PhotoOwner,
  ): Promise<UploadedPhoto> {
    const rendered = await this.files.withTemporaryFile(async file => {
      await receiveUpload(request, file);
      return this.decoding(() => renderUpload(file));
    });
    return this.keep(rendered, owner);
  }

  /** For the operator's picture, a file name or bytes: any format, shrunk to fit. Not for use inside a transaction. */
  async addPicture(
    source: string | Buffer,
    owner: PhotoOwner,
  ): Promise<UploadedPhoto> {
    return this.keep(await this.decoding(() => renderPicture(source)), owner);
  }

  /** The row comes before the files: its fresh time keeps the sweep away, and a crash leaves no file that the sweep cannot find. */
  private async keep(
    rendered: RenderedPhoto,
    { settingId, userId }: PhotoOwner,
  ): Promise<UploadedPhoto> {
    const { width, height } = rendered;
    const path = pathOf(settingId, rendered.full);
    const touchedAt = timestamp();
    await this.database.writeStatement(tx =>
      tx
        .insertInto('photos')
        .values({ path, settingId, width, height, ready: 0, touchedAt })
        .onConflict(known => known.column('path').doUpdateSet({ touchedAt }))
        .execute(),
    );
    await this.files.save(path, rendered);
    await this.database.write(async tx => {
      await tx
        .updateTable('photos')
        .set({ ready: 1 })
        .where('path', '=', path)
        .execute();
      if (userId === undefined) return;
      await tx
        .insertInto('photoUploaders')
        .values({ path, userId })
        .onConflict(known => known.doNothing())
        .execute();
    });
    return { path, width, height };
  }
}
