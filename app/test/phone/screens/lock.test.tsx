import { openAppAs, runAppForEachTest } from './support/running-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as screenCapture from 'expo-screen-capture';
import { AppState, Modal, Platform } from 'react-native';
import { photo, photoSystem } from './support/photo-modules';
import { realServer } from './support/real-server';
import { control, fill, pick, see, tap } from './support/user';

runAppForEachTest();

const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
  AppState.currentState = 'active';
});

/** The clock moves on and no timer fires. */
function sleep(minutes: number) {
  const before = Date.now;
  Date.now = () => before() + minutes * 60_000;
}

const moveApp = (state: string) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

async function unlockAs(name: RegExp) {
  await tap(name);
  await fill('Password', realServer.password);
  await tap('Unlock');
}

async function writeToAnna() {
  await openAppAs('cody');
  await tap(/^Personal message/);
  await tap(/^Anna Sample/);
  await fill('Message', 'Anna won at bingo');
}

test('the app is hidden from the app switcher', async () => {
  await openAppAs('cody');
  expect(
    Platform.OS === 'ios'
      ? screenCapture.enableAppSwitcherProtectionAsync
      : screenCapture.preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test('an app that is away is covered, and returns locked without its photo viewer', async () => {
  await writeToAnna();
  await pick('Gallery', photo('prize.jpg'));
  await tap('Photo 1');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  await moveApp('background');
  expect(screen.getAllByTestId('privacy-cover')).not.toEqual([]);

  sleep(60);
  await moveApp('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(
    screen.queryByText(/Anna/, { includeHiddenElements: true }),
  ).toBeNull();
  await control('Someone else');
});

test('typing counts as a touch, and a touch that comes too late is taken by the lock', async () => {
  await writeToAnna();
  const watch = screen.getByTestId('activity-watch');
  sleep(4);
  fireEvent(watch, 'changeCapture', {});
  sleep(4);
  expect(watch.props.onStartShouldSetResponderCapture()).toBe(false);
  sleep(5);
  await act(async () =>
    expect(watch.props.onStartShouldSetResponderCapture()).toBe(true),
  );
  await control('Someone else');
});

test('a photo that is picked across a lock is there for the same person, with their text', async () => {
  await writeToAnna();
  let choose;
  photoSystem.chosen = new Promise(resolve => (choose = resolve));
  await tap('Camera');
  await waitFor(() => expect(photoSystem.open).not.toBeNull());
  sleep(6);
  await moveApp('active');
  await control('Someone else');
  choose([photo('prize.jpg')]);

  await unlockAs(/^Cody Example/);
  await control('Photo 1');
  await tap('Submit for approval');
  await see('Sent for approval');
  expect(realServer.uploads).toMatchObject([{ shows: 'prize.jpg' }]);
  expect(await realServer.messages()).toMatchObject([
    { familyId: 'family-anna', text: 'Anna won at bingo' },
  ]);
});
