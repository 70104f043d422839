import {
  installAppForEachTest,
  postPhoto,
  server,
  signIn,
} from '../support/installed-app';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppRegistry } from 'react-native';
import '../../../index';
import { thisPhone } from '../../../src/services/account/this-phone';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();

test('the entry module registers the app', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('loading it is enough to define the task that sends the outbox', async () => {
  await signIn();
  phoneSystem.connect('none');
  const { id } = await postPhoto();
  await thisPhone.suspend();
  phoneSystem.connect('wifi');

  const [runTask] = phoneSystem.tasks.values();
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(server.messages).toMatchObject([{ id }]);
});
