import type { TypedSecret } from './encryption';

/** With no tries left, that PIN or password no longer unlocks this phone by itself. */
export class WrongSecretError extends Error {
  constructor(
    readonly kind: TypedSecret['kind'],
    readonly triesLeft: number,
  ) {
    super(`Wrong ${kind}`);
  }
}

/** Only the server can let this person in, and it was not reached. */
export class NeedsServerError extends Error {
  constructor() {
    super('Unlocking needs the server');
  }
}
