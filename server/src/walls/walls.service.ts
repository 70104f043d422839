import {
  LIMITS,
  type Page,
  type Recipient,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import { invalidField } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { toStaffMessage } from '../messages/message-row';
import { NEWEST, startAt, toPage, type Position } from '../messages/paging';
import { RecipientsService } from '../messages/recipients.service';
import type { WallQueryDto } from './dto/wall-requests.dto';
import { listCommunityWall, listFamilyWall } from './wall-queries';

type WallTemplate<Owner> = (
  db: Queries,
  args: Position & Owner,
) => ReturnType<typeof listCommunityWall>;

@Injectable()
export class WallsService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  community(settingId: string, query: WallQueryDto) {
    return this.page(listCommunityWall, { settingId }, query);
  }

  async family(settingId: string, familyId: string, query: WallQueryDto) {
    const recipient = await this.recipients.of(this.database.read, {
      settingId,
      familyId,
    });
    return this.page(listFamilyWall, { familyId }, query, recipient);
  }

  private async page<Owner extends object>(
    wall: WallTemplate<Owner>,
    owner: Owner,
    { page, before }: WallQueryDto,
    recipient?: Recipient,
  ): Promise<Page<StaffMessage>> {
    if (page && before)
      throw invalidField('page', 'must not be combined with before');
    const args = { ...startAt(before, NEWEST), ...owner };
    const skipped = (Number(page || 1) - 1) * LIMITS.pageSize;
    const rows = await (skipped === 0
      ? this.database.runPrepared(wall, args)
      : wall(this.database.read, args).offset(skipped).execute());
    const { items, next } = toPage(rows, 'publishedAt');
    return { items: items.map(row => toStaffMessage(row, recipient)), next };
  }
}
