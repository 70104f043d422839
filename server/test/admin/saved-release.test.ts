// Each folder in samples/ is fictional data as one release stored it (see save-sample.ts). Every later release must open it, so never remake one.
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { withSqlite } from '../../src/admin/sqlite-file';
import { MINUTE, timestamp } from '../../src/common/time';
import { dataPaths } from '../../src/config/data-dir';
import { isFeedPaused } from '../../src/database/feed-pause';
import { openDatabase } from '../../src/database/open-database';
import type { StaffCaller } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { serveInProcess } from '../support/in-process-server';
import { photoFilesIn, runOnPostgres } from '../support/test-storage';
import { familyAt, newOperator, signInWith, type Operator } from './operator';

const FOLDER = join(__dirname, 'samples');
const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
const SAMPLES = readdirSync(FOLDER).filter(
  name => name.endsWith('-postgres') === ON_POSTGRES,
);
const FIRST_SAMPLE = ON_POSTGRES ? '1.0.0-postgres' : '1.0.0';

/** An installation as that release left it. */
async function operatorOf(sample: string) {
  const operator = await newOperator();
  const { dataDir, databaseUrl } = operator.storage;
  cpSync(join(FOLDER, sample), dataDir, { recursive: true });
  if (databaseUrl)
    await runOnPostgres(
      databaseUrl,
      readFileSync(join(dataDir, 'database.sql'), 'utf8'),
    );
  return operator;
}

/** Runs SQL without opening the database as this release does. */
async function query({ storage }: Operator, text: string) {
  if (storage.databaseUrl) return runOnPostgres(storage.databaseUrl, text);
  return withSqlite(dataPaths(storage.dataDir).sqliteFile, handle => {
    const statement = handle.prepare(text);
    return statement.reader ? statement.all() : [statement.run()];
  });
}

async function expectFeedPaused(operator: Operator) {
  const database = await openDatabase(operator.storage);
  expect(await isFeedPaused(database.read)).toBe(true);
  await database.close();
}

const isSince = (release: string, sample: string) =>
  sample.localeCompare(release, 'en', { numeric: true }) >= 0;

async function expectThirdReleaseFields(operator: Operator, ada: StaffCaller) {
  expect((await ada.get('/me')).body.memberships).toMatchObject([
    { lockAfterMinutes: 7 },
  ]);
  expect((await ada.get('/residents/anna')).body).toMatchObject({
    photoConsent: 'family_only',
    photoConsentSince: expect.any(String),
    codeLastUsedAt: expect.any(String),
  });
  expect(await ada.readAll('/messages?view=review')).toMatchObject([
    { urgent: true, beforeRestore: true },
  ]);
  const [, copy] = await ada.readAll('/messages?view=mine');
  expect(
    (await ada.get(`/messages/${copy.copyOf}/history`)).body.items,
  ).toContainEqual(
    expect.objectContaining({ action: 'edit', photosRemoved: 1 }),
  );
  expect(
    await operator.refusal('resident set --id anna --family-code DORA2345'),
  ).toContain('code');
}

async function expectWhole(operator: Operator, sample: string) {
  const url = await serveInProcess(operator.storage);
  const [ada, rita] = await Promise.all(
    ['ada@example.org', 'rita@example.org'].map(async email => {
      await operator.run(`user set --email ${email} --new-password`, PASSWORD);
      return signInWith(url, email, 'maple');
    }),
  );

  expect((await rita.get('/me')).body.memberships).toMatchObject([
    {
      settingName: 'Maple Example House',
      role: 'contributor',
      pendingCount: 1,
      unseenRejections: 1,
    },
  ]);
  expect((await ada.get('/residents')).body.items).toMatchObject([
    {
      lastName: 'Müller',
      birthDate: '1938-03-01',
      familyCode: 'ANNA2345',
      memberNames: ['Paul Müller'],
    },
    { firstName: 'Dora', status: 'deactivated' },
  ]);
  const [waiting, rejected, personal] = await rita.readAll(
    '/messages?view=mine',
  );
  expect(rejected).toMatchObject({
    status: 'rejected',
    rejectReason: 'Too short',
  });
  expect(personal).toMatchObject({
    status: 'published',
    editedBy: 'ada',
    // Release 1.0.0 did not count an approval.
    version: sample === FIRST_SAMPLE ? 2 : 3,
  });
  expect(await operator.run(`messages history ${personal.id}`)).toMatch(
    /submitted.*\n.*edited.*"First wording"\n.*approved/,
  );
  for (const size of ['', '?size=thumb', '?size=medium']) {
    const photo = await rita.get(`/media/${personal.media[0].path}${size}`);
    expect(await sharp(photo.body).raw().toBuffer()).toHaveLength(64 * 48 * 3);
  }

  expect(await ada.readAll('/messages?view=handled&q=painted')).toMatchObject([
    { id: personal.id },
  ]);

  if (isSince('1.2.0', sample)) await expectThirdReleaseFields(operator, ada);
  if (isSince('1.1.0', sample)) {
    expect((await ada.get('/residents/anna')).body).toMatchObject({
      knownAs: 'Annie',
      unit: 'Garden',
    });
    const [correction, original] = await ada.readAll('/messages?view=mine');
    expect(original).toMatchObject({
      removeReason: 'Wrong family',
      replacedBy: correction.id,
    });
    expect(await operator.run('resident erase --id erased')).toContain(
      'erased already',
    );
  }

  await ada.approve(waiting.id);
  const key = await operator.run('feed-key create --setting maple');
  const feed = await familyAt(url, key, 'ANNA2345').readAll('/family/wall');
  expect(feed.map(post => post.text).sort()).toEqual([
    'Anna painted today 🎨',
    'News from the earlier system',
    'Still waiting',
  ]);
  expect(await operator.run('feed-key revoke --setting maple')).toContain(
    'Revoked 2 keys',
  );
}

test.each(SAMPLES)(
  'the data of %s opens whole, and can be worked on',
  async sample => {
    const operator = await operatorOf(sample);
    if (ON_POSTGRES && isSince('1.2.0', sample)) {
      // Loading the dump was a restore, and the database knows it.
      await expectFeedPaused(operator);
      await operator.run('feed resume');
    }
    await expectWhole(operator, sample);
  },
);

test.each(SAMPLES)('the data of %s can be restored', async sample => {
  const source = await operatorOf(sample);
  const operator = ON_POSTGRES ? source : await newOperator();
  await operator.run(
    ON_POSTGRES ? 'after-restore' : ['restore', source.storage.dataDir],
  );
  await operator.run('feed resume');
  await expectWhole(operator, sample);
});

test('no command but a restore upgrades a database', async () => {
  const operator = await operatorOf(FIRST_SAMPLE);
  for (const command of [
    'residents list --setting maple',
    'setting add --id new --name New',
    `import ${operator.file('none.json', {})} --dry-run`,
    'data-dir adopt --yes',
  ])
    expect(await operator.attempt(command)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/earlier release.*start the new one/),
    });
  if (!ON_POSTGRES) await operator.run('backup backup');
  expect(await query(operator, 'select version from migrations')).toEqual([
    { version: 1 },
  ]);
});

if (!ON_POSTGRES)
  test('a backup of a database that is not yet upgraded is marked too', async () => {
    const operator = await operatorOf(FIRST_SAMPLE);
    await operator.run('backup backup');
    cpSync(
      dataPaths(join(operator.folder, 'backup')).sqliteFile,
      dataPaths(operator.storage.dataDir).sqliteFile,
    );
    await expectFeedPaused(operator);
  });

test.each(['resident erase --id anna', 'messages erase ID'])(
  '"%s" takes a photo that release 1.0.0 edited out, and no upload since',
  async command => {
    const operator = await operatorOf(FIRST_SAMPLE);
    const [{ messageId }] = await query(
      operator,
      'select * from "messagePhotos"',
    );
    // That release kept no record of the photo's message, and the upgrade follows all that it did.
    for (const edit of [
      'delete from "messagePhotos"',
      `update messages set media = '[]'`,
      `update messages set "submittedAt" = '2020-01-01T00:00:00.000Z'`,
      `update photos set "touchedAt" = '${timestamp(-MINUTE)}'`,
    ])
      await query(operator, edit);
    const url = await serveInProcess(operator.storage);
    await operator.run(
      'user set --email ada@example.org --new-password',
      PASSWORD,
    );
    const { path } = await (
      await signInWith(url, 'ada@example.org', 'maple')
    ).upload();

    await operator.run(`${command.replace('ID', messageId)} --yes`);
    expect(photoFilesIn(operator.storage.dataDir).sort()).toEqual(
      [path, `thumb-${path}`].sort(),
    );
  },
);

describe('release 1.0.0 left no marker in its photo folder', () => {
  test('so a folder without its photos is refused, and the right one is adopted', async () => {
    const { storage } = await operatorOf(FIRST_SAMPLE);
    const { photos } = dataPaths(storage.dataDir);
    rmSync(photos, { recursive: true });
    await expect(openDatabase(storage)).rejects.toThrow('photos are not in it');
    cpSync(join(FOLDER, FIRST_SAMPLE, 'photos'), photos, { recursive: true });
    await (await openDatabase(storage)).close();
  });

  test('and a new database does not adopt its photos', async () => {
    const { storage } = await newOperator();
    cpSync(
      join(FOLDER, FIRST_SAMPLE, 'photos'),
      dataPaths(storage.dataDir).photos,
      { recursive: true },
    );
    await expect(openDatabase(storage)).rejects.toThrow(
      /another database|no SQLite database/,
    );
  });
});

test('a photo that a restore by release 1.0.0 gave up on is served again', async () => {
  const operator = await operatorOf(FIRST_SAMPLE);
  await query(operator, 'update photos set ready = 0');
  await expectWhole(operator, FIRST_SAMPLE);
});
