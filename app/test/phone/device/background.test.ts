import {
  installAppForEachTest,
  postPhoto,
  restartApp,
  server,
  signIn,
} from '../support/installed-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import {
  thisPhone,
  sendInBackground,
} from '../../../src/services/account/this-phone';
import { keepWorkingInBackground } from '../../../src/services/device/background';
import { nativeHttp } from '../support/native-http';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();
keepWorkingInBackground(sendInBackground);
const [[taskName, runTask]] = phoneSystem.tasks;

let ids: string[];
const sentIds = () => server.messages.map(({ id }) => id);

async function openApp() {
  await restartApp();
  await thisPhone.session.outbox.wake();
}

/** Two messages are queued, the app is closed, and the phone finds Wi-Fi. */
beforeEach(async () => {
  await signIn();
  phoneSystem.connect('none');
  ids = [(await postPhoto()).id, (await postPhoto()).id];
  await thisPhone.suspend();
  phoneSystem.connect('wifi');
});

test('the task is registered at the shortest interval', () => {
  expect(registerTaskAsync.mock.calls).toEqual([
    [taskName, { minimumInterval: 15 }],
  ]);
});

test('it has sent everything by the time it ends, with no view and the phone locked', async () => {
  phoneSystem.screen = 'locked';
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(sentIds()).toEqual(ids);
});

test('after the idle time it deletes the open key, and still sends', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  await runTask();
  now.mockRestore();
  expect(phoneSystem.keychain.has('care.open-key')).toBe(false);
  expect(sentIds()).toEqual(ids);
});

test('it sends nothing when the system starts it on mobile data', async () => {
  phoneSystem.connect('cellular', { announced: false });
  await runTask();
  expect(sentIds()).toEqual([]);
});

test('if it never runs, the next opening sends everything', async () => {
  await openApp();
  expect(sentIds()).toEqual(ids);
});

test('if it is cut off, the next opening sends the rest', async () => {
  await new Promise<void>(cutOff => {
    nativeHttp.serve = request =>
      request.body?.id === ids[1]
        ? new Promise(() => cutOff())
        : server.serve(request);
    void runTask();
  });
  expect(sentIds()).toEqual([ids[0]]);

  nativeHttp.serve = server.serve;
  await openApp();
  expect(sentIds()).toEqual(ids);
});

test('if it overlaps the opening of the app, nothing is sent twice', async () => {
  const opening = thisPhone
    .restore()
    .then(() => thisPhone.session.outbox.wake());
  await Promise.all([runTask(), opening, runTask()]);
  expect(sentIds()).toEqual(ids);
});

test('if the tokens cannot be read, nobody is signed out and nothing is lost', async () => {
  phoneSystem.screen = 'never unlocked';
  await runTask();
  expect(thisPhone.peopleView.people).toMatchObject([
    { signIn: 'confirmed', counts: { queued: 2 } },
  ]);

  phoneSystem.screen = 'unlocked';
  await runTask();
  expect(sentIds()).toEqual(ids);
});

test('if storage cannot be read, it fails without taking that for a reinstall', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Protected'));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  await runTask();
  expect(sentIds()).toEqual(ids);
});
