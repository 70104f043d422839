import { LIMITS } from '@care/contract';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import sharp from 'sharp';
import { PhotoFiles } from '../src/media/photo-files';
import { PhotoStoreService } from '../src/media/photo-store.service';
import { HttpCaller, photoForm } from './support/caller';
import { STAFF } from './support/fixtures';
import {
  noisyJpeg,
  plainJpeg,
  plainPicture,
  withSamsungScanHeader,
} from './support/pictures';
import { atOnce, homeForEachTest, invalid, refused } from './support/suite';
import { photoFilesIn } from './support/test-storage';
import { eventually } from './support/waiting';

const home = homeForEachTest();
const upload = (bytes: Buffer | string) =>
  home.regular.post('/media', photoForm(bytes));
const download = async (path: string, caller = home.regular) =>
  (await caller.get(`/media/${path}`)).body;
const storedFiles = () => photoFilesIn(home.standIn.storage.dataDir);
const padded = (jpeg: Buffer, bytes: number) => Buffer.concat([jpeg], bytes);

/** An upload that the test writes piece by piece. */
function openUpload(headers = {}) {
  const sending = request(`${home.standIn.url}/media`, {
    method: 'POST',
    headers: {
      ...home.regular.headers,
      'Content-Type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  }).on('error', () => {});
  sending.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
  );
  return sending;
}

describe('an upload', () => {
  test('comes back as a JPEG, with a thumbnail that is never enlarged', async () => {
    for (const [size, thumb] of [
      [
        [2048, 1536],
        [512, 384],
      ],
      [
        [30, 40],
        [30, 40],
      ],
    ]) {
      const { status, body } = await upload(await plainJpeg(...size));
      expect([status, body]).toEqual([
        201,
        {
          path: expect.stringMatching(/^[\w.]+$/),
          width: size[0],
          height: size[1],
        },
      ]);
      for (const [query, [width, height]] of [
        ['', size],
        ['?size=thumb', thumb],
      ]) {
        const reply = await home.regular.get(`/media/${body.path}${query}`);
        expect(reply.headers.get('content-type')).toBe('image/jpeg');
        expect(await sharp(reply.body).metadata()).toMatchObject({
          format: 'jpeg',
          width,
          height,
        });
      }
    }
  });

  test('reaches the wall upright, without its location or anything else that was hidden in it', async () => {
    const tagged = await plainPicture(60, 40)
      .withExif({
        IFD0: { Artist: 'hidden-name' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      .withMetadata({ orientation: 6 })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">hidden-place</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(
      tagged.includes('hidden-name') && tagged.includes('hidden-place'),
    ).toBe(true);
    const photo = await home.admin.upload(
      Buffer.concat([tagged, Buffer.from('hidden-tail')]),
    );
    await home.admin.send({ media: [photo] });

    expect(photo).toMatchObject({ width: 40, height: 60 });
    for (const query of ['', '?size=thumb']) {
      const jpeg = await download(photo.path + query);
      const { exif, xmp, icc, width } = await sharp(jpeg).metadata();
      expect({ exif, xmp, icc, width }).toEqual({ width: 40 });
      expect(jpeg.includes('hidden')).toBe(false);
    }
  });

  it.each(['srgb', 'p3'])(
    'keeps the colours of a photo with the %s profile',
    async profile => {
      const tagged = await sharp({
        create: { width: 32, height: 32, channels: 3, background: '#e02020' },
      })
        .withIccProfile(profile)
        .jpeg()
        .toBuffer();
      const { path } = await home.admin.upload(tagged);
      await home.admin.send({ media: [{ path }] });
      const [red, green] = await sharp(await download(path))
        .raw()
        .toBuffer();
      expect(Math.abs(red - 0xe0) + Math.abs(green - 0x20)).toBeLessThan(8);
    },
  );

  test('has one path however often it is sent, and another in another setting', async () => {
    const jpeg = await plainJpeg();
    const paths = new Set(
      (await atOnce(6, () => home.inBoth.upload(jpeg))).map(
        photo => photo.path,
      ),
    );
    expect(paths.size).toBe(1);
    expect(storedFiles()).toHaveLength(2);

    const inWillow = await home.standIn.signIn(STAFF.inBoth, 'willow');
    expect(paths).not.toContain((await inWillow.upload(jpeg)).path);
    const colleagues = await home.regular.upload(jpeg);
    expect(
      (await home.regular.send({ media: [colleagues] })).media,
    ).toMatchObject([{ path: [...paths][0] }]);
  });

  test('may have the wrong scan header that some Samsung phones write, and so may a profile photo', async () => {
    const jpeg = await noisyJpeg(400, 400);
    const odd = withSamsungScanHeader(jpeg);
    const photo = await home.regular.upload(odd);
    expect(photo).toEqual(await home.regular.upload(jpeg));
    const store = home.standIn.app.get(PhotoStoreService);
    expect(await store.addPicture(odd, { settingId: 'maple' })).toEqual(photo);
  });

  test('is not held up by any number of slow ones, and those arrive too', async () => {
    const jpeg = await plainJpeg();
    // More than the decoding queue holds.
    const slow = Array.from({ length: 210 }, () => openUpload());
    for (const sending of slow) sending.write(jpeg.subarray(0, 100));
    await eventually(() => storedFiles().length === slow.length);
    expect((await upload(await plainJpeg())).status).toBe(201);

    const last = slow.pop();
    for (const sending of slow) sending.destroy();
    last.write(jpeg.subarray(100));
    const [response] = await once(last.end('\r\n--edge--\r\n'), 'response');
    expect(response.resume().statusCode).toBe(201);
    await eventually(() => storedFiles().length === 4);
  });

  test('may have exactly 15 MB', async () => {
    const jpeg = await plainJpeg();
    expect((await upload(padded(jpeg, LIMITS.photoBytes))).status).toBe(201);
    expect(await upload(padded(jpeg, LIMITS.photoBytes + 1))).toMatchObject(
      refused('too_large'),
    );
  });
});

describe('a refused upload leaves no file', () => {
  afterEach(() => expect(storedFiles()).toEqual([]));

  async function claiming(edge: number): Promise<Buffer> {
    const jpeg = await plainJpeg();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(edge, frameHeader + 5);
    jpeg.writeUInt16BE(edge, frameHeader + 7);
    return jpeg;
  }

  test.each([
    ['nothing', async () => '', 'JPEG'],
    ['text', async () => 'no picture', 'JPEG'],
    ['a PNG', () => plainPicture().png().toBuffer(), 'JPEG'],
    [
      'an SVG',
      async () =>
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      'JPEG',
    ],
    [
      'half a JPEG',
      async () => (await noisyJpeg(400, 400)).subarray(0, 30_000),
      'cut short',
    ],
    [
      'half a JPEG with a wrong scan header',
      async () =>
        withSamsungScanHeader(await noisyJpeg(400, 400)).subarray(0, 30_000),
      'cut short',
    ],
    [
      'a JPEG with a wrong scan header and a hole',
      async () =>
        withSamsungScanHeader(await noisyJpeg(400, 400)).fill(
          0,
          20_000,
          40_000,
        ),
      'damaged',
    ],
    [
      'only the start of a JPEG',
      async () => (await plainJpeg()).subarray(0, 20),
      'cut short',
    ],
    ['2,049 pixels', () => plainJpeg(8, 2049), '2048 pixels'],
    // Decoding it would end in "cut short".
    [
      'a claim of 65,000 pixels each way',
      () => claiming(65_000),
      '2048 pixels',
    ],
  ])('%s', async (_, bytes, reason) => {
    const reply = await upload(await bytes());
    expect(reply).toMatchObject(invalid('file'));
    expect(reply.body.message).toContain(reason);
  });

  test('anything but a form with one file', async () => {
    const jpeg = await plainJpeg();
    const twoFiles = photoForm(jpeg);
    twoFiles.append('file', new Blob([jpeg]));
    const onlyText = new FormData();
    onlyText.append('file', '[object Object]');
    for (const body of [photoForm(jpeg, 'picture'), twoFiles, onlyText, {}])
      expect(await home.regular.post('/media', body)).toMatchObject(
        invalid('file'),
      );

    for (const type of [
      'multipart/form-data',
      'multipart/form-data; boundary=edge',
    ]) {
      const caller = new HttpCaller(home.standIn.url, {
        ...home.regular.headers,
        'Content-Type': type,
      });
      expect(await caller.post('/media', '--edge\r\nbroken')).toMatchObject(
        invalid('file'),
      );
    }
  });

  test.each([
    ['says that it is too large', { 'Content-Length': 100_000_000 }, 0],
    ['turns out too large', {}, LIMITS.photoBytes + 100],
  ])('one that %s is refused before it ends', async (_, headers, bytes) => {
    const sending = openUpload(headers);
    sending.write(Buffer.alloc(bytes));
    const [response] = await once(sending, 'response');
    sending.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('one that breaks off', async () => {
    const sending = openUpload();
    sending.write(await plainJpeg());
    await eventually(() => storedFiles().length === 1);
    sending.destroy();
    await eventually(() => storedFiles().length === 0);
    expect(home.standIn.logLines.join()).not.toContain('"error"');
  });
});

describe('the files of a photo', () => {
  const files = () => home.standIn.app.get(PhotoFiles);
  const widthOf = async (address: string) =>
    (await sharp(await download(address)).metadata()).width;
  afterEach(() => jest.restoreAllMocks());

  test('the medium size is made once, when it is first asked for', async () => {
    const { path } = await home.regular.upload(await plainJpeg(2048, 1536));
    expect(storedFiles()).toHaveLength(2);
    const save = jest.spyOn(files(), 'save');
    expect(await atOnce(4, () => widthOf(`${path}?size=medium`))).toEqual(
      Array(4).fill(1200),
    );
    expect(save).toHaveBeenCalledTimes(1);
    expect(storedFiles()).toContain(`medium-${path}`);
  });

  test.each([
    ['lost', (file: string) => rmSync(file)],
    ['empty', (file: string) => writeFileSync(file, '')],
  ])('a thumbnail that is %s is made again', async (_, spoil) => {
    const { path } = await home.regular.upload(await plainJpeg(1024, 768));
    spoil(files().locate(path, 'thumb'));
    expect(await widthOf(`${path}?size=thumb`)).toBe(512);
  });

  test('a size that is saved while its photo is removed does not stay', async () => {
    const { path } = await home.regular.upload();
    jest.spyOn(files(), 'save').mockImplementationOnce((...args) => {
      files().remove(path);
      return files().save(...args);
    });
    await download(`${path}?size=medium`);
    expect(existsSync(files().locate(path, 'medium'))).toBe(false);
  });

  test.each([
    ['absent', (file: string) => rmSync(file)],
    ['empty', (file: string) => writeFileSync(file, '')],
  ])(
    'while the photo is %s, no message takes it, and uploading it again mends that',
    async (_, spoil) => {
      const jpeg = await plainJpeg();
      const photo = await home.admin.upload(jpeg);
      const earlier = await home.admin.send({ media: [photo] });
      spoil(files().locate(photo.path, 'full'));

      const draft = home.admin.draft({ media: [photo] });
      expect(await home.admin.post('/messages', draft)).toMatchObject(
        refused('media_missing'),
      );
      expect(await home.admin.get(`/media/${photo.path}`)).toMatchObject(
        refused('not_found'),
      );
      expect(home.standIn.logLines.join()).toContain('missing or damaged');
      const edit = { text: 'Still editable', media: earlier.media };
      expect((await home.admin.edit(earlier.id, edit)).status).toBe(200);

      await home.admin.upload(jpeg);
      expect((await home.admin.post('/messages', draft)).status).toBe(201);
      expect(await widthOf(photo.path)).toBe(64);
    },
  );
});

describe('who may read a photo', () => {
  async function readersOf(path: string): Promise<string[]> {
    const readers = [];
    for (const name of ['admin', 'regular', 'contributor'])
      if (Buffer.isBuffer(await download(path, home[name]))) readers.push(name);
    return readers;
  }
  const EVERYONE = ['admin', 'regular', 'contributor'];

  test('colleagues only while it is published', async () => {
    const photo = await home.regular.upload();
    expect(await readersOf(photo.path)).toEqual(['admin', 'regular']);
    const { id } = await home.regular.send({ media: [photo] });
    expect(await readersOf(photo.path)).toEqual(['admin', 'regular']);
    await home.admin.approve(id);
    expect(await readersOf(photo.path)).toEqual(EVERYONE);
    await home.admin.remove(id);
    expect(await readersOf(photo.path)).toEqual(['admin', 'regular']);
  });

  test.each([
    ['residents', 'anna', '/residents/anna'],
    ['careSettings', 'maple', '/settings/maple'],
  ] as const)(
    'every member while a profile in %s shows it',
    async (table, id, profile) => {
      const picture = await plainPicture(3000, 1500).png().toBuffer();
      const store = home.standIn.app.get(PhotoStoreService);
      const { path, width } = await store.addPicture(picture, {
        settingId: 'maple',
      });
      expect(width).toBe(2048);
      expect(await readersOf(path)).toEqual(['admin']);

      await home.standIn.database.write(tx =>
        tx
          .updateTable(table)
          .set({ photoPath: path })
          .where('id', '=', id)
          .execute(),
      );
      expect((await home.admin.get(profile)).body.photoUrl).toBe(
        `/media/${path}`,
      );
      expect(await readersOf(path)).toEqual(EVERYONE);
    },
  );

  test('once an edit has taken it out, not even its uploader, unless she uploads it again', async () => {
    const { regular, admin } = home;
    const jpeg = await plainJpeg();
    const photo = await regular.upload(jpeg);
    const first = await regular.send({ media: [photo] });
    const { id } = await regular.send({ media: [photo], replaces: first.id });
    await admin.edit(id, { media: [await admin.upload()] });
    for (const query of ['', '?size=thumb'])
      expect((await regular.get(`/media/${photo.path}${query}`)).status).toBe(
        404,
      );
    expect(
      await regular.post('/messages', regular.draft({ media: [photo] })),
    ).toMatchObject(refused('media_missing'));
    expect((await admin.get(`/media/${photo.path}`)).status).toBe(200);

    await regular.send({ media: [await regular.upload(jpeg)] });
    expect((await regular.get(`/media/${photo.path}`)).status).toBe(200);
  });

  test('nobody reads a file by a path of their own making', async () => {
    const { path } = await home.admin.upload();
    for (const made of [
      `thumb-${path}`,
      `..%2F${path.slice(0, 2)}%2F${path}`,
      '..%2Fcare-home.sqlite',
    ])
      expect(await home.admin.get(`/media/${made}`)).toMatchObject(
        refused('not_found'),
      );
  });
});
