import { DeviceEventEmitter } from 'react-native';

const connectionState = (type: string, isConnectionExpensive: boolean) => ({
  type,
  isConnected: type !== 'none' && type !== 'unknown',
  details: { isConnectionExpensive },
});

/** What the operating system knows, behind the native modules. */
export const phoneSystem = {
  connection: connectionState('wifi', false),
  /** After a restart, nothing in the keychain can be read until the first unlock. */
  screen: 'unlocked' as 'unlocked' | 'locked' | 'never unlocked',
  keychain: new Map<string, { value: string; keychainAccessible?: string }>(),
  tasks: new Map<string, () => Promise<unknown>>(),

  /** A suspended app gets no event. */
  connect(type: string, { expensive = false, announced = true } = {}) {
    this.connection = connectionState(type, expensive);
    if (announced)
      DeviceEventEmitter.emit(
        'netInfo.networkStatusDidChange',
        this.connection,
      );
  },
};

export const nativeNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => phoneSystem.connection,
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key: string) {
    const { screen, keychain } = phoneSystem;
    const item = keychain.get(key);
    const staysReadable =
      item?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (screen === 'never unlocked' || (screen === 'locked' && !staysReadable))
      throw new Error('User interaction is not allowed');
    return item?.value ?? null;
  },
  async setItemAsync(key: string, value: string, options = {}) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
    phoneSystem.keychain.set(key, { value, ...options });
  },
  deleteItemAsync: async (key: string) => void phoneSystem.keychain.delete(key),
};
