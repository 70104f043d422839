import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

export const TOKEN_ALGORITHM = 'HS256';

/** An access token only names a sign-in. What that sign-in may do is in the database. */
export interface AccessTokenClaims {
  sid: string;
}

@Injectable()
export class AccessTokenService {
  constructor(private readonly jwt: JwtService) {}

  issue(signInId: string): string {
    return this.jwt.sign<AccessTokenClaims>(
      { sid: signInId },
      { algorithm: TOKEN_ALGORITHM, expiresIn: '15m' },
    );
  }
}
