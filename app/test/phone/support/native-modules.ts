// Stands in for the native side of each library, for every test under the phone presets.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { nativeNetInfo } from './phone-system';

Object.defineProperty(NativeModules, 'RNCNetInfo', { value: nativeNetInfo });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('expo-notifications', () => ({
  setBadgeCountAsync: jest.fn(async () => true),
}));
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('./phone-system').secureStore,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: bytes =>
    jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) =>
    jest.requireActual('./phone-system').phoneSystem.tasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
