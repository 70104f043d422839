import sharp from 'sharp';
import { noisyJpeg } from '../server/test/support/pictures';
import {
  asFile,
  canvas,
  coloursAt,
  newestWallPhotos,
  plainPhotos,
  QUADRANTS,
} from './support/photos';
import { expect, STAFF, test } from './support/test';

const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

/** What undoes each EXIF orientation, so that the file shows upright once it is applied. */
const STORED_AS = {
  1: [0, false],
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [270, true],
  6: [270, false],
  7: [90, true],
  8: [90, false],
};

/** 4032×3024 as stored, with a colour in each quarter. */
async function turnedPhoto(orientation: number) {
  const [width, height] = orientation > 4 ? [3024, 4032] : [4032, 3024];
  const quarters = UPRIGHT.map(
    (colour, i) =>
      `<rect x="${i % 2}" y="${i >> 1}" width="1" height="1" fill="${colour.replace('green', 'lime')}"/>`,
  );
  const svg = `<svg viewBox="0 0 2 2" preserveAspectRatio="none" width="${width}" height="${height}">${quarters}</svg>`;
  const [angle, mirrored] = STORED_AS[orientation];
  const jpeg = await sharp(Buffer.from(svg))
    .flop(mirrored)
    .rotate(angle)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return asFile(`turned-${orientation}.jpg`, jpeg);
}

async function publish(phone, home) {
  await phone.tap('Publish');
  await expect(phone.entry('Message to all')).toBeVisible();
  await expect(phone.entry('1 unsent')).toHaveCount(0);
  return newestWallPhotos(await home.api(STAFF.admin));
}

for (const orientations of [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
])
  test(`photos with the EXIF orientations ${orientations} arrive upright, in a collage too`, async ({
    home,
    phoneOf,
  }) => {
    const photos = await Promise.all(orientations.map(turnedPhoto));
    const phone = await phoneOf(STAFF.admin);
    await phone.write('', { photos });
    const singles = await publish(phone, home);
    const size =
      orientations[0] > 4
        ? { width: 1536, height: 2048 }
        : { width: 2048, height: 1536 };
    expect(singles).toMatchObject([size, size, size, size]);
    for (const { jpeg } of singles)
      expect(await coloursAt(jpeg, QUADRANTS)).toEqual(UPRIGHT);

    await phone.write('', { photos });
    await phone.tap('Collage');
    await phone.tap('Use collage');
    const [collage] = await publish(phone, home);
    for (const [left, top] of QUADRANTS) {
      const points = QUADRANTS.map(([x, y]) => [
        left + (x - 0.5) / 2,
        top + (y - 0.5) / 2,
      ]);
      expect(await coloursAt(collage.jpeg, points)).toEqual(UPRIGHT);
    }
  });

test('each bad file is refused by name, and the rest of the message stays', async ({
  home,
  phoneOf,
}) => {
  const whole = await noisyJpeg(900, 600);
  const phone = await phoneOf(STAFF.admin);
  await phone.write('Still here', {
    photos: [
      asFile(
        'huge.jpg',
        Buffer.concat([whole, Buffer.alloc(15 * 1024 * 1024)]),
      ),
      asFile('notes.txt', Buffer.from('Not a picture'), 'text/plain'),
      asFile('half.jpg', whole.subarray(0, whole.length / 2)),
      asFile('empty.jpg', Buffer.alloc(0)),
      asFile('heic.jpg', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
      ...(await plainPhotos(
        'red',
        'green',
        'blue',
        'yellow',
        'white',
        'black',
      )),
      asFile('seventh.jpg', whole),
    ],
  });
  await expect(phone.page.getByRole('alert')).toHaveText([
    /huge.jpg .* over 15 MB/,
    /notes.txt .* not an image/,
    /half.jpg .* incomplete/,
    /empty.jpg .* empty/,
    /heic.jpg .* not an image/,
    /seventh.jpg .* limit is 6/,
  ]);
  await expect(phone.button('Gallery')).toBeDisabled();
  await phone.tap('Remove photo 2');

  const photos = await publish(phone, home);
  const colours = await Promise.all(
    photos.map(({ jpeg }) => coloursAt(jpeg, [[0.5, 0.5]])),
  );
  expect(colours.flat()).toEqual(['red', 'blue', 'yellow', 'white', 'black']);
});

test('a transparent PNG named .jpg becomes a true JPEG on white, and is not enlarged', async ({
  home,
  phoneOf,
}) => {
  const png = await canvas('black', 300, 200).ensureAlpha(0).png().toBuffer();
  const phone = await phoneOf(STAFF.admin);
  await phone.write('', { photos: [asFile('logo.jpg', png)] });
  const [photo] = await publish(phone, home);
  expect(photo).toMatchObject({ width: 300, height: 200, isCollage: false });
  expect(await coloursAt(photo.jpeg, [[0.5, 0.5]])).toEqual(['white']);
});

test('location data never leaves the phone', async ({ home, phoneOf }) => {
  const exif = {
    IFD0: { Make: 'SecretCamera' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  };
  const located = await canvas('red').withExif(exif).jpeg().toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  const phone = await phoneOf(STAFF.admin);
  await phone.write('', { photos: [asFile('garden.jpg', located)] });

  const kept = await phone.page
    .getByRole('img', { name: 'Photo 1' })
    .evaluate(async (image: HTMLImageElement) =>
      (await fetch(image.src)).text(),
    );
  expect(kept).not.toMatch(/Exif|SecretCamera/);
  const [photo] = await publish(phone, home);
  expect((await sharp(photo.jpeg).metadata()).exif).toBeUndefined();
});

for (const deviceScaleFactor of [1, 2.75, 3])
  test(`at screen density ${deviceScaleFactor} a collage is 2,048 px, sharp, unsquashed and without gaps`, async ({
    home,
    phoneOf,
  }) => {
    // Twice as wide as its cell: a black square on white, with fine stripes beneath.
    const stripes = Array.from(
      { length: 256 },
      (_, i) => `<rect x="${i * 8}" y="900" width="4" height="124"/>`,
    );
    const chart = `<svg width="2048" height="1024"><rect width="2048" height="1024" fill="white"/><rect x="768" y="256" width="512" height="512"/>${stripes}</svg>`;
    const first = asFile(
      'chart.jpg',
      await sharp(Buffer.from(chart)).jpeg().toBuffer(),
    );
    const phone = await phoneOf(STAFF.admin, { deviceScaleFactor });
    await phone.go('Message to all');
    await phone.pick('Collage', [
      first,
      ...(await plainPhotos('green', 'blue', 'blue')),
    ]);
    await phone.tap('Use collage');

    const [{ jpeg, ...ref }] = await publish(phone, home);
    expect(ref).toMatchObject({ width: 2048, height: 2048, isCollage: true });
    expect(await sharp(jpeg).metadata()).toMatchObject({
      width: 2048,
      height: 2048,
    });
    const diagonal = [0.11, 0.14, 0.36, 0.39].map(step => [step, step]);
    expect(await coloursAt(jpeg, diagonal)).toEqual([
      'white',
      'black',
      'black',
      'white',
    ]);
    const seams = [0, 1022, 1023, 1024, 1025, 2047].map(x => [x / 2047, 0.75]);
    expect(
      new Set(await coloursAt(jpeg, [...seams, [0.3, 1], [1, 1]])),
    ).toEqual(new Set(['blue']));
    const row = await sharp(jpeg)
      .extract({ left: 400, top: 960, width: 64, height: 1 })
      .greyscale()
      .raw()
      .toBuffer();
    expect(Math.max(...row) - Math.min(...row)).toBeGreaterThan(230);
    const blurred = [...row].filter(value => value > 60 && value < 195);
    expect(blurred.length).toBeLessThanOrEqual(row.length / 4);
  });

test('a collage takes another layout, is reordered by buttons, and asks before it is dropped', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('With a collage');
  await phone.pick('Collage', await plainPhotos('red'));
  await expect(phone.text('A collage needs 2 to 6 photos')).toBeVisible();
  await expect(phone.button('Use collage')).toBeDisabled();
  await phone.pick('Add photos', await plainPhotos('green', 'blue'));
  await phone.tap('Move photo 3 earlier');
  await phone.page.getByRole('radio', { name: 'Rows' }).click();
  await phone.back();
  await phone.tap('Keep editing');

  await phone.tap('Use collage');
  await expect(phone.field('Message')).toHaveValue('With a collage');
  const [{ jpeg }] = await publish(phone, home);
  expect(
    await coloursAt(
      jpeg,
      [0.1, 0.5, 0.9].map(y => [0.5, y]),
    ),
  ).toEqual(['red', 'blue', 'green']);
});
