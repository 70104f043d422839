import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtService } from '@nestjs/jwt';
import type { KeyObject } from 'node:crypto';
import { Database } from '../database/database';
import { AccessTokenService } from './access-token.service';
import { AccessTokenStrategy } from './access-token.strategy';
import { AccessGuard } from './access.guard';
import { CallerService } from './caller.service';
import { FeedKeyService } from './feed-key.service';
import { loadSigningKey, SIGNING_KEY } from './signing-key';

/** Who is calling, and whether they may. It imports no feature; the features import it. */
@Module({
  providers: [
    { provide: SIGNING_KEY, inject: [Database], useFactory: loadSigningKey },
    {
      provide: JwtService,
      inject: [SIGNING_KEY],
      useFactory: (secret: KeyObject) => new JwtService({ secret }),
    },
    AccessTokenService,
    AccessTokenStrategy,
    CallerService,
    FeedKeyService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessTokenService],
})
export class AccessModule {}
