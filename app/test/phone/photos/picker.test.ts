import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { releaseImage } from '../../../src/services/device/jpeg';
import { pickPhotos } from '../../../src/services/device/photo-picker';

jest.mock(
  'expo-image-picker',
  () => jest.requireActual('../screens/support/photo-modules').imagePicker,
);

test('the gallery is asked for files as they are, which it then does not decode', async () => {
  expect(await pickPhotos('gallery', 6, 1)).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    }),
  );
});

test('a camera shot is compressed only where the picker encodes it anyway', async () => {
  await pickPhotos('camera', 1, 1);
  const [[{ quality }]] = launchCameraAsync.mock.calls;
  expect(quality < 1).toBe(Platform.OS === 'ios');
});

test('a copy is deleted after use, and the user’s original never', () => {
  const deleted = [];
  jest.spyOn(File.prototype, 'delete').mockImplementation(function () {
    deleted.push(this.uri);
  });
  releaseImage('file:///mock/cache/copy.jpg');
  releaseImage('content://documents/original');
  expect(deleted).toEqual(['file:///mock/cache/copy.jpg']);
});
