import {
  killAndReopenApp,
  openAppAs,
  recreateScreens,
  runAppForEachTest,
} from './support/running-app';
import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { beginPick } from '../../../src/services/device/interrupted-pick';
import {
  imageBytes,
  temporaryFiles,
  writeTemporary,
} from './support/image-files';
import { photo, photoSystem } from './support/photo-modules';
import { realServer } from './support/real-server';
import { control, fill, imagesOnStage, pick, see, tap } from './support/user';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
}));

runAppForEachTest();

async function write() {
  await openAppAs('cody');
  await tap(/^Personal message/);
  await tap(/^Anna Sample/);
  await fill('Message', 'Anna won at bingo');
}

async function openPicker(button: string) {
  await write();
  photoSystem.chosen = new Promise(() => {});
  await tap(button);
  await waitFor(() => expect(photoSystem.open).not.toBeNull());
}

async function expectSentWith(...shown) {
  await control(`Photo ${shown.length}`);
  expect(screen.getByText(/^Anna Sample/)).toBeVisible();
  await tap('Submit for approval');
  await see('Sent for approval');
  expect(realServer.uploads).toMatchObject(shown.map(shows => ({ shows })));
  expect(await realServer.messages()).toMatchObject([
    { familyId: 'family-anna', text: 'Anna won at bingo' },
  ]);
  expect(temporaryFiles()).toEqual([]);
}

test('a photo that cannot be found again is said to be lost, and an older one never stands in', async () => {
  writeTemporary(imageBytes({ shows: 'another resident' }), 'ImagePicker');
  await openPicker('Camera');
  await killAndReopenApp();

  await see(/lost/);
  expect(screen.getByDisplayValue('Anna won at bingo')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  expect(temporaryFiles()).toEqual([]);
});

test('a photo that a colleague has picked since never stands in', async () => {
  await openPicker('Camera');
  await beginPick(1);
  writeTemporary(imageBytes({ shows: 'a colleague’s' }), 'ImagePicker');
  await killAndReopenApp();

  await see(/lost/);
  expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
});

describe('while a picked photo is being prepared', () => {
  let finishLoading;
  const shown = ['#FFFFFF', 'card.png'];
  beforeEach(async () => {
    await write();
    await pick(
      'Gallery',
      photo('prize.jpg'),
      photo('card.png', { format: 'png' }),
    );
    [finishLoading] = await imagesOnStage(1);
    await see('Preparing the photos…');
  });

  test('Back waits for it, and keeps it', async () => {
    await tap('Back');
    await see(/^Keeping the photos/);
    finishLoading();
    await tap(/^Anna Sample.*Draft/);
    await expectSentWith('prize.jpg', shown);
  });

  test('it still arrives after the screens have been mounted anew', async () => {
    recreateScreens();
    await see('Preparing the photos…');
    (await imagesOnStage(1))[0]();
    await expectSentWith('prize.jpg', shown);
  });
});

test('photos that were not yet prepared when the app was killed are prepared on return', async () => {
  await openPicker('Gallery');
  writeTemporary(photo('prize.jpg').content, 'ImagePicker');
  await killAndReopenApp();
  await expectSentWith('prize.jpg');
});

if (Platform.OS === 'android') {
  test('text, recipient and photo return after the app was killed behind the camera', async () => {
    await openPicker('Camera');
    photoSystem.chooseWhileAway([photo('prize.jpg')]);
    await killAndReopenApp();
    await expectSentWith('prize.jpg');
  });

  test.each(['Camera', 'Gallery'])(
    'after the activity was destroyed behind the %s, the photo returns and the picker opens again',
    async button => {
      await openPicker(button);
      photoSystem.chooseWhileAway([photo('prize.jpg')]);
      recreateScreens();
      await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
      await killAndReopenApp({}, photoSystem.reloadModules);

      await control('Photo 1');
      await pick(button, photo('cheers.jpg'));
      await expectSentWith('prize.jpg', 'cheers.jpg');
    },
  );
}
