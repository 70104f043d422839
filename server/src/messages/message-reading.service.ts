import { can, type Page, type StaffMessage } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { Database, type QueryTemplate } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { findMessage, selectMessages } from './message-queries';
import {
  NEWEST,
  OLDEST,
  pageFrom,
  startAt,
  toPage,
  type Position,
} from './paging';
import { RecipientsService } from './recipients.service';

type ListArgs = Position & Pick<SettingMember, 'settingId' | 'userId'>;

const listReviewQueue = (db: Queries, args: ListArgs) =>
  pageFrom(selectMessages(db), 'submittedAt', 'asc', args)
    .where('settingId', '=', args.settingId)
    .where('status', '=', sql.lit('pending_review'));

const listOwnMessages = (db: Queries, args: ListArgs) =>
  pageFrom(selectMessages(db), 'submittedAt', 'desc', args)
    .where('settingId', '=', args.settingId)
    .where('authorId', '=', args.userId);

const mayRead = (member: SettingMember, row: MessageRow): boolean =>
  row.settingId === member.settingId &&
  (row.status === 'published' ||
    row.authorId === member.userId ||
    can(member.role, 'moderate'));

@Injectable()
export class MessageReadingService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  reviewQueue(member: SettingMember, after?: string) {
    if (!can(member.role, 'moderate')) throw new ApiError('forbidden');
    return this.list(listReviewQueue, { ...member, ...startAt(after, OLDEST) });
  }

  ownMessages(member: SettingMember, before?: string) {
    const start = startAt(before, NEWEST);
    return this.list(listOwnMessages, { ...member, ...start });
  }

  async one(member: SettingMember, id: string): Promise<StaffMessage> {
    return this.recipients.presentOne(await this.readable(member, id));
  }

  /** Does nothing to a message that is not rejected, so a later rejection still shows as new. */
  async markRejectionSeen(member: SettingMember, id: string): Promise<void> {
    const row = await this.readable(member, id);
    if (row.authorId !== member.userId)
      throw new ApiError('forbidden', {
        message: 'Only its author can mark a rejection as seen',
      });
    if (row.status !== 'rejected') return;
    await this.database.writeStatement(tx =>
      tx
        .updateTable('messages')
        .set({ rejectionSeen: 1 })
        .where('id', '=', row.id)
        .execute(),
    );
  }

  private async readable(
    member: SettingMember,
    id: string,
  ): Promise<MessageRow> {
    const [row] = await this.database.runPrepared(findMessage, {
      id: id.toLowerCase(),
    });
    if (row && mayRead(member, row)) return row;
    throw new ApiError('not_found');
  }

  private async list(
    template: QueryTemplate<ListArgs, MessageRow>,
    args: ListArgs,
  ): Promise<Page<StaffMessage>> {
    const rows = await this.database.runPrepared(template, args);
    const { items, next } = toPage(rows, 'submittedAt');
    return { items: await this.recipients.present(items), next };
  }
}
