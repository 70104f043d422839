import sharp from 'sharp';

let made = 0;

/** A plain picture, each time in a colour far enough from the earlier ones to be a different JPEG. */
export function plainPicture(width = 64, height = 48) {
  made += 1;
  const [r, g, b] = [1, 16, 256].map(
    step => (Math.floor(made / step) % 16) * 16,
  );
  return sharp({
    create: { width, height, channels: 3, background: { r, g, b } },
  });
}

export const plainJpeg = (width?: number, height?: number): Promise<Buffer> =>
  plainPicture(width, height).jpeg().toBuffer();

/** Hardly compresses, so it makes a large file. */
export const noisyJpeg = (width: number, height: number): Promise<Buffer> =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();

/** The scan header names 0 in place of 63 as its last coefficient. */
export function withSamsungScanHeader(jpeg: Buffer): Buffer {
  const odd = Buffer.from(jpeg);
  const header = odd.indexOf(Buffer.from([0xff, 0xda]));
  odd[header + odd.readUInt16BE(header + 2)] = 0;
  return odd;
}
