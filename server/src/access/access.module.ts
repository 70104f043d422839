import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { FamilyFeedModule } from '../family-feed/family-feed.module';
import { SignInModule } from '../sign-in/sign-in.module';
import { AccessGuard } from './access.guard';

@Module({
  imports: [SignInModule, FamilyFeedModule],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class AccessModule {}
