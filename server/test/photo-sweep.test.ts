import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, timestamp } from '../src/common/time';
import { dataPaths } from '../src/config/data-dir';
import { PhotoFiles } from '../src/media/photo-files';
import { PhotoSweepService } from '../src/media/photo-sweep.service';
import { plainJpeg } from './support/pictures';
import { atOnce, filesIn, homeForEachTest, refused } from './support/suite';
import { photoFilesIn } from './support/test-storage';

const home = homeForEachTest();
const sweep = () => home.standIn.app.get(PhotoSweepService).sweep();
const folders = () => dataPaths(home.standIn.storage.dataDir);
const age = (days: number) =>
  home.standIn.database.write(tx =>
    tx
      .updateTable('photos')
      .set({ touchedAt: timestamp(-days * DAY) })
      .execute(),
  );
const sendWith = photo =>
  home.regular.post('/messages', home.regular.draft({ media: [photo] }));
const isReadable = async ({ path }) =>
  (await home.regular.get(`/media/${path}`)).status === 200;

afterEach(() => jest.restoreAllMocks());

test('after 30 days it takes the uploads that nothing shows', async () => {
  const [unused, rejected, profile] = await atOnce(3, () =>
    home.regular.upload(),
  );
  await home.admin.reject((await sendWith(rejected)).body.id);
  await home.standIn.database.write(tx =>
    tx
      .updateTable('residents')
      .set({ photoPath: profile.path })
      .where('id', '=', 'anna')
      .execute(),
  );
  await age(29);
  expect(await sweep()).toBe(0);
  await age(31);
  expect(await sweep()).toBe(1);

  expect(photoFilesIn(home.standIn.storage.dataDir).sort()).toEqual(
    [rejected, profile].flatMap(({ path }) => [path, `thumb-${path}`]).sort(),
  );
  expect(await sendWith(unused)).toMatchObject(refused('media_missing'));
});

test('it takes old temporary files, but not those of uploads under way', async () => {
  await home.regular.upload();
  const { incoming } = folders();
  for (const name of ['old', 'new']) writeFileSync(join(incoming, name), '');
  const longAgo = new Date(timestamp(-2 * DAY));
  utimesSync(join(incoming, 'old'), longAgo, longAgo);
  await sweep();
  expect(filesIn(incoming)).toEqual(['new']);
});

describe('a photo that the sweep has already listed is kept', () => {
  test.each([
    ['by a message', (photo: object) => sendWith(photo)],
    ['by a new upload', (_: object, jpeg: Buffer) => home.regular.upload(jpeg)],
  ])('%s', async (_, use) => {
    const jpeg = await plainJpeg();
    const photo = await home.regular.upload(jpeg);
    await age(31);
    const { database } = home.standIn;
    jest.spyOn(database, 'write').mockImplementationOnce(async work => {
      await use(photo, jpeg);
      return database.write(work);
    });
    expect(await sweep()).toBe(0);
    expect(await isReadable(photo)).toBe(true);
  });
});

test('in a race, a message either has its photo or is told to upload it again', async () => {
  const photos = await atOnce(30, () => home.regular.upload());
  await age(31);
  const [replies] = await Promise.all([
    atOnce(30, n => sendWith(photos[n])),
    sweep(),
    sweep(),
  ]);
  for (const [n, { status, body }] of replies.entries())
    expect([status, body.code]).toEqual(
      (await isReadable(photos[n])) ? [201, undefined] : [400, 'media_missing'],
    );
});

test('a sweep that dies after removing the files leaves no photo that a message can take', async () => {
  const jpeg = await plainJpeg();
  const photo = await home.regular.upload(jpeg);
  await age(31);
  const files = home.standIn.app.get(PhotoFiles);
  jest.spyOn(files, 'remove').mockImplementationOnce(path => {
    files.remove(path);
    throw new Error('Power cut');
  });
  await expect(sweep()).rejects.toThrow('Power cut');

  expect(await sendWith(photo)).toMatchObject(refused('media_missing'));
  expect((await sendWith(await home.regular.upload(jpeg))).status).toBe(201);
  expect(await isReadable(photo)).toBe(true);
});
