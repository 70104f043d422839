import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL or a header. */
export const newSecretToken = (): string =>
  randomBytes(32).toString('base64url');

/** What the database keeps in a token's place. A random token needs no salt or slow hash. */
export const digestOf = (token: string): string =>
  createHash('sha256').update(token).digest('hex');
