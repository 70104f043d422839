import {
  killAndReopenApp,
  openAppAs,
  recreateScreens,
  runAppForEachTest,
} from './support/running-app';
import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  imageBytes,
  temporaryFiles,
  writeTemporary,
} from './support/image-files';
import { photo, photoSystem } from './support/photo-modules';
import { realServer } from './support/real-server';
import { control, fill, pick, see, tap } from './support/user';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
}));

runAppForEachTest();

// The library's mock counts writes in place of keeping time.
const oldFiles = new Set<string>();
Object.defineProperty(File.prototype, 'lastModified', {
  get() {
    return Date.now() - (oldFiles.has(this.uri) ? 3_600_000 : 0);
  },
});

async function openPicker(button: string) {
  await openAppAs('cody');
  await tap(/^Personal message/);
  await tap(/^Anna Sample/);
  await fill('Message', 'Anna won at bingo');
  photoSystem.chosen = new Promise(() => {});
  await tap(button);
  await waitFor(() => expect(photoSystem.open).not.toBeNull());
}

async function expectSentWith(...shown: string[]) {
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
  oldFiles.add(
    writeTemporary(imageBytes({ shows: 'another resident' }), 'ImagePicker'),
  );
  await openPicker('Camera');
  await killAndReopenApp();

  await see(/lost/);
  expect(screen.getByDisplayValue('Anna won at bingo')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  expect(temporaryFiles()).toEqual([]);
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
