// The sign-ins whose tokens this phone has deleted, until the server has been told to end them.
import { accessRoutes } from '../api/access';
import type { Device } from '../device/ports';
import { keysUnder, removeKeys, serverPrefix } from '../storage/layout';

const prefixOf = ({ serverUrl }: Device) =>
  `${serverPrefix(serverUrl)}ended-sign-ins/`;

export async function noteEndedSignIn(
  device: Device,
  signInId: string | null,
): Promise<void> {
  if (signInId) await device.store.setItem(prefixOf(device) + signInId, '');
}

export async function reportEndedSignIns(
  device: Device,
  signal: AbortSignal,
): Promise<void> {
  const prefix = prefixOf(device);
  for (const key of await keysUnder(device.store, prefix)) {
    await accessRoutes(device).endSignIn(key.slice(prefix.length), signal);
    await removeKeys(device.store, [key]);
  }
}
