import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { RemindersModule } from '../reminders/reminders.module';
import { MessageReadingService } from './message-reading.service';
import { MessageTransactions } from './message-transactions.service';
import { StaffMessagesController } from './messages.controller';
import { ModerationService } from './moderation.service';
import { OwnMessagesService } from './own-messages.service';
import { RecipientsService } from './recipients.service';
import { SubmissionService } from './submission.service';

@Module({
  imports: [MediaModule, RemindersModule],
  controllers: [StaffMessagesController],
  providers: [
    SubmissionService,
    ModerationService,
    MessageReadingService,
    OwnMessagesService,
    MessageTransactions,
    RecipientsService,
  ],
  exports: [RecipientsService],
})
export class StaffMessagesModule {}
