import { Module } from '@nestjs/common';
import { Database } from '../database/database';
import { StaffModule } from '../staff/staff.module';
import { AccessTokenService } from './access-token.service';
import { Mailer } from './mailer';
import { PasswordResetService } from './password-reset.service';
import { SignInController } from './sign-in.controller';
import { SignInService } from './sign-in.service';
import { loadSigningKey } from './signing-key';

@Module({
  imports: [StaffModule],
  controllers: [SignInController],
  providers: [
    SignInService,
    PasswordResetService,
    Mailer,
    {
      provide: AccessTokenService,
      inject: [Database],
      useFactory: async (database: Database) =>
        new AccessTokenService(await loadSigningKey(database)),
    },
  ],
  exports: [SignInService, AccessTokenService],
})
export class SignInModule {}
