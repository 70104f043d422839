// Saves fictional data as this release stores it, for saved-release.test.ts. After `npm run build`, in server/:
//
//   npx tsx test/admin/save-sample.ts 1.2.0
//
// It needs PostgreSQL's programs, and writes samples/1.2.0 and samples/1.2.0-postgres.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bodyOf, HttpCaller, signInAt } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import {
  postgresPrograms,
  startPostgresCluster,
} from '../support/postgres-cluster';
import { killServerProcesses, ServerProcess } from '../support/server-process';
import { freshStorage, type TestStorage } from '../support/test-storage';

const [release] = process.argv.slice(2);

function admin({ dataDir, databaseUrl }: TestStorage, ...args: string[]) {
  return execFileSync(
    process.execPath,
    [join(__dirname, '../../dist/admin.js'), ...args],
    {
      env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' },
      encoding: 'utf8',
    },
  );
}

const staff = (id: string, displayName: string, role: string) => ({
  id,
  displayName,
  email: `${id}@example.org`,
  password: PASSWORD,
  memberships: [{ settingId: 'maple', role, active: true }],
});
const ADA = staff('ada', 'Ada Example', 'admin');
const RITA = staff('rita', 'Rita', 'contributor');

const RECORDS = {
  settings: [{ id: 'maple', name: 'Maple Example House' }],
  users: [ADA, RITA],
  residents: [
    {
      id: 'anna',
      firstName: 'Anna',
      lastName: 'Müller',
      birthDate: '1938-03-01',
      status: 'active',
      familyCode: 'ANNA2345',
      familyId: 'family-anna',
    },
    {
      id: 'dora',
      firstName: 'Dora',
      lastName: 'Sample',
      status: 'deactivated',
    },
  ].map(resident => ({ ...resident, settingId: 'maple' })),
  families: [
    { id: 'family-anna', residentId: 'anna', memberNames: ['Paul Müller'] },
  ],
};

async function fillWithSampleData(storage: TestStorage) {
  const file = join(storage.dataDir, 'records.json');
  writeFileSync(file, JSON.stringify(RECORDS));
  admin(storage, 'import', file);
  const run = (command: string) => admin(storage, ...command.split(' '));
  const key = run('feed-key create --setting maple').trim();
  const server = await new ServerProcess(storage).ready();
  const [ada, rita] = [
    await signInAt(server.url, ADA),
    await signInAt(server.url, RITA),
  ];

  await ada.send({ text: 'News from the earlier system' });
  bodyOf(await ada.remove((await ada.send({ text: 'Taken back' })).id));
  const personal = await rita.send({
    familyId: 'family-anna',
    text: 'First wording',
    media: [await rita.upload(), await rita.upload()],
  });
  bodyOf(
    await ada.edit(personal.id, {
      text: 'Anna painted today 🎨',
      media: personal.media.slice(0, 1),
    }),
  );
  bodyOf(await ada.approve(personal.id));
  const rejected = await rita.send({ text: 'Turned down' });
  bodyOf(await ada.reject(rejected.id, { reason: 'Too short' }));
  const waiting = await rita.send({ text: 'Still waiting' });

  // Since release 1.1.0.
  run(
    'resident set --id anna --known-as Annie --unit Garden --photo-consent family-only',
  );
  const original = await ada.send({
    text: 'To the wrong family',
    familyId: 'family-anna',
    copyOf: personal.id,
  });
  bodyOf(await ada.remove(original.id, { reason: 'Wrong family' }));
  const correction = await ada.send({
    text: 'Corrected',
    replaces: original.id,
  });
  bodyOf(await ada.remove(correction.id));
  run(
    'resident add --setting maple --id erased --first-name Gone --last-name Sample',
  );
  run('resident erase --id erased --yes');

  // Since release 1.2.0, as is `copyOf` above.
  run('setting set --id maple --lock-after 7');
  run('resident set --id dora --status active --family-code DORA2345');
  run('resident set --id dora --status deactivated --new-code');
  bodyOf(await rita.post(`/messages/${waiting.id}/urgent`));
  const family = new HttpCaller(server.url, {
    Authorization: `Bearer ${key}`,
    'X-Family-Code': 'ANNA2345',
  });
  bodyOf(await family.get('/family/wall'));
  run('after-restore');
  run('feed resume');
  await signInAt(server.url, RITA);

  await server.end('SIGTERM');
}

/** The dump is plain SQL that names no schema, so any PostgreSQL loads it into a test's own. */
function dump(url: string): string {
  const flags = ['--inserts', '--no-owner', '--no-privileges', url];
  return execFileSync(join(postgresPrograms(), 'pg_dump'), flags, {
    encoding: 'utf8',
  })
    .replace(/^(--|\\|SET |SELECT pg_catalog).*\n/gm, '')
    .replaceAll('public.', '')
    .replace(/\n{2,}/g, '\n')
    .trimStart();
}

async function save(name: string, databaseUrl: string | null) {
  const folder = join(__dirname, 'samples', name);
  if (existsSync(folder))
    throw new Error(`${folder} exists, and a sample is never remade.`);
  const storage = { ...(await freshStorage('')), databaseUrl };
  try {
    await fillWithSampleData(storage);
    mkdirSync(folder);
    for (const entry of databaseUrl
      ? ['photos']
      : ['photos', 'care-home.sqlite'])
      cpSync(join(storage.dataDir, entry), join(folder, entry), {
        recursive: true,
      });
    if (databaseUrl)
      writeFileSync(join(folder, 'database.sql'), dump(databaseUrl));
  } finally {
    await killServerProcesses();
    await storage.remove();
  }
}

async function saveBoth() {
  if (!/^\d+\.\d+\.\d+$/.test(release))
    throw new Error('Name the release, such as 1.2.0.');
  await save(release, null);
  const postgres = await startPostgresCluster();
  await save(`${release}-postgres`, postgres.url).finally(() =>
    postgres.remove(),
  );
}

void saveBoth();
