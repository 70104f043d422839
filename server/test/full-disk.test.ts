import fs from 'node:fs/promises';
import { RESERVED_BYTES } from '../src/config/free-space';
import { photoForm } from './support/caller';
import { STAFF } from './support/fixtures';
import { plainJpeg } from './support/pictures';
import { homeForEachTest, refused } from './support/suite';
import { photoFilesIn } from './support/test-storage';

const home = homeForEachTest();

afterEach(() => jest.restoreAllMocks());

/** The disk fills up a few bytes into the nth file from now. */
function fillDiskAt(nth: number): void {
  const { writeFile } = fs;
  let count = 0;
  jest
    .spyOn(fs, 'writeFile')
    .mockImplementation(async (file, data, options) => {
      if (++count < nth) return writeFile(file, data, options);
      await writeFile(file, 'half');
      throw Object.assign(new Error('No space left on device'), {
        code: 'ENOSPC',
      });
    });
}

test.each([
  ['the upload', 1],
  ['the photo', 2],
  ['its thumbnail', 3],
])(
  'a disk that fills while %s is written gives 507 and leaves no half photo',
  async (_, nth) => {
    const jpeg = await plainJpeg();
    fillDiskAt(nth);
    expect(await home.regular.post('/media', photoForm(jpeg))).toMatchObject(
      refused('storage_full'),
    );
    expect(photoFilesIn(home.standIn.storage.dataDir)).toEqual([]);

    jest.restoreAllMocks();
    const photo = await home.regular.upload(jpeg);
    expect((await home.regular.get(`/media/${photo.path}`)).status).toBe(200);
  },
);

const freeSpace = (bytes: number) => ({ bavail: bytes, bsize: 1 }) as never;
const leaveFree = (bytes: number) =>
  jest.spyOn(fs, 'statfs').mockResolvedValue(freeSpace(bytes));
const health = () => home.standIn.anonymous.get('/health');

test('when space runs low, uploads stop, the rest goes on, and /health says so', async () => {
  const photo = await home.admin.upload();
  const { id } = await home.admin.send({ media: [photo] });
  leaveFree(RESERVED_BYTES - 1);

  expect(
    await home.regular.post('/media', photoForm(await plainJpeg())),
  ).toMatchObject(refused('storage_full'));
  expect(await health()).toMatchObject({
    status: 200,
    body: { status: 'low_on_space' },
  });
  expect(
    (await home.admin.get(`/media/${photo.path}?size=medium`)).status,
  ).toBe(200);
  expect(photoFilesIn(home.standIn.storage.dataDir)).toHaveLength(2);
  const admin = await home.standIn.signIn(STAFF.admin);
  expect((await admin.send()).status).toBe('published');
  expect((await admin.remove(id)).body.status).toBe('removed');

  leaveFree(RESERVED_BYTES);
  expect((await health()).body).toEqual({ status: 'ok' });
  expect(await home.regular.upload()).toHaveProperty('path');
});

test('an upload stops when space runs low while it arrives', async () => {
  const large = Buffer.concat([await plainJpeg()], 5 * 1024 * 1024);
  leaveFree(0).mockResolvedValueOnce(freeSpace(RESERVED_BYTES));
  // Were it received whole, it would be refused as no JPEG.
  expect(
    await home.regular.post('/media', photoForm(large.fill(0, 0, 3))),
  ).toMatchObject(refused('storage_full'));
  expect(photoFilesIn(home.standIn.storage.dataDir)).toEqual([]);
});

test('/health fails once the disk has no room for the database', async () => {
  leaveFree(0);
  const isOnThatDisk = home.standIn.database.engineName === 'sqlite';
  expect(await health()).toMatchObject(
    isOnThatDisk
      ? refused('storage_full')
      : { status: 200, body: { status: 'low_on_space' } },
  );
});
