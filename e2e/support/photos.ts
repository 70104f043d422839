import sharp, { type Sharp } from 'sharp';
import type { StaffCaller } from '../../server/test/support/caller';
import type { PhotoFile } from './phone';

export const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export type Colour = keyof typeof COLOURS;

export const asFile = (
  name: string,
  buffer: Buffer,
  mimeType = 'image/jpeg',
): PhotoFile => ({ name, mimeType, buffer });

export function canvas(colour: Colour, width = 800, height = 600): Sharp {
  const [r, g, b] = COLOURS[colour];
  return sharp({
    create: { width, height, channels: 3, background: { r, g, b } },
  });
}

export const plainPhotos = (...colours: Colour[]): Promise<PhotoFile[]> =>
  Promise.all(
    colours.map(async colour =>
      asFile(`${colour}.jpg`, await canvas(colour).jpeg().toBuffer()),
    ),
  );

/** The colours at these points, given as fractions of the width and height. */
export async function coloursAt(
  jpeg: Buffer,
  points: number[][],
): Promise<string[]> {
  const { data, info } = await sharp(jpeg)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const at =
      (Math.round(y * (info.height - 1)) * info.width +
        Math.round(x * (info.width - 1))) *
      info.channels;
    const pixel = [...data.subarray(at, at + 3)];
    const near = Object.entries(COLOURS).find(([, rgb]) =>
      rgb.every((value, i) => Math.abs(value - pixel[i]) < 60),
    );
    return near?.[0] ?? pixel.join();
  });
}

export const QUADRANTS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

/** The photos of the newest post on the community wall, each with its JPEG. */
export async function newestWallPhotos(api: StaffCaller) {
  const [{ media }] = await api.readAll('/walls/community');
  return Promise.all(
    media.map(async ref => ({
      ...ref,
      jpeg: (await api.get(`/media/${ref.path}`)).body,
    })),
  );
}
