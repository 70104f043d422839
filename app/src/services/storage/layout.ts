// Where things are stored. docs/architecture.md lists the formats.
import type { KeyValueStore } from '../device/ports';

/** Any text as one part of a key or file path, distinct even where letter case is ignored. */
export const safeName = (text: string): string =>
  text.replace(/[^a-z0-9-]/g, unit => `_${unit.charCodeAt(0).toString(36)}_`);

export const serverPrefix = (serverUrl: string): string =>
  `care/${safeName(serverUrl)}/`;

export const ownersPrefix = (serverUrl: string): string =>
  `${serverPrefix(serverUrl)}users/`;

/** The start of every key of one user of one server. It also names their photo folder. */
export const ownerPrefix = (serverUrl: string, userId: string): string =>
  `${ownersPrefix(serverUrl)}${safeName(userId)}/`;

export const ACCOUNT_KEY = 'account';
export const OUTBOX_AREA = 'outbox/';
export const CACHE_AREA = 'cache/';

export async function keysUnder(
  store: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  return (await store.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function removeKeys(
  store: KeyValueStore,
  keys: readonly string[],
): Promise<void> {
  if (keys.length > 0) await store.multiRemove(keys);
}
