import type { Page, PhotoSize } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { isFeedPaused } from '../database/feed-pause';
import type { MessageRow } from '../database/tables';
import { PhotoSizesService } from '../media/photo-sizes.service';
import { toStaffMessage } from '../messages/message-row';
import { NEWEST, startAt, toPage } from '../messages/paging';
import { communityWall, familyWall } from '../walls/wall-queries';
import { FEED_FIELDS, type FeedPostDto } from './dto/feed.dto';

export interface FamilyPass {
  settingId: string;
  familyCode: string;
}

const PAUSED =
  'The family feed is paused after a restore, and families see nothing. The operator ends the pause with "feed resume"';

function toFeedPost(row: MessageRow): FeedPostDto {
  const message = toStaffMessage(row);
  const shown = FEED_FIELDS.map(field => [field, message[field]]);
  return Object.fromEntries(shown) as FeedPostDto;
}

const newestFirst = (a: MessageRow, b: MessageRow): number =>
  `${a.publishedAt} ${a.id}` < `${b.publishedAt} ${b.id}` ? 1 : -1;

@Injectable()
export class FamilyFeedService {
  constructor(
    private readonly database: Database,
    private readonly photos: PhotoSizesService,
  ) {}

  /** The community wall and the family's own, as one list. */
  async wall(pass: FamilyPass, before?: string): Promise<Page<FeedPostDto>> {
    const { settingId, familyId, until } = await this.scopeOf(pass);
    const wanted = startAt(before, NEWEST);
    const start = wanted.time < until ? wanted : { time: until, id: '' };
    const rows = await this.database.runPrepared(communityWall, {
      ...start,
      settingId,
    });
    if (familyId !== null)
      rows.push(
        ...(await this.database.runPrepared(familyWall, {
          ...start,
          familyId,
        })),
      );
    const { items, next } = toPage(rows.sort(newestFirst), 'publishedAt');
    return { items: items.map(toFeedPost), next };
  }

  async photo(
    pass: FamilyPass,
    path: string,
    size?: PhotoSize,
  ): Promise<Buffer> {
    const { settingId, familyId, until } = await this.scopeOf(pass);
    const shown = await this.database.read
      .selectFrom('messagePhotos')
      .innerJoin('messages', 'messages.id', 'messageId')
      .select('path')
      .where('path', '=', path)
      .where('settingId', '=', settingId)
      .where('status', '=', 'published')
      .where('publishedAt', '<', until)
      .where(eb => eb('kind', '=', 'all').or('familyId', '=', familyId))
      .limit(1)
      .executeTakeFirst();
    if (!shown) throw new ApiError('not_found');
    return this.photos.read(shown.path, size);
  }

  /** Whose posts the code opens, and the time from which it opens none. */
  private async scopeOf({ settingId, familyCode }: FamilyPass) {
    await this.database.requireUsable();
    if (await isFeedPaused(this.database.read))
      throw new ApiError('unavailable', { message: PAUSED });
    const resident = await this.database.read
      .selectFrom('residents')
      .select(['familyId', 'deactivatedAt'])
      .where('settingId', '=', settingId)
      .where('familyCode', '=', familyCode)
      .where('erasedAt', 'is', null)
      .executeTakeFirst();
    if (!resident)
      throw new ApiError('not_found', { message: 'Unknown family code' });
    const until = resident.deactivatedAt ?? NEWEST.time;
    return { settingId, familyId: resident.familyId, until };
  }
}
