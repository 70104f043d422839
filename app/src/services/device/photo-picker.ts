import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoOrigin, PickedFile } from '../photos/picked';

/** At full quality both systems hand the file over without decoding it. */
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** iOS encodes a camera shot itself, and at full quality a detailed one can pass our size limit. */
const CAMERA = { ...UNTOUCHED, quality: Platform.OS === 'ios' ? 0.9 : 1 };

function filesOf({ assets }: Pick<ImagePickerResult, 'assets'>): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return {
      uri,
      name: fileName ?? file.name,
      bytes: file.size,
      read: () => file.bytes(),
    };
  });
}

/** Opens the camera or the gallery. The system's gallery needs no permission, though a device's policy can refuse it. */
export async function pickPhotos(
  origin: PhotoOrigin,
  most: number,
): Promise<PickedFile[] | 'denied'> {
  try {
    if (origin === 'gallery')
      return filesOf(
        await launchImageLibraryAsync({
          ...UNTOUCHED,
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
          orderedSelection: true,
        }),
      );
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return filesOf(await launchCameraAsync(CAMERA));
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code.includes('PERMISSION')) return 'denied';
    throw error;
  }
}

/** What was picked while Android had ended the app. */
export async function recoverPickedPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesOf(result) : [];
}
