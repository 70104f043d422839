// expo-image-manipulator's web version resizes in JavaScript, encodes a PNG on the way
// and turns transparency black. A canvas does the same job several times faster.
import { LIMITS } from '@care/contract';
import { PHOTO_BACKDROP } from '../../theme/colors';
import { Failure } from '../failure';
import type { ImageKind } from '../photos/file-bytes';
import {
  fillingBox,
  fitWithinLimit,
  type Box,
  type Extent,
  type Scene,
} from '../photos/geometry';
import type { LocalImage, UploadPart } from './ports';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export async function toJpeg(
  uri: string,
  kind: ImageKind,
): Promise<LocalImage> {
  const blob = await blobAt(uri);
  const bitmap = await createImageBitmap(blob).catch(error =>
    kind === 'heic' ? decodeHeic(blob) : Promise.reject(error),
  );
  const size = fitWithinLimit(bitmap);
  const context = whiteCanvas(size);
  draw(context, bitmap, { ...size, left: 0, top: 0 });
  return encode(context.canvas);
}

/** Only Safari decodes HEIC itself. The library is 3 MB and under the LGPL, so it stays a file of its own. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to/csp').catch(() => {
    throw new Failure('unreachable');
  });
  return heicTo({ blob, type: 'bitmap' });
}

export async function drawScene({
  size,
  cells,
  discs = [],
}: Scene): Promise<LocalImage> {
  const context = whiteCanvas(size);
  await Promise.all(
    cells.map(async ({ item, box }) => {
      const bitmap = await createImageBitmap(await blobAt(item.uri));
      context.save();
      context.translate(Math.round(box.left), Math.round(box.top));
      context.beginPath();
      context.rect(0, 0, Math.round(box.width), Math.round(box.height));
      context.clip();
      draw(context, bitmap, fillingBox(bitmap, box));
      context.restore();
    }),
  );
  for (const { x, y, radius, color } of discs) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return encode(context.canvas);
}

function whiteCanvas({ width, height }: Extent) {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
  });
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = PHOTO_BACKDROP;
  context.fillRect(0, 0, width, height);
  return context;
}

/** Draws a bitmap and frees it. */
function draw(
  context: OffscreenCanvasRenderingContext2D,
  bitmap: ImageBitmap,
  { left, top, width, height }: Box,
): void {
  // The quick filter is as good down to about half size, which covers a 12 MP photo and a grid of four.
  context.imageSmoothingQuality =
    width / bitmap.width > 0.48 ? 'low' : 'medium';
  context.drawImage(bitmap, left, top, width, height);
  bitmap.close();
}

async function encode(canvas: OffscreenCanvas): Promise<LocalImage> {
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: LIMITS.photoQuality,
  });
  const { width, height } = canvas;
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export function releaseImage(uri: string): void {
  URL.revokeObjectURL(uri);
}

export const uploadPartOf = (uri: string): Promise<UploadPart> => blobAt(uri);
