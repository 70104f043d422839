import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { v4 } from 'uuid';
import { Reachability } from '../api/reachability';
import { TriesUnderWay } from '../outbox/try';
import { clock } from './clock';
import { network } from './network';
import { cachedPhotos, keptPhotos } from './photo-folders';
import type { Device } from './ports';
import { secrets } from './secrets';
import { serverUrl } from './server-url';

const link = {
  serverUrl,
  // Expo's fetch cannot send a file by reference.
  transport: 'xhr',
  // React Native's ProgressRequestBody.kt counts each byte alone, and again with its block.
  uploadOvercount: Platform.OS === 'android' ? 2 : 1,
  clock,
} as const;

const randomBytes = (length: number) => getRandomValues(new Uint8Array(length));

export const device: Device = {
  ...link,
  reachability: new Reachability(link, network),
  tries: new TriesUnderWay(),
  store: AsyncStorage,
  secrets,
  keptPhotos,
  cachedPhotos,
  randomBytes,
  // Browsers offer `randomUUID` on https only.
  newUuid: () => v4({ random: randomBytes(16) }),
};
