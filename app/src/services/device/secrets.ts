import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from './secret-store';

/** Readable by the background task while the phone's screen is locked, and kept out of backups. */
const ACCESS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: name => getItemAsync(`care.${name}`, ACCESS),
  write: (name, secret) => setItemAsync(`care.${name}`, secret, ACCESS),
  clear: name => deleteItemAsync(`care.${name}`, ACCESS),
};
