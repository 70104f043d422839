import fs from 'node:fs/promises';
import { dataPaths } from '../src/config/data-dir';
import { photoForm } from './support/caller';
import { plainJpeg } from './support/pictures';
import { filesIn, homeForEachTest, refused } from './support/suite';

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
    expect(filesIn(dataPaths(home.standIn.storage.dataDir).photos)).toEqual([]);

    jest.restoreAllMocks();
    const photo = await home.regular.upload(jpeg);
    expect((await home.regular.get(`/media/${photo.path}`)).status).toBe(200);
  },
);
