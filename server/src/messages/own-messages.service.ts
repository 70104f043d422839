import type { StaffMessage } from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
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
