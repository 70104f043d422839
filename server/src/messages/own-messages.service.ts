import type { StaffMessage, UrgentReply } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import { UrgentMailService } from '../reminders/urgent-mail.service';
import { refuseUnlessAuthor } from './message-access';
import { changeStatus } from './message-changes';
import { IS_TURNED_DOWN_UNSEEN } from './message-queries';
import { MessageTransactions } from './message-transactions.service';
import { RecipientsService } from './recipients.service';

/** What authors do to their stored messages. */
@Injectable()
export class OwnMessagesService {
  constructor(
    private readonly transactions: MessageTransactions,
    private readonly recipients: RecipientsService,
    private readonly urgentMail: UrgentMailService,
  ) {}

  async withdraw(caller: SettingMember, id: string): Promise<StaffMessage> {
    const after = await this.transactions.withMessage(
      caller,
      'take_part',
      id,
      (tx, member, row) => {
        refuseUnlessAuthor(member, row);
        return changeStatus(tx, row, member, 'withdraw');
      },
    );
    return this.recipients.presentOne(after);
  }

  /** It raises no version, so an administrator who is reading the message can still approve it. A repeat changes nothing. */
  async markUrgent(caller: SettingMember, id: string): Promise<UrgentReply> {
    const { after, mail } = await this.transactions.withMessage(
      caller,
      'take_part',
      id,
      async (tx, member, row) => {
        refuseUnlessAuthor(member, row);
        if (row.status !== 'pending_review')
          throw new ApiError('already_handled');
        const urgentAt = row.urgentAt ?? timestamp();
        if (row.urgentAt === null) {
          await tx
            .updateTable('messages')
            .set({ urgentAt })
            .where('id', '=', id)
            .execute();
          await this.urgentMail.request(tx, row.settingId);
        }
        const mail = await this.urgentMail.describe(tx, row.settingId);
        return { after: { ...row, urgentAt }, mail };
      },
    );
    this.urgentMail.sendQueued();
    return { ...(await this.recipients.presentOne(after)), ...mail };
  }

  /** Does nothing to a message that is waiting or live, so a later rejection or removal still shows as new. */
  markSeen(caller: SettingMember, id: string): Promise<void> {
    return this.transactions.withMessage(
      caller,
      'take_part',
      id,
      async (tx, member, row) => {
        refuseUnlessAuthor(member, row);
        await tx
          .updateTable('messages')
          .set({ rejectionSeen: 1 })
          .where('id', '=', id)
          .where(IS_TURNED_DOWN_UNSEEN)
          .execute();
      },
    );
  }
}
