// Photo consent on the command line. Everyone here is fictional.
import { sql } from 'kysely';
import { dataPaths } from '../../src/config/data-dir';
import { firstRelease } from '../../src/database/migrations/001-first-release';
import { secondRelease } from '../../src/database/migrations/002-second-release';
import { openDatabase } from '../../src/database/open-database';
import {
  COMMAND_LIMITS,
  PostgresEngine,
} from '../../src/database/postgres-engine';
import { SqliteEngine } from '../../src/database/sqlite-engine';
import { digestOf } from '../../src/common/secret-token';
import { plainJpeg } from '../support/pictures';
import { serveInProcess } from '../support/in-process-server';
import { newOperator, signInWith, type Operator } from './operator';
import { ADMIN, ANNA, operatorOfMaple } from './records';

const NOT_RECORDED = {
  photoConsent: 'family_only',
  photoConsentRecorded: false,
  photoConsentSince: null,
};

const annaOf = async (operator: Operator) =>
  (await operator.residents('maple'))[0];

const WAYS_TO_SET = {
  flag: (operator: Operator, value: string) =>
    operator.run(['resident', 'set', '--id', 'anna', '--photo-consent', value]),
  cell: (operator: Operator, value: string) =>
    operator.run(
      `residents import ${operator.file('r.csv', `id,name,photo consent\nanna,Anna Müller,${value}`)} --setting maple`,
    ),
  JSON: (operator: Operator, photoConsent: string) =>
    operator.import({ residents: [{ ...ANNA, photoConsent }] }),
};

test('a new resident without a value has none recorded, and each way of adding one says how many have none', async () => {
  const operator = await operatorOfMaple();
  const bert = { ...ANNA, id: 'bert', firstName: 'Bert', birthDate: null };
  operator.file(
    'r.csv',
    'name,room,photo consent\nCora Vane,1,\nDi Toft,2,yes',
  );
  const printed = [
    await operator.import({
      residents: [{ ...bert, familyId: null, familyCode: null }],
    }),
    await operator.run('resident add --setting maple --first-name Sari'),
    await operator.run('residents import r.csv --setting maple'),
  ];
  expect(printed.map(text => text.trim().split('\n').at(-1))).toEqual(
    [2, 3, 4].map(
      count =>
        `Photo consent is not recorded for ${count} active residents of maple.`,
    ),
  );
  const residents = await operator.residents('maple');
  expect(residents.filter(each => each.firstName !== 'Di')).toMatchObject(
    Array(4).fill(NOT_RECORDED),
  );
  expect(await operator.run('residents list --setting maple')).toMatch(
    /Anna Müller.* not recorded\n/,
  );
});

test.each(Object.entries(WAYS_TO_SET))(
  'a %s records a value, which keeps its date, and takes it back',
  async (way, set) => {
    const operator = await operatorOfMaple();
    const start = new Date().toISOString();
    await set(operator, 'all');
    const recorded = await annaOf(operator);
    expect(recorded.photoConsent).toBe('all');
    expect(recorded.photoConsentSince >= start).toBe(true);
    await set(operator, 'all');
    expect(await annaOf(operator)).toEqual(recorded);

    expect(await set(operator, 'not recorded')).toContain(
      'Nothing is withheld. Check the posts to all by eye.',
    );
    expect(await annaOf(operator)).toMatchObject(NOT_RECORDED);

    await set(operator, 'none');
    await set(operator, 'not-recorded');
    expect(await annaOf(operator)).toMatchObject(
      way === 'flag' ? NOT_RECORDED : { photoConsent: 'none' },
    );
  },
);

test('a value beside photoConsentRecorded: false is neither dropped nor assumed', async () => {
  const operator = await operatorOfMaple();
  const edited = { ...(await annaOf(operator)), photoConsent: 'none' };
  expect(
    await operator.refusal([
      'import',
      operator.file('a.json', { residents: [edited] }),
    ]),
  ).toMatch(/^residents\[0\]: .*photoConsentRecorded is false/);
});

test('narrowing to none says what is withheld, once', async () => {
  const operator = await operatorOfMaple();
  const ada = await signInWith(
    await serveInProcess(operator.storage),
    ADMIN.email,
    'maple',
  );
  const media = [await ada.upload(await plainJpeg())];
  await ada.send({ familyId: ANNA.familyId, media });
  await ada.send({ familyId: ANNA.familyId });
  expect(await WAYS_TO_SET.flag(operator, 'none')).toContain(
    'Anna Müller may be in no photo now. The photos of 1 personal post are withheld from the family; nothing is deleted. Check the posts to all by eye.',
  );
  expect(await WAYS_TO_SET.flag(operator, 'none')).not.toContain('withheld');
});

/** Each resident's id is their setting's with a digit. */
async function operatorAfterUpgrade(consents: Record<string, string>, ...more) {
  const operator = await newOperator();
  const { dataDir, databaseUrl } = operator.storage;
  const engine = databaseUrl
    ? new PostgresEngine(databaseUrl, COMMAND_LIMITS)
    : new SqliteEngine(dataPaths(dataDir).sqliteFile);
  const settingOf = (id: string) => id.slice(0, -1);
  await engine.transact(async tx => {
    await firstRelease(tx, engine.keyType);
    await secondRelease(tx, engine.keyType);
    for (const statement of [
      sql`create table migrations (version integer primary key, "appliedAt" text not null)`,
      sql`insert into migrations values (1, '2026-01-01'), (2, '2026-01-01')`,
      ...[...new Set(Object.keys(consents).map(settingOf))].map(
        id =>
          sql`insert into "careSettings" values (${id}, ${id}, null, '', '', '', 1, 4)`,
      ),
      ...Object.entries(consents).map(
        ([id, consent]) =>
          sql`insert into residents (id, "settingId", "firstName", "lastName", status, "familyCode", "photoConsent")
            values (${id}, ${settingOf(id)}, ${id}, '', 'active', ${id}, ${consent})`,
      ),
      ...more,
    ])
      await statement.execute(tx);
  });
  await engine.close();
  await (await openDatabase(operator.storage)).close();
  return operator;
}

test('the upgrade takes release 1.1.0’s default for not recorded only in a home that recorded nothing', async () => {
  const operator = await operatorAfterUpgrade(
    {
      elm1: 'all',
      elm2: 'none',
      oak1: 'all',
      oak2: 'family_only',
      yew1: 'all',
      yew2: 'none',
    },
    sql`update residents set "erasedAt" = '2026-01-01' where id in ('elm2', 'yew2')`,
    sql`insert into safeguards values ('photoConsent', 'yew2', 0), ('erased', ${digestOf('elm drottolange 1930-01-01')}, 0)`,
  );
  const { residents } = await operator.stored();
  expect(
    residents
      .map(row => `${row.id} ${row.photoConsent} ${row.photoConsentRecorded}`)
      .sort(),
  ).toEqual([
    'elm1 family_only 0',
    'elm2 none 1',
    'oak1 all 1',
    'oak2 family_only 1',
    'yew1 all 1',
    'yew2 none 1',
  ]);

  operator.file(
    'old.csv',
    'first name,last name,born\nDr Otto,Lange,1930-01-01',
  );
  expect(
    (await operator.attempt('residents import old.csv --setting elm')).stderr,
  ).toContain('Row 2 describes a resident who was erased');
});
