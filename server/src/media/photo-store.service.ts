import type { UploadedPhoto } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { timestamp } from '../common/time';
import { Database } from '../database/database';
import { pathOf, PhotoFiles } from './photo-files';
import {
  decoding,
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

@Injectable()
export class PhotoStoreService {
  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
  ) {}

  /** For a multipart request, whose file must be a whole JPEG within the size limit. */
  async addUpload(
    request: IncomingMessage,
    owner: PhotoOwner,
  ): Promise<UploadedPhoto> {
    await this.database.requireUsable();
    await this.files.requireRoom();
    const rendered = await this.files.withTemporaryFile(async file => {
      await receiveUpload(request, file, () => this.files.requireRoom());
      return decoding(() => renderUpload(file));
    });
    return this.keep(rendered, owner);
  }

  /** For the operator's picture, a file name or bytes: any format, shrunk to fit. Not for use inside a transaction. */
  async addPicture(
    source: string | Buffer,
    owner: PhotoOwner,
  ): Promise<UploadedPhoto> {
    return this.keep(await decoding(() => renderPicture(source)), owner);
  }

  /** The row is written before the files. The sweep then leaves the upload alone for now, and can find its files after a crash. */
  private async keep(
    rendered: RenderedPhoto,
    { settingId, userId }: PhotoOwner,
  ): Promise<UploadedPhoto> {
    await this.files.requireRoom();
    const { full, thumb, width, height } = rendered;
    const path = pathOf(settingId, full);
    const touchedAt = timestamp();
    await this.database.write(tx =>
      tx
        .insertInto('photos')
        .values({ path, settingId, width, height, ready: 0, touchedAt })
        .onConflict(known => known.column('path').doUpdateSet({ touchedAt }))
        .execute(),
    );
    await this.files.save(path, { thumb, full });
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
