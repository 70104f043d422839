// Import it first: it puts the native sides in place before the app loads.
import { realServer } from './real-server';
import { installAppForEachTest } from '../../support/installed-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { CareApp } from '../../../../App';
import { thisPhone } from '../../../../src/services/account/this-phone';
import { useAccountStore } from '../../../../src/stores/account';
import { nativeHttp } from '../../support/native-http';
import { photoSystem } from './photo-modules';
import { control, fill, tap } from './user';

jest.mock(
  'expo-image-picker',
  () => jest.requireActual('./photo-modules').imagePicker,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./photo-modules').imageManipulator,
);
jest.mock(
  'react-native-view-shot',
  () => jest.requireActual('./photo-modules').viewShot,
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setBadgeCountAsync: jest.fn(async () => true),
}));

/** Gives each test a newly installed app and a server with no messages. React may complain of nothing. */
export function runAppForEachTest() {
  installAppForEachTest();
  beforeEach(async () => {
    // Replies come from another process at moments of their own, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    jest.spyOn(console, 'error').mockImplementation();
    photoSystem.reset();
    nativeHttp.serve = realServer.serve;
    await realServer.reset();
  });
  afterEach(() => expect(console.error.mock.calls).toEqual([]));
  afterAll(realServer.stop);
}

/** As in a new process, whose stores remember nobody. */
export function openApp(props = {}) {
  useAccountStore.setState(useAccountStore.getInitialState());
  render(<CareApp {...props} />);
}

export async function enterCredentials(userId: string, password: string) {
  await fill('E-mail', `${userId}@example.org`);
  await fill('Password', password);
  await tap('Sign in');
}

/** Opens the app and ends on the dashboard. Ada administers, Rita is a regular user and Cody contributes. */
export async function openAppAs(userId: string, props = {}) {
  openApp(props);
  await enterCredentials(userId, realServer.password);
  await control('Settings');
}

/** The system ends the app, which gets no chance to store anything, and the user opens it again. */
export async function killAndReopenApp(
  props = {},
  endNativeSide = photoSystem.endProcess,
) {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  endNativeSide();
  await act(() => thisPhone.suspend());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
  openApp(props);
}

/** Android destroys the app's activity and later makes another, while its process lives on. */
export function recreateScreens() {
  screen.unmount();
  render(<CareApp />);
}
