import {
  installAppForEachTest,
  restartApp,
  signIn,
} from '../support/installed-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessions } from '../../../src/services/sessions';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();
beforeEach(signIn);

test('tokens are in the keychain and nowhere else', async () => {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([...phoneSystem.keychain])).toContain('refresh');
  expect(JSON.stringify(stored)).not.toContain('refresh');
});

test('tokens that outlived a reinstall are wiped, and sign-in is shown', async () => {
  await AsyncStorage.clear();
  await restartApp();
  expect(phoneSystem.keychain.size).toBe(0);
  expect(sessions.sessionState).toMatchObject({
    phase: 'signed_out',
    expired: false,
  });
});

test('storage that came to a new phone without its tokens asks for a sign-in', async () => {
  phoneSystem.keychain.clear();
  await restartApp();
  expect(sessions.sessionState).toMatchObject({
    phase: 'signed_out',
    expired: true,
  });
});
