import { LIMITS } from '@care/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { logProblem } from '../../utils/log';
import type { ImageKind } from '../photos/file-bytes';
import {
  fitWithinLimit,
  sceneOf,
  type Extent,
  type Scene,
} from '../photos/geometry';
import { captureScene } from './capture';
import type { LocalImage, UploadPart } from './ports';

/** An upright JPEG within the size limit, without metadata. */
export async function toJpeg(
  uri: string,
  kind: ImageKind,
): Promise<LocalImage> {
  if (kind !== 'other') return shrink(uri, SaveFormat.JPEG);
  // The manipulator cannot fill transparency, which Android would turn black. A scene has white behind it.
  const clear = await shrink(uri, SaveFormat.PNG);
  return drawScene(sceneOf(clear)).finally(() => releaseImage(clear.uri));
}

/** Makes a temporary JPEG of the scene's size, in pixels. */
export async function drawScene(scene: Scene): Promise<LocalImage> {
  const shot = await captureScene(scene);
  // The screen's density can leave a capture a few pixels off its size.
  return shrink(shot, SaveFormat.JPEG, scene.size).finally(() =>
    releaseImage(shot),
  );
}

async function shrink(
  uri: string,
  format: SaveFormat,
  exactly?: Extent,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo can hold 200 MB, which the garbage collector does not see.
  const toRelease: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    toRelease.push(image);
    const size = fitWithinLimit(exactly ?? image);
    if (size.width !== image.width || size.height !== image.height) {
      image = await context.resize(size).renderAsync();
      toRelease.push(image);
    }
    const saved = await image.saveAsync({
      format,
      compress: LIMITS.photoQuality,
    });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const object of toRelease) object.release();
  }
}

/** Deletes a temporary image. A picker's copy still has its location data, and the phone is shared. */
export function releaseImage(uri: string): void {
  // For a file of unknown type, Android's picker hands over the user's original.
  if (uri.startsWith('content:')) return;
  try {
    new File(uri).delete();
  } catch (cause) {
    logProblem('Deleting a temporary image', cause);
  }
}

export async function uploadPartOf(uri: string): Promise<UploadPart> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
