import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { RemindersService } from './reminders.service';
import { UrgentMailService } from './urgent-mail.service';

@Module({
  imports: [MailModule],
  providers: [RemindersService, UrgentMailService],
  exports: [UrgentMailService],
})
export class RemindersModule {}
