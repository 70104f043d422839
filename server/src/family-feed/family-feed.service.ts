import { isBlank, type Page, type PhotoSize } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { isFeedPaused } from '../database/feed-pause';
import type { MessageRow } from '../database/tables';
import { PhotoSizesService } from '../media/photo-sizes.service';
import { toStaffMessage } from '../messages/message-row';
import { NEWEST, startAt, toPage, type Position } from '../messages/paging';
import { communityWall, familyWall } from '../walls/wall-queries';
import { CodeUseService } from './code-use.service';
import { FEED_FIELDS, type FeedPostDto } from './dto/feed.dto';
import {
  newestReadable,
  findScope,
  isFromTheirStay,
  type FamilyPass,
  type FeedScope,
} from './feed-scope';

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
    private readonly codeUse: CodeUseService,
  ) {}

  /** The community wall and the family's own, as one list. */
  async wall(pass: FamilyPass, before?: string): Promise<Page<FeedPostDto>> {
    const scope = await this.scopeOf(pass);
    const start = startAt(before, NEWEST);
    const newest = newestReadable(scope);
    const toAll = await communityWall(this.database.read, {
      ...(start.time <= newest.time ? start : newest),
      settingId: pass.settingId,
    })
      .where(isFromTheirStay(scope))
      .execute();
    const rows = [...toAll, ...(await this.personalPosts(scope, start))];
    const { items, next } = toPage(rows.sort(newestFirst), 'publishedAt');
    return { items: items.map(toFeedPost), next };
  }

  async photo(
    pass: FamilyPass,
    path: string,
    size?: PhotoSize,
  ): Promise<Buffer> {
    const scope = await this.scopeOf(pass);
    const familyId = scope.photoConsent === 'none' ? null : scope.familyId;
    const shown = await this.database.read
      .selectFrom('messagePhotos')
      .innerJoin('messages', 'messages.id', 'messageId')
      .select('path')
      .where('path', '=', path)
      .where('settingId', '=', pass.settingId)
      .where('status', '=', 'published')
      .where(isFromTheirStay(scope))
      .where(eb => eb('kind', '=', 'all').or('familyId', '=', familyId))
      .limit(1)
      .executeTakeFirst();
    if (!shown) throw new ApiError('not_found');
    return this.photos.read(shown.path, size);
  }

  /** While consent is `none` they have no photos, and those without text are left out. */
  private async personalPosts(
    scope: FeedScope,
    start: Position,
  ): Promise<MessageRow[]> {
    const { familyId, photoConsent } = scope;
    if (familyId === null) return [];
    const posts = familyWall(this.database.read, { ...start, familyId }).where(
      isFromTheirStay(scope),
    );
    if (photoConsent !== 'none') return posts.execute();
    // SQL cannot tell which text is blank, so a full page needs the family's whole wall.
    return (await posts.clearLimit().execute())
      .filter(row => !isBlank(row.text))
      .map(row => ({ ...row, media: '[]' }));
  }

  private async scopeOf(pass: FamilyPass): Promise<FeedScope> {
    await this.database.requireUsable();
    if (await isFeedPaused(this.database.read))
      throw new ApiError('unavailable', { message: PAUSED });
    const [scope] = await this.database.runPrepared(findScope, pass);
    if (!scope)
      throw new ApiError('not_found', { message: 'Unknown family code' });
    this.codeUse.note(pass, scope);
    return scope;
  }
}
