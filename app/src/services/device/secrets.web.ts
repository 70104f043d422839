import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './ports';

const KEY = 'care/tokens';

/** A browser has no keychain. */
export const secrets: SecretStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: secret => AsyncStorage.setItem(KEY, secret),
  clear: () => AsyncStorage.removeItem(KEY),
};
