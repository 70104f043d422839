import { countCharacters } from './content';
import { LIMITS } from './limits';

export const canonicalEmail = (email: string): string =>
  email.trim().toLowerCase();

export type PasswordProblem = 'too_short' | 'too_long';

export function passwordProblem(password: string): PasswordProblem | null {
  if (countCharacters(password) < LIMITS.passwordCharactersMin)
    return 'too_short';
  const bytes = new TextEncoder().encode(password).length;
  return bytes > LIMITS.passwordBytes ? 'too_long' : null;
}

/** How many sign-ins a phone may ask about in one request. */
export const SIGN_INS_PER_CHECK = 400;

/** Where a reset link points, below the server's public address. The fragment keeps the token out of logs. */
export const RESET_LINK_PREFIX = '/app/#reset=';
