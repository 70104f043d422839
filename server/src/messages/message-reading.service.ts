import {
  can,
  isBlank,
  type HistoryEntry,
  type NoteRecipients,
  type Page,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { MessageRow } from '../database/tables';
import { recipientsOfNote } from './copies';
import type { MessageListQueryDto } from './dto/message-requests.dto';
import { readableBy } from './message-access';
import { historyOf } from './message-history';
import { MESSAGE_LISTS } from './message-lists';
import { findMessage } from './message-queries';
import { matchesQuery } from './message-search';
import { NEWEST, startAt, toPage } from './paging';
import { RecipientsService } from './recipients.service';
import { reviewQueuePage } from './review-queue';

@Injectable()
export class MessageReadingService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  async list(
    member: SettingMember,
    query: MessageListQueryDto,
  ): Promise<Page<StaffMessage>> {
    const isOwn = query.view === 'mine' || query.view === 'unseen';
    if (!isOwn && !can(member.role, 'moderate'))
      throw new ApiError('forbidden');
    const { items, next } = await this.page(member, query);
    return { items: await this.recipients.present(items), next };
  }

  async one(member: SettingMember, id: string): Promise<StaffMessage> {
    return this.recipients.presentOne(await this.readable(member, id));
  }

  async history(admin: SettingMember, id: string): Promise<HistoryEntry[]> {
    await this.readable(admin, id);
    return (await historyOf(this.database.read, id)) ?? [];
  }

  copies({ settingId }: SettingMember, id: string): Promise<NoteRecipients> {
    return recipientsOfNote(this.database.read, settingId, id);
  }

  private async page(
    { settingId, userId }: SettingMember,
    { view, after, before, q = '' }: MessageListQueryDto,
  ): Promise<Page<MessageRow>> {
    const { database } = this;
    if (view === 'review') return reviewQueuePage(database, settingId, after);
    const { column, template } = MESSAGE_LISTS[view];
    const args = { settingId, userId, ...startAt(before, NEWEST) };
    if (view !== 'handled' || isBlank(q))
      return toPage(await database.runPrepared(template, args), column);
    const matches = await matchesQuery(database.read, settingId, q);
    const found = await template(database.read, args).where(matches).execute();
    return toPage(found, column);
  }

  private async readable(
    member: SettingMember,
    id: string,
  ): Promise<MessageRow> {
    const [row] = await this.database.runPrepared(findMessage, { id });
    return readableBy(member, row);
  }
}
