import { LIMITS } from '@care/contract';
import { randomInt } from 'node:crypto';

/** Without 0, O, 1, I and L, which people mix up. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** With 31⁸ codes a repeat is very rare, and the database would refuse it. */
export const randomFamilyCode = (): string =>
  Array.from({ length: LIMITS.familyCodeCharacters }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
