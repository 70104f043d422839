// A test picture for collages, and what a collage that begins with it must look like.
import { expect } from '@playwright/test';
import sharp from 'sharp';
import type { PhotoFile } from './phone';
import { asFile, canvas, coloursAt, type Colour } from './photos';

/** Four photos three times as wide as high, which a collage crops to twice. The first has a black square on white, with fine stripes beneath. */
export async function chartPhotos(): Promise<PhotoFile[]> {
  const stripes = Array.from(
    { length: 192 },
    (_, i) => `<rect x="${i * 8}" y="450" width="4" height="62"/>`,
  );
  const chart = `<svg width="1536" height="512"><rect width="1536" height="512" fill="white"/><rect x="640" y="128" width="256" height="256"/>${stripes}</svg>`;
  const plain = (colour: Colour) => canvas(colour, 1536, 512);
  return Promise.all(
    [
      sharp(Buffer.from(chart)),
      plain('green'),
      plain('blue'),
      plain('red'),
    ].map(async image => asFile('photo.jpg', await image.jpeg().toBuffer())),
  );
}

export const CHART_COLLAGE = { width: 2048, height: 1024 };

/** Their grid is sharp and unsquashed, reaches every edge, and has white gutters. */
export async function expectChartCollage(image: Buffer): Promise<void> {
  const { width, height } = CHART_COLLAGE;
  expect(await sharp(image).metadata()).toMatchObject(CHART_COLLAGE);
  const at = (...points: number[][]) =>
    coloursAt(
      image,
      points.map(([x, y]) => [x / (width - 1), y / (height - 1)]),
    );

  // The square's middle is at 508, 252, and its side is 254.
  const diagonal = [-135, -119, 119, 135].map(step => [508 + step, 252 + step]);
  expect(await at(...diagonal)).toEqual(['white', 'black', 'black', 'white']);
  expect(await at([2045, 2], [2, 1021], [2045, 1021])).toEqual([
    'green',
    'blue',
    'red',
  ]);
  expect(await at([1010, 800], [1024, 800], [1038, 800])).toEqual([
    'blue',
    'white',
    'red',
  ]);
  expect(await at([1500, 498], [1500, 512], [1500, 526])).toEqual([
    'green',
    'white',
    'red',
  ]);

  const row = await sharp(image)
    .extract({ left: 400, top: 475, width: 64, height: 1 })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  expect(Math.max(...row) - Math.min(...row)).toBeGreaterThan(230);
  const blurred = [...row].filter(value => value > 60 && value < 195);
  expect(blurred.length).toBeLessThanOrEqual(row.length / 4);
}
