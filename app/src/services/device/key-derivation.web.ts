import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';

/** Browsers offer it on https and localhost only. */
const webCrypto: SubtleCrypto | undefined = crypto.subtle;

/** No number of rounds would protect six digits, so the PIN's are chosen for a quick unlock. */
export const ROUNDS = webCrypto
  ? { pin: 50_000, password: 600_000 }
  : { pin: 5000, password: 50_000 };

/** PBKDF2 with SHA-256. */
export async function deriveKey(
  secret: string,
  salt: Uint8Array,
  rounds: number,
): Promise<Uint8Array> {
  if (!webCrypto) return pbkdf2Async(sha256, secret, salt, { c: rounds });
  const bytes = new TextEncoder().encode(secret);
  const base = await webCrypto.importKey('raw', bytes, 'PBKDF2', false, [
    'deriveBits',
  ]);
  const method = {
    name: 'PBKDF2',
    hash: 'SHA-256',
    salt: new Uint8Array(salt),
    iterations: rounds,
  };
  return new Uint8Array(await webCrypto.deriveBits(method, base, 256));
}
