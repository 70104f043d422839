import { SETTING_HEADER, type Ability } from '@care/contract';
import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

/**
 * Who may call a route, and so what `@Caller()` gives it:
 * - `anyone`: nothing
 * - `feed_reader`: a `FeedReader`
 * - `signed_in`: a `SignedInStaff`
 * - `setting_visitor`: a `SettingVisitor`; the route itself must refuse non-members
 * - an ability: a `SettingMember` whose role has it
 */
export type Audience =
  'anyone' | 'feed_reader' | 'signed_in' | 'setting_visitor' | Ability;

export const AUDIENCE = Symbol('audience');

export const SECURITY_SCHEMES = {
  accessToken: 'accessToken',
  setting: SETTING_HEADER,
  feedKey: 'feedKey',
};

function documented(audience: Audience): MethodDecorator[] {
  const { accessToken, setting, feedKey } = SECURITY_SCHEMES;
  if (audience === 'anyone') return [];
  if (audience === 'feed_reader') return [ApiBearerAuth(feedKey)];
  if (audience === 'signed_in') return [ApiBearerAuth(accessToken)];
  return [ApiSecurity({ [accessToken]: [], [setting]: [] })];
}

/** A route without this is closed to everyone. */
export const OpenTo = (audience: Audience): MethodDecorator =>
  applyDecorators(SetMetadata(AUDIENCE, audience), ...documented(audience));

export const ADMITS_SEND_ONLY = Symbol('admits send-only');

/** Beside `@OpenTo`: the route also takes the send-only token of a locked phone. */
export const AlsoFromLockedPhone = (): MethodDecorator =>
  SetMetadata(ADMITS_SEND_ONLY, true);

export const Caller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<Request>().user,
);
