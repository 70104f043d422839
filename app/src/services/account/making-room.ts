import type { Device } from '../device/ports';
import { storageFailure } from '../failure';
import { CACHE_AREA, keysUnder, removeKeys } from '../storage/layout';

/**
 * The same device, but a write that finds no room is repeated after deleting other people's cached lists, one person at a time.
 * Android and browsers give an app 5 or 6 MB, which many copies of a long roster can fill.
 */
export function makingRoom(
  device: Device,
  ownersLeastRecentFirst: () => string[],
): Device {
  const { store, secrets } = device;

  async function withRoom(key: string, write: () => Promise<void>) {
    const others = ownersLeastRecentFirst().filter(o => !key.startsWith(o));
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (storageFailure(error).code !== 'device_storage') throw error;
        const keys = await keysUnder(store, '');
        const cached = others
          .map(owner => keys.filter(one => one.startsWith(owner + CACHE_AREA)))
          .find(ofOwner => ofOwner.length > 0);
        if (!cached) throw error;
        await removeKeys(store, cached);
      }
    }
  }

  return {
    ...device,
    store: {
      ...store,
      setItem: (key, value) => withRoom(key, () => store.setItem(key, value)),
    },
    // A browser keeps the secrets in the same store.
    secrets: {
      ...secrets,
      write: (name, text) => withRoom(name, () => secrets.write(name, text)),
    },
  };
}
