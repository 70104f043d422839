import { Module } from '@nestjs/common';
import { MessageHistoryService } from './message-history.service';
import { MessageReadingService } from './message-reading.service';
import { StaffMessagesController } from './messages.controller';
import { ModerationService } from './moderation.service';
import { RecipientsService } from './recipients.service';
import { SubmissionService } from './submission.service';

@Module({
  controllers: [StaffMessagesController],
  providers: [
    SubmissionService,
    ModerationService,
    MessageReadingService,
    MessageHistoryService,
    RecipientsService,
  ],
  exports: [RecipientsService],
})
export class StaffMessagesModule {}
