import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { Reachability } from '../api/reachability';
import { clock } from './clock';
import { network } from './network';
import { cachedPhotos, keptPhotos } from './photo-folders';
import type { Device } from './ports';
import { secrets } from './secrets';
import { serverUrl } from './server-url';

// Expo's fetch cannot send a file by reference, so axios uses XMLHttpRequest.
const link = { serverUrl, transport: 'xhr', network, clock } as const;

export const device: Device = {
  ...link,
  reachability: new Reachability(link),
  store: AsyncStorage,
  secrets,
  keptPhotos,
  cachedPhotos,
  // Browsers offer `randomUUID` on https only.
  newUuid: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
};
