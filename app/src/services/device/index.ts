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

const randomBytes = (length: number) => getRandomValues(new Uint8Array(length));

export const device: Device = {
  ...link,
  reachability: new Reachability(link),
  store: AsyncStorage,
  secrets,
  keptPhotos,
  cachedPhotos,
  randomBytes,
  // Browsers offer `randomUUID` on https only.
  newUuid: () => v4({ random: randomBytes(16) }),
};
