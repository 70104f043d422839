import { can, SETTING_HEADER } from '@care/contract';
import { Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import type { Request } from 'express';
import { invalidField, ApiError } from '../common/api-error';
import type { AccessTokenClaims } from './access-token.service';
import { bearerTokenOf } from './access-token.strategy';
import { CallerService } from './caller.service';
import { isMember, type FeedReader, type SettingVisitor } from './callers';
import { FeedKeyService } from './feed-key.service';
import { ADMITS_SEND_ONLY, AUDIENCE, type Audience } from './open-to';

/** Stands before every route. It reads the sign-in, the membership and the role from the database each time. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  constructor(
    private readonly reflector: Reflector,
    private readonly callers: CallerService,
    private readonly feedKeys: FeedKeyService,
  ) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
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

    await super.canActivate(context);
    const visitor = await this.visitor(request, context);
    request.user = visitor;
    if (audience === 'signed_in') return true;
    if (!visitor.settingId) throw invalidField(SETTING_HEADER, 'is required');
    if (audience === 'setting_visitor') return true;
    if (!isMember(visitor)) throw new ApiError('not_member');
    if (!can(visitor.role, audience)) throw new ApiError('forbidden');
    return true;
  }

  /** Passport's verdict on the access token. What is returned becomes `request.user`. */
  override handleRequest<Claims>(
    error: unknown,
    claims: Claims | false,
  ): Claims {
    if (error) throw error;
    if (!claims) throw new ApiError('signed_out');
    return claims;
  }

  private async visitor(
    request: Request,
    context: ExecutionContext,
  ): Promise<SettingVisitor> {
    const claims = request.user as AccessTokenClaims;
    const settingId = request.header(SETTING_HEADER) ?? '';
    const visitor = await this.callers.visitorOf(claims, settingId);
    const isAdmitted =
      visitor &&
      (!visitor.sendOnly ||
        this.reflector.get(ADMITS_SEND_ONLY, context.getHandler()));
    if (!isAdmitted) throw new ApiError('signed_out');
    return visitor;
  }

  private async feedReader(request: Request): Promise<FeedReader> {
    const key = bearerTokenOf(request);
    const settingId = key && (await this.feedKeys.settingOf(key));
    if (settingId) return { settingId };
    throw new ApiError('signed_out', { message: 'Unknown feed key' });
  }
}
