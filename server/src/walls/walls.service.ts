import { LIMITS, type Page, type StaffMessage } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { invalidField } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { toStaffMessage } from '../messages/message-row';
import {
  NEWEST,
  startAt,
  toPage,
  type Messages,
  type Position,
} from '../messages/paging';
import { RecipientsService } from '../messages/recipients.service';
import type { WallQueryDto } from './dto/wall-requests.dto';
import { communityWall, familyWall } from './wall-queries';

@Injectable()
export class WallsService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  async community(
    settingId: string,
    query: WallQueryDto,
  ): Promise<Page<StaffMessage>> {
    const { items, next } = await this.page(
      communityWall,
      { settingId },
      query,
    );
    return { items: items.map(row => toStaffMessage(row)), next };
  }

  async family(
    settingId: string,
    familyId: string,
    query: WallQueryDto,
  ): Promise<Page<StaffMessage>> {
    const address = { settingId, familyId };
    const recipient = await this.recipients.of(this.database.read, address);
    const { items, next } = await this.page(familyWall, { familyId }, query);
    return { items: items.map(row => toStaffMessage(row, recipient)), next };
  }

  private async page<Owner extends object>(
    wall: (db: Queries, args: Position & Owner) => Messages<MessageRow>,
    owner: Owner,
    { page, before }: WallQueryDto,
  ): Promise<Page<MessageRow>> {
    if (page && before)
      throw invalidField('page', 'must not be combined with before');
    const { time, id } = startAt(before, NEWEST);
    const args = { time, id, ...owner };
    const skipped = (Number(page || 1) - 1) * LIMITS.pageSize;
    const rows = await (skipped === 0
      ? this.database.runPrepared(wall, args)
      : wall(this.database.read, args).offset(skipped).execute());
    return toPage(rows, 'publishedAt');
  }
}
