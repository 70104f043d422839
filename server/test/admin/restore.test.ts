// A restore by the documented steps, on either database.
import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { dataPaths } from '../../src/config/data-dir';
import { PhotoFiles } from '../../src/media/photo-files';
import { bodyOf, HttpCaller } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { postgresPrograms } from '../support/postgres-cluster';
import { ServerProcess } from '../support/server-process';
import { filesIn, refused } from '../support/suite';
import { runOnPostgres } from '../support/test-storage';
import { eventually } from '../support/waiting';
import {
  built,
  docBlocks,
  familyAt,
  newOperator,
  outcomeOf,
  signInWith,
  type Operator,
} from './operator';
import { ADMIN, ANNA, ANNAS_FAMILY } from './records';

const POSTGRES = process.env.TEST_DATABASE_URL;
const databases: string[] = [];
afterAll(async () => {
  for (const name of databases)
    await runOnPostgres(POSTGRES, `drop database ${name} with (force)`);
});

/** pg_dump takes a whole database, so a schema of its own is not enough here. */
async function operatorWithOwnDatabase() {
  const operator = await newOperator();
  if (POSTGRES) {
    const name = `test_${randomBytes(8).toString('hex')}`;
    await runOnPostgres(POSTGRES, `create database ${name}`);
    databases.push(name);
    operator.storage.databaseUrl = Object.assign(new URL(POSTGRES), {
      pathname: name,
    }).href;
  }
  return operator;
}

const [BACK_UP, RESTORE] = docBlocks(
  'backup.md',
  POSTGRES ? 'PostgreSQL' : 'SQLite',
  'sh',
);

/** Types a block of the docs, with every backup in one folder. */
async function follow(operator: Operator, steps: string, cwd: string) {
  const script = steps
    .replaceAll(
      'npm run -s admin --',
      `"${process.execPath}" "${built('admin')}"`,
    )
    .replace(/"?\/var\/backups\/.*/, 'backup');
  const env = {
    ...operator.env,
    PATH: [postgresPrograms(), process.env.PATH].join(delimiter),
  };
  const outcome = await outcomeOf(
    operator.start('sh', ['-ec', script], { cwd, env }),
  );
  expect(outcome).toMatchObject({ status: 0 });
  return outcome.stdout;
}

async function resetTokenFor({ storage }: Operator, url: string) {
  await new HttpCaller(url).post('/auth/forgot-password', {
    email: ADMIN.email,
  });
  const { mail } = dataPaths(storage.dataDir);
  const letters = () =>
    filesIn(mail).map(name =>
      readFileSync(join(mail, name), 'utf8').replaceAll('=\r\n', ''),
    );
  return (
    await eventually(() => /reset=(?:3D)?([\w-]+)/.exec(letters().join()))
  )[1];
}

test('a restore ends sign-ins and reset links, and keeps the feed shut until the operator has repeated what was lost', async () => {
  const before = await operatorWithOwnDatabase();
  await before.import({
    settings: [{ id: 'maple', name: 'Maple Example House' }],
    users: [{ ...ADMIN, password: PASSWORD }],
    residents: [ANNA],
    families: [ANNAS_FAMILY],
  });
  const key = await before.run('feed-key create --setting maple');
  const earlier = await signInWith(await before.serve(), ADMIN.email, 'maple');
  const { path } = await earlier.upload();
  const kept = await earlier.send({ media: [{ path }] });
  const removedSince = await earlier.send({ text: 'For another family' });
  const token = await resetTokenFor(before, earlier.url);
  await follow(before, BACK_UP, before.folder);

  const after = await operatorWithOwnDatabase();
  expect(await follow(after, RESTORE, before.folder)).toMatch(
    /signed out[^]*removals[^]*erasures[^]*"feed resume"/,
  );
  const server = await new ServerProcess(after.storage).ready();
  expect(server.logLines).toContainEqual(
    expect.objectContaining({
      level: 'warn',
      msg: expect.stringContaining('families see nothing'),
    }),
  );
  const stale = earlier.at(server.url);
  expect(await stale.get('/me')).toMatchObject(refused('signed_out'));
  expect(await stale.post('/auth/refresh', stale.tokens)).toMatchObject(
    refused('signed_out'),
  );
  const reset = { token, password: PASSWORD };
  expect((await stale.post('/auth/reset-password', reset)).status).toBe(400);
  bodyOf(await earlier.post('/auth/reset-password', reset));

  const family = familyAt(server.url, key, ANNA.familyCode);
  for (const address of ['/family/wall', `/family/media/${path}`])
    expect(await family.get(address)).toMatchObject(refused('unavailable'));
  const ada = await signInWith(server.url, ADMIN.email, 'maple');
  const feedPaused = async () =>
    (await ada.get('/me')).body.memberships[0].feedPaused;
  expect(await feedPaused()).toBe(true);

  bodyOf(await ada.remove(removedSince.id));
  await after.run('feed resume');
  expect(await feedPaused()).toBe(false);
  expect(await family.readAll('/family/wall')).toMatchObject([{ id: kept.id }]);
  expect((await family.get(`/family/media/${path}?size=thumb`)).status).toBe(
    200,
  );

  // As if the copy of the photos had been cut short.
  truncateSync(new PhotoFiles(after.storage.dataDir).locate(path, 'full'), 100);
  expect(await after.attempt('after-restore')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(path),
  });
  expect(await family.get('/family/wall')).toMatchObject(
    refused('unavailable'),
  );
});

test('"after-restore" does not call an empty database restored', async () => {
  expect(await (await newOperator()).attempt('after-restore')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/nothing was restored|no database/),
  });
});
