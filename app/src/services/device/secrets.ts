import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from './ports';

const KEY = 'care.tokens';
/** Readable by the background task while the phone is locked, and kept out of backups. */
const ACCESS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => getItemAsync(KEY, ACCESS),
  write: secret => setItemAsync(KEY, secret, ACCESS),
  clear: () => deleteItemAsync(KEY, ACCESS),
};
