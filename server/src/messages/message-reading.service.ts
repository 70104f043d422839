import {
  can,
  type HistoryEntry,
  type Page,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { MessageRow } from '../database/tables';
import type { MessageListQueryDto } from './dto/message-requests.dto';
import { readableBy } from './message-access';
import { historyOf } from './message-history';
import { MESSAGE_LISTS } from './message-lists';
import { findMessage } from './message-queries';
import { NEWEST, OLDEST, startAt, toPage } from './paging';
import { RecipientsService } from './recipients.service';

@Injectable()
export class MessageReadingService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  async list(
    member: SettingMember,
    { view, after, before }: MessageListQueryDto,
  ): Promise<Page<StaffMessage>> {
    const { ability, column, direction, template } = MESSAGE_LISTS[view];
    if (!can(member.role, ability)) throw new ApiError('forbidden');
    const start =
      direction === 'asc' ? startAt(after, OLDEST) : startAt(before, NEWEST);
    const args = { ...member, ...start };
    const rows = await this.database.runPrepared(template, args);
    const { items, next } = toPage(rows, column);
    return { items: await this.recipients.present(items), next };
  }

  async one(member: SettingMember, id: string): Promise<StaffMessage> {
    return this.recipients.presentOne(await this.readable(member, id));
  }

  async history(admin: SettingMember, id: string): Promise<HistoryEntry[]> {
    await this.readable(admin, id);
    return (await historyOf(this.database.read, id)) ?? [];
  }

  private async readable(
    member: SettingMember,
    id: string,
  ): Promise<MessageRow> {
    const [row] = await this.database.runPrepared(findMessage, { id });
    return readableBy(member, row);
  }
}
