// expo-image-manipulator's web version resizes in JavaScript, encodes a PNG on the way
// and turns transparency black. A canvas does the same job several times faster.
import { LIMITS } from '@care/contract';
import { PHOTO_BACKDROP } from '../../theme/colors';
import { fitWithinLimit, type JpegOptions } from '../photos/geometry';
import type { LocalImage, UploadPart } from './ports';

export async function toJpeg(
  uri: string,
  { exactly }: JpegOptions,
): Promise<LocalImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitWithinLimit(exactly ?? bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = PHOTO_BACKDROP;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: LIMITS.photoQuality,
  });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export function releaseImage(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function uploadPartOf(uri: string): Promise<UploadPart> {
  return (await fetch(uri)).blob();
}
