import { can, type PhotoSize } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { PhotoSizesService } from './photo-sizes.service';
import {
  isProfilePhoto,
  messagesShowingIt,
  wasEditedOut,
  wasUploadedBy,
} from './photo-uses';

interface Wanted {
  path: string;
  settingId: string;
  userId: string;
}

const findInSetting = (db: Queries, { path, settingId }: Wanted) =>
  db
    .selectFrom('photos')
    .select('path')
    .where('path', '=', path)
    .where('settingId', '=', settingId)
    .where('ready', '=', sql.lit(1));

const findIfShown = (db: Queries, wanted: Wanted) =>
  findInSetting(db, wanted).where(eb =>
    eb.or([
      eb.exists(messagesShowingIt(eb).where('status', '=', 'published')),
      eb.exists(
        messagesShowingIt(eb)
          .where('authorId', '=', wanted.userId)
          // An earlier version of a message must not give back what an edit took out.
          .where(message =>
            message('status', '=', 'pending_review').or(
              eb.not(wasEditedOut(eb)),
            ),
          ),
      ),
      wasUploadedBy(eb, wanted.userId),
      isProfilePhoto(eb),
    ]),
  );

@Injectable()
export class PhotoReadingService {
  constructor(
    private readonly database: Database,
    private readonly sizes: PhotoSizesService,
  ) {}

  async read(
    { settingId, userId, role }: SettingMember,
    path: string,
    size?: PhotoSize,
  ): Promise<Buffer> {
    const [photo] = await this.database.runPrepared(
      can(role, 'moderate') ? findInSetting : findIfShown,
      { path, settingId, userId },
    );
    if (!photo) throw new ApiError('not_found');
    return this.sizes.read(photo.path, size);
  }
}
