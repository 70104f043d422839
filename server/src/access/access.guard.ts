import { can, SETTING_HEADER } from '@care/contract';
import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { invalidField, ApiError } from '../common/api-error';
import { FeedKeyService } from '../family-feed/feed-key.service';
import {
  AccessTokenService,
  bearerTokenOf,
} from '../sign-in/access-token.service';
import { SignInService } from '../sign-in/sign-in.service';
import { isMember, type FeedReader, type SettingVisitor } from './callers';
import { AUDIENCE, type Audience } from './open-to';

/** Stands before every route. It reads the sign-in, the membership and the role from the database each time. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokens: AccessTokenService,
    private readonly signIns: SignInService,
    private readonly feedKeys: FeedKeyService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.get<Audience | undefined>(
      AUDIENCE,
      context.getHandler(),
    );
    if (audience === undefined) throw new ApiError('forbidden');
    if (audience === 'anyone') return true;

    const request = context.switchToHttp().getRequest<Request>();
    if (audience === 'feed_reader') {
      request.user = await this.feedReader(request);
      return true;
    }

    const visitor = await this.visitor(request);
    request.user = visitor;
    if (audience === 'signed_in') return true;
    if (!visitor.settingId) throw invalidField(SETTING_HEADER, 'is required');
    if (audience === 'setting_visitor') return true;
    if (!isMember(visitor)) throw new ApiError('not_member');
    if (!can(visitor.role, audience)) throw new ApiError('forbidden');
    return true;
  }

  private async visitor(request: Request): Promise<SettingVisitor> {
    const signInId = await this.accessTokens.signInIdOf(request);
    const settingId = request.header(SETTING_HEADER) ?? '';
    const visitor = signInId && (await this.signIns.who(signInId, settingId));
    if (!visitor) throw new ApiError('signed_out');
    return visitor;
  }

  private async feedReader(request: Request): Promise<FeedReader> {
    const key = bearerTokenOf(request);
    const settingId = key && (await this.feedKeys.settingOf(key));
    if (settingId) return { settingId };
    throw new ApiError('signed_out', { message: 'Unknown feed key' });
  }
}
