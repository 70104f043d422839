// A restore by the documented steps, on either database.
import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { dataPaths } from '../../src/config/data-dir';
import { PhotoFiles } from '../../src/media/photo-files';
import { bodyOf, HttpCaller } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { serveInProcess, stopServers } from '../support/in-process-server';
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

const RITA = {
  id: 'rita',
  email: 'rita@example.org',
  displayName: 'Rita Example',
  memberships: [{ settingId: 'maple', role: 'regular', active: true }],
};

const POSTGRES = process.env.TEST_DATABASE_URL;
const databases: string[] = [];
afterAll(async () => {
  for (const name of databases) {
    await runOnPostgres(POSTGRES, `drop database ${name} with (force)`);
    await runOnPostgres(POSTGRES, `drop role if exists ${name}`);
  }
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

async function runningMaple() {
  const before = await operatorWithOwnDatabase();
  await before.import({
    settings: [{ id: 'maple', name: 'Maple Example House' }],
    users: [ADMIN, RITA].map(user => ({ ...user, password: PASSWORD })),
    residents: [ANNA],
    families: [ANNAS_FAMILY],
  });
  const key = await before.run('feed-key create --setting maple');
  const earlier = await signInWith(
    await serveInProcess(before.storage),
    ADMIN.email,
    'maple',
  );
  return { before, key, earlier };
}

test('a restore ends sign-ins and reset links, and keeps the feed shut until the operator has repeated what was lost', async () => {
  const { before, key, earlier } = await runningMaple();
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

/** Each gets the operator whose folder holds the backup, and returns the one with the restored data. */
type WayBack = (before: Operator) => Promise<Operator>;

const WITHOUT_COMMAND = RESTORE.replace(/.*after-restore/, '');
const OVER_ITSELF =
  'pg_restore --clean --single-transaction --dbname="$DATABASE_URL" backup/database.dump';

async function elsewhere(before: Operator, steps: string) {
  const after = await operatorWithOwnDatabase();
  await follow(after, steps, before.folder);
  return after;
}

async function inPlace(before: Operator, steps: string) {
  await follow(before, steps, before.folder);
  return before;
}

const WAYS_BACK: Record<string, WayBack> = POSTGRES
  ? {
      'pg_restore without "after-restore"': before =>
        elsewhere(before, WITHOUT_COMMAND),
      'pg_restore over the same database': before =>
        inPlace(before, OVER_ITSELF),
    }
  : {
      'copying its SQLite file into place': before =>
        inPlace(before, 'cp backup/care-home.sqlite "$DATA_DIR"'),
      async '"data-dir adopt"'(before) {
        const after = await elsewhere(before, 'cp -R backup/. "$DATA_DIR"');
        expect(await after.run('data-dir adopt --yes')).toContain(
          '"feed resume"',
        );
        return after;
      },
    };

test.each(Object.entries(WAYS_BACK))(
  'a backup that comes back by %s is secured by itself, once',
  async (_, wayBack) => {
    const { before, key, earlier } = await runningMaple();
    const rita = await signInWith(earlier.url, RITA.email, 'maple');
    const waiting = await rita.send();
    await follow(before, BACK_UP, before.folder);
    // Backing up leaves the original as it is.
    await before.run('residents list --setting maple');
    bodyOf(
      await familyAt(earlier.url, key, ANNA.familyCode).get('/family/wall'),
    );
    await stopServers();

    const after = await wayBack(before);
    const url = await serveInProcess(after.storage);
    const family = familyAt(url, key, ANNA.familyCode);
    expect(await family.get('/family/wall')).toMatchObject(
      refused('unavailable'),
    );
    expect(await earlier.at(url).get('/me')).toMatchObject(
      refused('signed_out'),
    );
    const ada = await signInWith(url, ADMIN.email, 'maple');
    const since = await (await signInWith(url, RITA.email, 'maple')).send();
    expect(await ada.readAll('/messages?view=review')).toMatchObject([
      { id: waiting.id, beforeRestore: true },
      { id: since.id, beforeRestore: false },
    ]);

    await after.run('feed resume');
    await after.run('residents list --setting maple');
    bodyOf(await family.get('/family/wall'));
    bodyOf(await ada.get('/me'));
  },
);

if (POSTGRES) {
  test('a server that was left running under pg_restore writes nothing and shows families nothing', async () => {
    const { before, key, earlier } = await runningMaple();
    const family = familyAt(earlier.url, key, ANNA.familyCode);
    const { id } = await earlier.send();
    await follow(before, BACK_UP, before.folder);
    bodyOf(await earlier.remove(id));
    expect(await family.readAll('/family/wall')).toEqual([]);
    await inPlace(before, OVER_ITSELF);
    for (const reply of [
      await family.get('/family/wall'),
      await earlier.post('/messages', earlier.draft()),
      await earlier.get('/health'),
    ])
      expect(reply).toMatchObject(refused('unavailable'));
  });

  test('telling a restore needs no superuser, and VACUUM FULL is none', async () => {
    const operator = await operatorWithOwnDatabase();
    const url = new URL(operator.storage.databaseUrl);
    const name = url.pathname.slice(1);
    await runOnPostgres(
      POSTGRES,
      `create role ${name} login password '${name}'`,
    );
    await runOnPostgres(POSTGRES, `alter database ${name} owner to ${name}`);
    operator.storage.databaseUrl = Object.assign(url, {
      username: name,
      password: name,
    }).href;
    await operator.run('setting add --id maple --name Maple');
    await runOnPostgres(url.href, 'vacuum full installation');
    await operator.run('residents list --setting maple');
    expect(
      await runOnPostgres(url.href, 'select "feedPaused" from installation'),
    ).toEqual([{ feedPaused: 0 }]);
  });
}

test('"after-restore" does not call an empty database restored', async () => {
  expect(await (await newOperator()).attempt('after-restore')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/nothing was restored|no database/),
  });
});
