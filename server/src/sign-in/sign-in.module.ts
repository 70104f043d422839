import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { MailModule } from '../mail/mail.module';
import { StaffModule } from '../staff/staff.module';
import { PasswordResetService } from './password-reset.service';
import { SignInController } from './sign-in.controller';
import { SignInService } from './sign-in.service';

@Module({
  imports: [AccessModule, MailModule, StaffModule],
  controllers: [SignInController],
  providers: [SignInService, PasswordResetService],
})
export class SignInModule {}
