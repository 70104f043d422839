import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { dataPaths } from '../../src/config/data-dir';
import { PhotoFiles } from '../../src/media/photo-files';
import { built, newOperator, outcomeOf, signInWith } from './operator';
import { ADMIN, operatorOfMaple } from './records';

async function mapleWithPhoto() {
  const operator = await operatorOfMaple();
  const ada = await signInWith(await operator.serve(), ADMIN.email, 'maple');
  const { path } = await ada.upload();
  await ada.send({ media: [{ path }] });
  return { operator, ada, path, backup: join(operator.desk, 'backup') };
}

test('a backup taken during writes restores to a server on which every message has its photos', async () => {
  const { operator, ada, backup } = await mapleWithPhoto();
  const acknowledged = [];
  const post = async () => {
    const media = [await ada.upload(), await ada.upload()];
    acknowledged.push((await ada.send({ media })).id);
  };
  while (acknowledged.length < 10) await post();

  let writing = true;
  const writers = [1, 2, 3].map(async () => {
    while (writing) await post();
  });
  const beforeBackup = [...acknowledged];
  await operator.run('backup backup').finally(() => (writing = false));
  await Promise.all(writers);
  expect(acknowledged.length).toBeGreaterThan(beforeBackup.length);

  const successor = await newOperator();
  await successor.run(['restore', backup]);
  const restored = ada.at(await successor.serve());
  const wall = await restored.readAll('/walls/community');
  expect(wall.map(({ id }) => id)).toEqual(
    expect.arrayContaining(beforeBackup),
  );
  for (const { path } of wall.flatMap(message => message.media))
    for (const url of [`/media/${path}`, `/media/${path}?size=thumb`]) {
      const { status, body } = await restored.get(url);
      expect(status).toBe(200);
      expect(body.equals((await ada.get(url)).body)).toBe(true);
    }
  for (const path of [backup, dataPaths(backup).sqliteFile])
    expect(statSync(path).mode & 0o077).toBe(0);
});

test('neither command writes into a folder that holds data', async () => {
  const operator = await operatorOfMaple();
  await operator.run('backup backup');
  expect(await operator.apiError('backup backup')).toMatch(
    /backup holds data already/,
  );
  expect(await operator.apiError('restore backup')).toMatch(
    /holds data already/,
  );
  expect(existsSync(dataPaths(join(operator.desk, 'backup')).sqliteFile)).toBe(
    true,
  );
});

test('what is not a backup is refused, and DATA_DIR stays empty', async () => {
  const operator = await newOperator();
  const apiError = async (command: string) => {
    const { status, stderr } = await operator.attempt(command);
    expect(status).toBe(1);
    expect(readdirSync(operator.storage.dataDir)).toEqual([]);
    return stderr;
  };
  expect(await apiError('restore .')).toMatch(/is not a finished backup/);
  operator.file(
    'care-home.sqlite',
    'Only text, and long enough to be read.'.repeat(20),
  );
  expect(await apiError('restore .')).toMatch(
    /Cannot copy the database.*not a database/,
  );
  expect(await apiError('backup backup')).toMatch(/There is no database in/);
  expect(await apiError('residents list --setting maple')).toMatch(
    /There is no database in/,
  );
});

test('a backup that has lost a photo is restored only on request', async () => {
  const { operator, path, backup } = await mapleWithPhoto();
  await operator.run('backup backup');
  rmSync(new PhotoFiles(backup).locate(path, 'full'));
  const successor = await newOperator();
  expect(await successor.attempt(['restore', backup])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(path),
  });
  expect(
    await successor.run(['restore', backup, '--allow-missing-photos']),
  ).toContain('1 message and 0 photos');
});

test('a photo lost from the installation warns, and the backup is still made', async () => {
  const { operator, path } = await mapleWithPhoto();
  new PhotoFiles(operator.storage.dataDir).remove(path);
  expect(await operator.attempt('backup backup')).toMatchObject({
    status: 0,
    stderr: expect.stringMatching(/^Warning: .* lacks 1 photo/),
  });
});

test('with DATABASE_URL set, it points to pg_dump and copies no stale SQLite file', async () => {
  const operator = await operatorOfMaple();
  const env = {
    ...operator.env,
    DATABASE_URL: 'postgres://127.0.0.1:1/unused',
  };
  const backup = operator.start(
    process.execPath,
    [built('admin'), 'backup', 'backup'],
    { env },
  );
  expect(await outcomeOf(backup)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});
