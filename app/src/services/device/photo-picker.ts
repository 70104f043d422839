import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { tolerate } from '../../utils/log';
import type { PhotoOrigin, PickedFile } from '../photos/picked';
import {
  beginPick,
  isLatestPick,
  savedPicks,
  saveInterruptedPick,
} from './interrupted-pick';

/** At full quality both systems hand the file over without decoding it. */
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** iOS encodes a camera shot itself, and at full quality a detailed one can pass our size limit. */
const CAMERA = { ...UNTOUCHED, quality: Platform.OS === 'ios' ? 0.9 : 1 };

const pickedFile = (file: File, name?: string | null): PickedFile => ({
  uri: file.uri,
  name: name ?? file.name,
  bytes: file.size,
  read: () => file.bytes(),
});

function filesOf({ assets }: Pick<ImagePickerResult, 'assets'>): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) =>
    pickedFile(new File(uri), fileName),
  );
}

/** The call that opened the camera or gallery, for as long as it has not settled. */
let openPick: { startedAt: number; reload?: Promise<void> } | null = null;

async function openPicker(
  origin: PhotoOrigin,
  most: number,
): Promise<PickedFile[] | 'denied'> {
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
}

/**
 * Opens the camera or the gallery. The system's gallery needs no permission, though a device's policy can forbid it.
 * `startedAt` names the pick for `recoverPickedPhotos`.
 */
export async function pickPhotos(
  origin: PhotoOrigin,
  most: number,
  startedAt: number,
): Promise<PickedFile[] | 'denied'> {
  if (openPick) return [];
  openPick = { startedAt };
  try {
    await tolerate('Noting a pick', beginPick(startedAt));
    return await openPicker(origin, most);
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code.includes('PERMISSION')) return 'denied';
    throw error;
  } finally {
    openPick = null;
  }
}

/**
 * Call it when the app mounts. If Android destroyed the activity behind the picker, the picker's call never
 * settles and it opens no more until the app is reloaded. A reload deletes the camera's file, so that is saved first.
 */
export async function reloadIfPickerIsStuck(): Promise<void> {
  if (!openPick) return;
  openPick.reload ??= tolerate(
    'Saving picked photos',
    saveInterruptedPick(openPick.startedAt),
  )
    .then(() => reloadAppAsync('The photo picker is stuck'))
    // Nothing may go on in the moment before the reload takes effect.
    .then(() => new Promise<never>(() => {}));
  return openPick.reload;
}

/** The photos of this pick that were not yet prepared when the system ended the app. A later pick, by anyone, has deleted them. */
export async function recoverPickedPhotos(
  startedAt: number,
): Promise<PickedFile[] | 'lost'> {
  if (!isLatestPick(startedAt)) return 'lost';
  await reloadIfPickerIsStuck();
  await saveInterruptedPick(startedAt);
  const files = savedPicks(startedAt);
  return files.length > 0 ? files.map(file => pickedFile(file)) : 'lost';
}

/** A phone's text field takes no images. */
export const onPastedPhotos =
  (_listener: (files: PickedFile[]) => void) => () => {};
