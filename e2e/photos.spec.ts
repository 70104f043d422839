import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { noisyJpeg } from '../server/test/support/pictures';
import {
  CHART_COLLAGE,
  chartPhotos,
  expectChartCollage,
} from './support/chart';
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

const middleColours = async photos =>
  (
    await Promise.all(photos.map(({ jpeg }) => coloursAt(jpeg, [[0.5, 0.5]])))
  ).flat();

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
  await expect(phone.page.getByRole('alert').locator('> *')).toHaveText([
    '6 photos were not added.',
    /huge.jpg: .* over 15 MB/,
    /notes.txt, heic.jpg: .* not an image/,
    /half.jpg: .* incomplete/,
    /empty.jpg: .* empty/,
    /seventh.jpg: .* limit is 6/,
  ]);
  await expect(phone.button('Gallery')).toBeDisabled();
  await phone.tap('Remove photo 2');

  expect(await middleColours(await publish(phone, home))).toEqual([
    'red',
    'blue',
    'yellow',
    'white',
    'black',
  ]);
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

test('an iPhone’s HEIC file arrives upright, and its decoder is fetched only then', async ({
  home,
  phoneOf,
}) => {
  // Stored on its side with a rotation mark, as an iPhone held upright does it. Encoded with libheif.
  const heic = asFile(
    'IMG_0001.HEIC',
    readFileSync(join(__dirname, 'samples/turned.heic')),
    'image/heic',
  );
  const phone = await phoneOf(STAFF.admin);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.write('', { photos: [heic, ...(await plainPhotos('red'))] });
  await expect(phone.page.getByRole('alert')).toHaveText(
    /IMG_0001.HEIC .* needs a connection/,
  );
  await phone.setNetwork('wifi');
  await phone.pick('Gallery', [heic]);
  const [, photo] = await publish(phone, home);
  expect(photo).toMatchObject({ width: 240, height: 320 });
  expect(await coloursAt(photo.jpeg, QUADRANTS)).toEqual(UPRIGHT);
});

test('fifteen photos give one notice, in view on a small screen, and removing one can be undone', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin, {
    viewport: { width: 320, height: 568 },
  });
  await phone.write('', {
    photos: await plainPhotos(
      'red',
      'green',
      'blue',
      ...Array(12).fill('black'),
    ),
  });
  const notice = phone.page.getByRole('alert');
  await expect(notice).toHaveText('9 photos were not added: the limit is 6.');
  await expect(notice).toBeInViewport({ ratio: 1 });
  await phone.tap('Dismiss');
  await expect(notice).toHaveCount(0);

  for (const number of [6, 5, 4, 2, 1])
    await phone.tap(`Remove photo ${number}`);
  await expect(phone.button('Undo')).toBeInViewport();
  await phone.tap('Undo');
  await phone.tap('Undo');
  expect(await middleColours(await publish(phone, home))).toEqual([
    'red',
    'green',
    'blue',
  ]);
});

test('Back keeps the photos that are still being prepared, and their loss in a crash is told', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  async function pickSlowly() {
    await phone.page.evaluate(`
      window.decode ??= createImageBitmap.bind(window);
      window.decoding = new Promise(resolve => (window.finish = resolve));
      window.createImageBitmap = blob => decoding.then(() => decode(blob)); undefined`);
    await phone.pick('Gallery', await plainPhotos('red', 'green'));
    await expect(phone.text('Preparing the photos')).toBeInViewport();
  }

  await phone.write('Two of us');
  await pickSlowly();
  await phone.back();
  await expect(phone.text('Keeping the photos')).toBeVisible();
  await phone.page.evaluate('window.finish()');
  await phone.go('Message to all');
  await expect(phone.page.getByLabel(/^Remove photo/)).toHaveCount(2);

  await pickSlowly();
  await phone.reopen();
  await expect(phone.text('was lost')).toBeVisible();
  await expect(phone.page.getByLabel(/^Remove photo/)).toHaveCount(2);
});

test('a pasted or dropped image is attached, within the usual limits', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('From the clipboard');
  /** Resolves to whether the browser was left to do its usual thing. */
  const hand = (type: string, files, texts = {}) =>
    phone.field('Message').evaluate(
      (field, { type, files, texts }) => {
        const data = new DataTransfer();
        for (const { name, bytes } of files)
          data.items.add(new File([new Uint8Array(bytes)], name));
        for (const format in texts) data.setData(format, texts[format]);
        const init = { bubbles: true, cancelable: true };
        return field.dispatchEvent(
          type === 'paste'
            ? new ClipboardEvent(type, { ...init, clipboardData: data })
            : new DragEvent(type, { ...init, dataTransfer: data }),
        );
      },
      {
        type,
        texts,
        files: files.map(({ name, buffer }) => ({ name, bytes: [...buffer] })),
      },
    );

  const fromWordProcessor = { 'text/plain': 'Tea', 'text/html': '<p>Tea</p>' };
  expect(
    await hand('paste', await plainPhotos('black'), fromWordProcessor),
  ).toBe(true);
  expect(await hand('paste', await plainPhotos('red'))).toBe(false);
  await hand('drop', await plainPhotos(...Array(6).fill('blue')));
  await expect(phone.text('was not added: the limit is 6')).toBeVisible();
  expect(await middleColours(await publish(phone, home))).toEqual([
    'red',
    ...Array(5).fill('blue'),
  ]);
});

test('a collage is 2,048 px, sharp, unsquashed and has white gutters', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin, { deviceScaleFactor: 2.75 });
  await phone.go('Message to all');
  await phone.pick('Collage', await chartPhotos());
  await phone.tap('Use collage');
  const [{ jpeg, ...ref }] = await publish(phone, home);
  expect(ref).toMatchObject({ ...CHART_COLLAGE, isCollage: true });
  await expectChartCollage(jpeg);
});

test('a collage keeps its photos, order and layout through Back and a crash, and what is removed in it is not sent', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  const rows = () => phone.page.getByRole('radio', { name: 'Rows' });
  await phone.write('With a collage', {
    photos: await plainPhotos('yellow', 'red', 'green', 'blue'),
  });
  await phone.tap('Collage');
  await phone.tap('Reorder or remove');
  await phone.tap('Remove photo 1');
  await phone.tap('Move photo 3 earlier');
  await rows().click();
  await phone.back();
  await expect(phone.text('Collage not finished')).toBeVisible();

  await phone.reopen();
  await phone.go('Message to all');
  await phone.tap('Continue');
  await expect(rows()).toBeChecked();
  await phone.tap('Use collage');
  await expect(phone.field('Message')).toHaveValue('With a collage');
  const photos = await publish(phone, home);
  expect(photos).toMatchObject([{ isCollage: true }]);
  expect(
    await coloursAt(
      photos[0].jpeg,
      [0.1, 0.5, 0.9].map(y => [0.5, y]),
    ),
  ).toEqual(['red', 'blue', 'green']);
});

test('a single photo starts a collage, another joins it later, and taking it apart gives them back', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('', { photos: await plainPhotos('red') });
  await phone.pick('Collage', await plainPhotos('green'));
  await phone.tap('Use collage');
  await phone.pick('Gallery', await plainPhotos('blue'));
  await expect(phone.button('Photo 2')).toBeVisible();

  await phone.reopen();
  await phone.go('Message to all');
  await phone.tap('Edit collage');
  await phone.tap('Add to collage');
  await phone.back();
  await expect(phone.button('Photo 1, collage')).toBeVisible();
  await expect(phone.button('Photo 2')).toHaveCount(0);

  await phone.tap('Collage');
  await phone.tap('Take apart');
  expect(await middleColours(await publish(phone, home))).toEqual([
    'red',
    'green',
    'blue',
  ]);
});
