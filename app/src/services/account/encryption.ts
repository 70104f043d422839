// Everything here is stored as hexadecimal text.
import { xchacha20poly1305 } from '@noble/ciphers/chacha';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils';
import * as v from 'valibot';
import { deriveKey, ROUNDS } from '../device/key-derivation';
import type { Device } from '../device/ports';

type Random = Pick<Device, 'randomBytes'>;

/** What a person types to unlock. */
export interface TypedSecret {
  kind: 'pin' | 'password';
  text: string;
}

export const EncryptedSchema = v.object({
  cipher: v.literal('xchacha20-poly1305'),
  nonce: v.string(),
  bytes: v.string(),
});

/** A key that is encrypted under a PIN or a password. */
export const WrappedKeySchema = v.object({
  ...EncryptedSchema.entries,
  derivation: v.literal('pbkdf2-sha256'),
  rounds: v.number(),
  salt: v.string(),
});

type Encrypted = v.InferOutput<typeof EncryptedSchema>;
type WrappedKey = v.InferOutput<typeof WrappedKeySchema>;

export const digestOf = (text: string): string => bytesToHex(sha256(text));

export const newKey = (device: Random): string =>
  bytesToHex(device.randomBytes(32));

export function encrypt(device: Random, key: string, text: string): Encrypted {
  const nonce = device.randomBytes(24);
  const cipher = xchacha20poly1305(hexToBytes(key), nonce);
  return {
    cipher: 'xchacha20-poly1305',
    nonce: bytesToHex(nonce),
    bytes: bytesToHex(cipher.encrypt(utf8ToBytes(text))),
  };
}

/** Null if the key does not fit. */
export function decrypt(key: string, encrypted: Encrypted): string | null {
  try {
    const cipher = xchacha20poly1305(
      hexToBytes(key),
      hexToBytes(encrypted.nonce),
    );
    return new TextDecoder().decode(
      cipher.decrypt(hexToBytes(encrypted.bytes)),
    );
  } catch {
    return null;
  }
}

export async function wrapKey(
  device: Random,
  key: string,
  { kind, text }: TypedSecret,
): Promise<WrappedKey> {
  const salt = device.randomBytes(16);
  const rounds = ROUNDS[kind];
  const derived = await deriveKey(text, salt, rounds);
  return {
    ...encrypt(device, bytesToHex(derived), key),
    derivation: 'pbkdf2-sha256',
    rounds,
    salt: bytesToHex(salt),
  };
}

/** Null if this is not the PIN or password that the key was wrapped under. */
export async function unwrapKey(
  wrapped: WrappedKey,
  typed: string,
): Promise<string | null> {
  const salt = hexToBytes(wrapped.salt);
  const derived = await deriveKey(typed, salt, wrapped.rounds);
  return decrypt(bytesToHex(derived), wrapped);
}
