import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

export const TOKEN_ALGORITHM = 'HS256';

/** An access token names a sign-in. Its user's memberships and roles are read from the database. */
export interface AccessTokenClaims {
  sid: string;
  /** This token can only upload and submit, whatever its sign-in may do. */
  sendOnly?: true;
}

@Injectable()
export class AccessTokenService {
  constructor(private readonly jwt: JwtService) {}

  issue(claims: AccessTokenClaims): string {
    return this.jwt.sign(claims, {
      algorithm: TOKEN_ALGORITHM,
      expiresIn: '15m',
    });
  }
}
