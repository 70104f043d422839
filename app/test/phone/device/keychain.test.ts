import {
  installAppForEachTest,
  restartApp,
  signIn,
} from '../support/installed-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { thisPhone } from '../../../src/services/account/this-phone';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();
beforeEach(signIn);

test('tokens are in the keychain, encrypted, and nowhere else', async () => {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const keychain = JSON.stringify([...phoneSystem.keychain]);
  expect(keychain).toContain('refreshToken');
  expect(keychain).not.toContain('"refresh\\"');
  expect(JSON.stringify(stored)).not.toContain('refresh');
});

test('tokens that outlived a reinstall are wiped, and nobody is listed', async () => {
  await AsyncStorage.clear();
  await restartApp();
  expect(phoneSystem.keychain.size).toBe(0);
  expect(thisPhone.sessionState.phase).toBe('locked');
  expect(thisPhone.peopleView.people).toEqual([]);
});

test('storage that came to a new phone without its tokens needs the server', async () => {
  phoneSystem.keychain.clear();
  await restartApp();
  await thisPhone.prepareUnlock('bo');
  expect(thisPhone.sessionState.phase).toBe('locked');
  expect(thisPhone.peopleView.people).toMatchObject([{ hasPassword: false }]);
});
