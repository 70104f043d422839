import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { network } from './network';
import { cachedPhotos, keptPhotos } from './photo-folders';
import type { Device } from './ports';
import { secrets } from './secrets';
import { serverUrl } from './server-url';

export const device: Device = {
  serverUrl,
  // Expo's fetch cannot send a file by reference.
  transport: 'xhr',
  store: AsyncStorage,
  secrets,
  keptPhotos,
  cachedPhotos,
  network,
  clock: {
    now: () => Date.now(),
    after(milliseconds, action) {
      const timer = setTimeout(action, milliseconds);
      return () => clearTimeout(timer);
    },
  },
  // Browsers offer `randomUUID` on https only.
  newUuid: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
};
