import { LIMITS, PHOTO_EDGES } from '@care/contract';
import { access, open, readFile } from 'node:fs/promises';
import sharp, { type JpegOptions, type Sharp, type SharpOptions } from 'sharp';
import { invalidField, ApiError } from '../common/api-error';
import { boundedQueue } from '../common/bounded-queue';
import type { SmallerSize } from './photo-files';
import { withCorrectScanHeader } from './scan-header';

// A photo is rarely decoded twice, and every further thread keeps memory of its own.
sharp.cache(false);
sharp.concurrency(1);

/** One at a time: a second would add some 50 MB at the peak, and a photo takes only tens of milliseconds. */
export const decoding = boundedQueue({ running: 1, waiting: 200 });

interface Output extends JpegOptions {
  edge: number;
}

const FULL: Output = {
  edge: LIMITS.photoEdge,
  quality: LIMITS.photoQuality * 100,
  // It would save a few percent, but holds the whole picture in memory and takes twice the time.
  optimiseCoding: false,
};
const SMALLER: Record<SmallerSize, Output> = {
  thumb: { edge: PHOTO_EDGES.thumb, quality: 70 },
  // At this size, optimising would add some 30 MB to the server's peak.
  medium: { edge: PHOTO_EDGES.medium, quality: 70, optimiseCoding: false },
};
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/**
 * How a colour profile states the red of sRGB. Browsers and Android attach such a profile,
 * and converting from sRGB to itself would double the time of an upload.
 */
const SRGB_RED = Buffer.from('58595a200000000000006fa2000038f5', 'hex');

export interface RenderedPhoto {
  full: Buffer;
  thumb: Buffer;
  width: number;
  height: number;
}

/** Upright, within `edge`, and without metadata, which sharp drops unless told to keep it. */
const asJpeg = (picture: Sharp, { edge, ...options }: Output): Sharp =>
  picture
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(options);

/** `full` is a photo as it is stored: its file or its bytes. */
export const renderSmaller = (
  full: string | Buffer,
  size: SmallerSize,
): Promise<Buffer> => asJpeg(sharp(full), SMALLER[size]).toBuffer();

async function render(
  source: string | Buffer,
  reading?: SharpOptions,
): Promise<RenderedPhoto> {
  const { data: full, info } = await asJpeg(
    sharp(source, reading),
    FULL,
  ).toBuffer({
    resolveWithObject: true,
  });
  const thumb = await renderSmaller(full, 'thumb');
  return { full, thumb, width: info.width, height: info.height };
}

/** Takes a picture of any size and format. Rejects if it is damaged or cut short. */
export async function renderPicture(
  source: string | Buffer,
  reading?: SharpOptions,
): Promise<RenderedPhoto> {
  try {
    return await render(source, reading);
  } catch (error) {
    // Only now is an upload read into memory whole.
    const bytes = Buffer.isBuffer(source) ? source : await readFile(source);
    const corrected = withCorrectScanHeader(bytes);
    if (!corrected) throw error;
    return render(corrected, reading);
  }
}

async function startsLikeJpeg(file: string): Promise<boolean> {
  const handle = await open(file);
  try {
    const { buffer } = await handle.read(Buffer.alloc(JPEG_START.length));
    return buffer.equals(JPEG_START);
  } finally {
    await handle.close();
  }
}

/** Takes only a whole JPEG within the size limit. No other format's decoder sees the file, and a large one is never decoded. */
export async function renderUpload(file: string): Promise<RenderedPhoto> {
  if (!(await startsLikeJpeg(file)))
    throw invalidField('file', 'must be a JPEG image');
  try {
    const header = await sharp(file, { limitInputPixels: false }).metadata();
    if (Math.max(header.width, header.height) > LIMITS.photoEdge)
      throw invalidField(
        'file',
        `must be at most ${LIMITS.photoEdge} pixels wide and high`,
      );
    return await renderPicture(file, {
      ignoreIcc: header.icc?.includes(SRGB_RED),
    });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // A file that went with its volume is not the sender's fault, and must be sent again.
    await access(file);
    throw invalidField('file', 'is damaged or cut short');
  }
}
