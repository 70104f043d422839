import { LIMITS } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { invalidField } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { JSON_SQL } from '../database/json-sql';
import type { MessageRow } from '../database/tables';
import { staffMessageJson } from '../messages/message-row';
import {
  NEWEST,
  startAt,
  toPage,
  type Messages,
  type Position,
} from '../messages/paging';
import { RecipientsService } from '../messages/recipients.service';
import type { WallQueryDto } from './dto/wall-requests.dto';
import {
  onCommunityWall,
  onFamilyWall,
  type CommunityWallArgs,
  type FamilyWallArgs,
} from './wall-queries';

type Post = Pick<MessageRow, 'id' | 'publishedAt'> & { json: string };

/**
 * Gives each page as JSON text. Walls are the busiest route, and the database writes a post's JSON in a fraction of the time
 * that it takes to make an object of each row and JSON of each object.
 */
@Injectable()
export class WallsService {
  private readonly listCommunity = (db: Queries, args: CommunityWallArgs) =>
    onCommunityWall(this.posts(db), args);

  private readonly listFamily = (
    db: Queries,
    args: FamilyWallArgs & { recipient: string },
  ) => onFamilyWall(this.posts(db, args.recipient), args);

  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  community(settingId: string, query: WallQueryDto) {
    return this.page(this.listCommunity, { settingId }, query);
  }

  async family(settingId: string, familyId: string, query: WallQueryDto) {
    const recipient = JSON.stringify(
      await this.recipients.of(this.database.read, { settingId, familyId }),
    );
    return this.page(this.listFamily, { familyId, recipient }, query);
  }

  private posts(db: Queries, recipient?: string): Messages<Post> {
    const json = JSON_SQL[this.database.engineName];
    return db
      .selectFrom('messages')
      .select([
        'id',
        'publishedAt',
        staffMessageJson(json, recipient).as('json'),
      ]);
  }

  private async page<Owner extends object>(
    wall: (db: Queries, args: Position & Owner) => Messages<Post>,
    owner: Owner,
    { page, before }: WallQueryDto,
  ): Promise<string> {
    if (page && before)
      throw invalidField('page', 'must not be combined with before');
    const { time, id } = startAt(before, NEWEST);
    const args = { time, id, ...owner };
    const skipped = (Number(page || 1) - 1) * LIMITS.pageSize;
    const rows = await (skipped === 0
      ? this.database.runPrepared(wall, args)
      : wall(this.database.read, args).offset(skipped).execute());
    const { items, next } = toPage(rows, 'publishedAt');
    const posts = items.map(post => post.json).join();
    return `{"items":[${posts}],"next":${JSON.stringify(next)}}`;
  }
}
