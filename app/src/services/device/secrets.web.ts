import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './secret-store';

/** A browser has no keychain. */
export const secrets: SecretStore = {
  read: name => AsyncStorage.getItem(`care/${name}`),
  write: (name, secret) => AsyncStorage.setItem(`care/${name}`, secret),
  clear: name => AsyncStorage.removeItem(`care/${name}`),
};
