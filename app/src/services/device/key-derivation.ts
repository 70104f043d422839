import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';

/** Few, since Hermes takes about 0.2 s for a thousand and draws nothing meanwhile. On a phone, the keychain is the protection. */
export const ROUNDS = { pin: 1000, password: 3000 };

/** PBKDF2 with SHA-256. */
export const deriveKey = async (
  secret: string,
  salt: Uint8Array,
  rounds: number,
): Promise<Uint8Array> => pbkdf2(sha256, secret, salt, { c: rounds });
