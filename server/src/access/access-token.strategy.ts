import { Inject, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { PassportStrategy } from '@nestjs/passport';
import type { Express, Request } from 'express';
import type { KeyObject } from 'node:crypto';
import { ExtractJwt, Strategy } from 'passport-jwt';
import {
  TOKEN_ALGORITHM,
  type AccessTokenClaims,
} from './access-token.service';
import { SIGNING_KEY } from './signing-key';

export const bearerTokenOf = ExtractJwt.fromAuthHeaderAsBearerToken();

/**
 * Passport keeps one strategy of a name for the whole process, which may run several servers.
 * So the key comes from the server that took the request.
 */
@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(@Inject(SIGNING_KEY) key: KeyObject, http: HttpAdapterHost) {
    super({
      jwtFromRequest: bearerTokenOf,
      algorithms: [TOKEN_ALGORITHM],
      secretOrKeyProvider: (request: Request, _token, done) =>
        done(null, request.app.locals.signingKey),
    });
    http.httpAdapter.getInstance<Express>().locals.signingKey = key;
  }

  validate(claims: AccessTokenClaims): AccessTokenClaims {
    return claims;
  }
}
