import {
  chownSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { dataPaths } from '../src/config/data-dir';
import { openDatabase } from '../src/database/open-database';
import { newOperator, signInWith } from './admin/operator';
import { ADMIN, operatorOfMaple } from './admin/records';
import { photoForm } from './support/caller';
import { serveInProcess } from './support/in-process-server';
import { plainJpeg } from './support/pictures';
import { ServerProcess } from './support/server-process';
import { refused } from './support/suite';
import type { TestStorage } from './support/test-storage';

afterEach(() => jest.restoreAllMocks());

const open = async (storage: TestStorage) =>
  (await openDatabase(storage)).close();

async function mapleWithPhoto() {
  const operator = await operatorOfMaple();
  const ada = await signInWith(
    await serveInProcess(operator.storage),
    ADMIN.email,
    'maple',
  );
  await ada.send({ media: [await ada.upload()] });
  const { photos } = dataPaths(operator.storage.dataDir);
  const volume = join(operator.folder, 'volume');
  return {
    operator,
    ada,
    photos,
    unmount: () => (renameSync(photos, volume), mkdirSync(photos)),
    mount: () => renameSync(volume, photos),
  };
}

test('while the photo volume is away, no server starts, no command runs and a running server writes nothing', async () => {
  const { operator, ada, photos, unmount, mount } = await mapleWithPhoto();
  unmount();
  const server = new ServerProcess(operator.storage);
  expect(await server.ended).toBe(1);
  expect(server.stderr).toMatch(/does not belong to this database.*mounted/);
  expect(
    await operator.attempt('feed-key create --setting maple'),
  ).toMatchObject({ status: 1, stderr: server.stderr });
  for (const reply of [
    await ada.post('/media', photoForm(await plainJpeg())),
    await ada.post('/messages', ada.draft()),
    await ada.get('/health'),
  ])
    expect(reply).toMatchObject(refused('unavailable'));
  expect(readdirSync(photos)).toEqual([]);

  mount();
  expect((await ada.get('/health')).status).toBe(200);
  expect((await ada.send({ media: [await ada.upload()] })).status).toBe(
    'published',
  );
});

test('after the volume is lost for good, "data-dir adopt" says what is missing and lets the server go on', async () => {
  const { operator, ada, unmount } = await mapleWithPhoto();
  unmount();
  expect(await operator.run('data-dir adopt')).toMatch(
    /lacks 1 photo[^]*Nothing was changed/,
  );
  await expect(open(operator.storage)).rejects.toThrow('data-dir adopt');
  await operator.run('data-dir adopt --yes');
  await open(operator.storage);
  expect((await ada.send({ media: [await ada.upload()] })).status).toBe(
    'published',
  );
});

test("another database's photo folder is refused, by a database in use and by a new one", async () => {
  const [ours, theirs, fresh] = [
    await operatorOfMaple(),
    await operatorOfMaple(),
    await newOperator(),
  ];
  const photosOf = operator => dataPaths(operator.storage.dataDir).photos;
  rmSync(photosOf(ours), { recursive: true });
  renameSync(photosOf(theirs), photosOf(ours));
  await expect(open(ours.storage)).rejects.toThrow(
    'the data of another database',
  );

  renameSync(photosOf(ours), photosOf(fresh));
  await expect(open(fresh.storage)).rejects.toThrow(
    /another database|no SQLite database/,
  );
  expect(existsSync(dataPaths(fresh.storage.dataDir).sqliteFile)).toBe(false);
});

test('another user is refused before anything is written, and so is root in a folder that is not its own', async () => {
  const { storage } = await operatorOfMaple();
  const owner = statSync(storage.dataDir).uid;
  jest.spyOn(process, 'getuid').mockReturnValue(owner + 1);
  await expect(open(storage)).rejects.toThrow(
    `belongs to the user with id ${owner}, and this runs as ${owner + 1}`,
  );

  const empty = (await newOperator()).storage;
  if (owner === 0) chownSync(empty.dataDir, 1, 1);
  jest.spyOn(process, 'getuid').mockReturnValue(0);
  await expect(open(empty)).rejects.toThrow('this runs as 0');
  expect(readdirSync(empty.dataDir)).toEqual([]);
});
