import { JwtService } from '@nestjs/jwt';
import type { Request } from 'express';
import type { KeyObject } from 'node:crypto';
import passport from 'passport';
import { ExtractJwt, Strategy } from 'passport-jwt';

const ALGORITHM = 'HS256';

export const bearerTokenOf = ExtractJwt.fromAuthHeaderAsBearerToken();

/** An access token only names a sign-in. What that sign-in may do is in the database. */
export class AccessTokenService {
  private readonly signer: JwtService;
  /** Handed to Passport directly: its registry is global, and one process may run several servers. */
  private readonly strategy: Strategy;

  constructor(key: KeyObject) {
    this.signer = new JwtService({
      secret: key,
      signOptions: { algorithm: ALGORITHM, expiresIn: '15m' },
    });
    this.strategy = new Strategy(
      {
        jwtFromRequest: bearerTokenOf,
        // Passed on to jsonwebtoken, which takes a KeyObject although these types do not say so.
        secretOrKey: key as unknown as Buffer,
        algorithms: [ALGORITHM],
      },
      (claims: { sid: string }, done) => done(null, claims.sid),
    );
  }

  issue(signInId: string): string {
    return this.signer.sign({ sid: signInId });
  }

  /** Null for a token that is missing, forged or expired. */
  signInIdOf(request: Request): Promise<string | null> {
    return new Promise((resolve, reject) => {
      const authenticate = passport.authenticate(
        this.strategy,
        (error: unknown, signInId: string | false) =>
          error ? reject(error) : resolve(signInId || null),
      );
      authenticate(request, request.res, reject);
    });
  }
}
