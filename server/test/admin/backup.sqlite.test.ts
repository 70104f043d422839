import fs, {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { restore } from '../../src/admin/commands/backup';
import { dataPaths } from '../../src/config/data-dir';
import { PhotoFiles } from '../../src/media/photo-files';
import { photoForm } from '../support/caller';
import { serveInProcess } from '../support/in-process-server';
import { plainJpeg } from '../support/pictures';
import { ServerProcess } from '../support/server-process';
import { refused } from '../support/suite';
import { eventually } from '../support/waiting';
import { built, newOperator, outcomeOf, signInWith } from './operator';
import { ADMIN, operatorOfMaple } from './records';

const serveFor = async operator =>
  signInWith(await serveInProcess(operator.storage), ADMIN.email, 'maple');

async function mapleWithPhoto() {
  const operator = await operatorOfMaple();
  const ada = await serveFor(operator);
  const { path } = await ada.upload();
  await ada.send({ media: [{ path }] });
  return { operator, ada, path, backup: join(operator.folder, 'backup') };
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
  const backingUp = operator.attemptAsProcess('backup backup');
  expect(await backingUp.finally(() => (writing = false))).toMatchObject({
    status: 0,
  });
  await Promise.all(writers);
  expect(acknowledged.length).toBeGreaterThan(beforeBackup.length);

  const successor = await newOperator();
  await successor.run(['restore', backup]);
  const restored = await serveFor(successor);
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
  expect(await operator.refusal('backup backup')).toMatch(
    /backup holds data already/,
  );
  expect(await operator.refusal('restore backup')).toMatch(
    /holds data already/,
  );
  expect(
    existsSync(dataPaths(join(operator.folder, 'backup')).sqliteFile),
  ).toBe(true);
});

test('what is not a backup is refused, and DATA_DIR stays empty', async () => {
  const operator = await newOperator();
  const refusal = async (command: string) => {
    const { status, stderr } = await operator.attempt(command);
    expect(status).toBe(1);
    expect(readdirSync(operator.storage.dataDir)).toEqual([]);
    return stderr;
  };
  expect(await refusal('restore .')).toMatch(/is not a finished backup/);
  operator.file(
    'care-home.sqlite',
    'Only text, and long enough to be read.'.repeat(20),
  );
  expect(await refusal('restore .')).toMatch(
    /Cannot copy the database.*not a database/,
  );
  expect(await refusal('backup backup')).toMatch(/There is no database in/);
  expect(await refusal('residents list --setting maple')).toMatch(
    /There is no database in/,
  );
});

test.each([
  ['lost', (file: string) => rmSync(file)],
  ['emptied', (file: string) => writeFileSync(file, '')],
  [
    'damaged',
    (file: string) => writeFileSync(file, readFileSync(file).fill(7, 100, 110)),
  ],
])('a backup with a %s photo is restored only on request', async (_, spoil) => {
  const { operator, path, backup } = await mapleWithPhoto();
  await operator.run('backup backup');
  spoil(new PhotoFiles(backup).locate(path, 'full'));
  const successor = await newOperator();
  expect(await successor.attempt(['restore', backup])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(path),
  });
  expect(
    await successor.run(['restore', backup, '--allow-missing-photos']),
  ).toContain('1 message and 0 photos');
});

test('a dry run makes no installation in an empty DATA_DIR', async () => {
  const operator = await newOperator();
  const file = operator.file('new.json', {
    settings: [{ id: 'maple', name: 'Maple' }],
  });
  expect(await operator.run(`import ${file} --dry-run`)).toMatch(
    /^Add +the setting maple/,
  );
  expect(readdirSync(operator.storage.dataDir)).toEqual([]);
});

test("another user's backup is not called unfinished", async () => {
  const operator = await newOperator();
  // Permissions do not stop root, as whom the tests may run.
  const { accessSync } = fs;
  jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => {
    if (!String(path).startsWith(operator.folder))
      return accessSync(path, mode);
    throw Object.assign(new Error('permission denied'), { code: 'EACCES' });
  });
  jest.replaceProperty(process, 'env', operator.env);
  await expect(
    restore(operator.folder, {}).finally(() => jest.restoreAllMocks()),
  ).rejects.toThrow(/may not read.*chown -R/);
});

test('a backup made while the photos are away fails but is kept, and photos that return are served and backed up again', async () => {
  const { operator, path, backup } = await mapleWithPhoto();
  const away = join(operator.folder, 'away');
  cpSync(dataPaths(operator.storage.dataDir).photos, away, { recursive: true });
  rmSync(dataPaths(operator.storage.dataDir).photos, { recursive: true });
  expect(await operator.attempt('backup backup')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/lacks 1 photo.*is incomplete/),
  });
  expect(
    await operator.attempt('backup other --allow-missing-photos'),
  ).toMatchObject({
    status: 0,
    stderr: expect.stringMatching(/^Warning: .* lacks 1 photo/),
  });

  const successor = await newOperator();
  expect((await successor.attempt(['restore', backup])).status).toBe(1);
  await successor.run(['restore', backup, '--allow-missing-photos']);
  const ada = await serveFor(successor);
  expect(await ada.get(`/media/${path}`)).toMatchObject(refused('not_found'));
  cpSync(away, dataPaths(successor.storage.dataDir).photos, {
    recursive: true,
  });
  expect((await ada.get(`/media/${path}`)).status).toBe(200);
  expect(await successor.run('backup backup')).toContain(
    '1 message and 1 photo',
  );
});

test('a lost thumbnail, or a lost upload that nothing shows, leaves a backup whole', async () => {
  const { operator, ada, path } = await mapleWithPhoto();
  const files = new PhotoFiles(operator.storage.dataDir);
  files.removeSize(path, 'thumb');
  files.remove((await ada.upload()).path);
  expect(await operator.run('backup backup')).toContain(
    '1 message and 1 photo',
  );
});

test('a server that was left running writes nothing once its folder is moved aside, before or after the restore', async () => {
  const { operator, ada } = await mapleWithPhoto();
  await operator.run('backup backup');
  const { dataDir } = operator.storage;
  const aside = join(operator.folder, 'aside');
  const expectRefusals = async () => {
    for (const reply of [
      await ada.post('/messages', ada.draft()),
      await ada.post('/media', photoForm(await plainJpeg())),
      await ada.get('/health'),
    ])
      expect(reply).toMatchObject(refused('unavailable'));
  };

  renameSync(dataDir, aside);
  await expectRefusals();
  expect(existsSync(dataDir)).toBe(false);
  await operator.run('restore backup');
  await expectRefusals();
  expect(await ada.readAll('/walls/community')).toHaveLength(1);
});

test('nor does it write once a copy has taken the place of its folder', async () => {
  const { operator, ada } = await mapleWithPhoto();
  const { dataDir } = operator.storage;
  const aside = join(operator.folder, 'aside');
  renameSync(dataDir, aside);
  cpSync(aside, dataDir, { recursive: true });
  expect(await ada.get('/health')).toMatchObject(refused('unavailable'));
  expect(await ada.post('/messages', ada.draft())).toMatchObject(
    refused('unavailable'),
  );
});

test('a backup is not served without a restore', async () => {
  const { operator, backup } = await mapleWithPhoto();
  await operator.run('backup backup');
  const server = new ServerProcess({ ...operator.storage, dataDir: backup });
  expect(await server.ended).toBe(1);
  expect(server.stderr).toContain('If it is a backup, use "restore"');
});

test('an interrupted restore is not taken for an empty installation', async () => {
  const { operator, path, backup } = await mapleWithPhoto();
  await operator.run('backup backup');
  // Reading a pipe never ends, so the restore stays at this photo.
  const photo = new PhotoFiles(backup).locate(path, 'full');
  rmSync(photo);
  execFileSync('mkfifo', [photo]);
  const successor = await newOperator();
  const restoring = successor.start(process.execPath, [
    built('admin'),
    'restore',
    backup,
  ]);
  await eventually(() => readdirSync(successor.storage.dataDir).length > 0);
  restoring.kill('SIGKILL');
  await once(restoring, 'close');

  const server = new ServerProcess(successor.storage);
  expect(await server.ended).toBe(1);
  expect(server.stderr).toMatch(/restore .* has not finished/);
  const { stderr } = await successor.attempt('setting add --id new --name New');
  expect(stderr).toBe(server.stderr);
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
