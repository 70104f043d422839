// No import undoes what was done here to shut someone out. Everyone here is fictional.
import { sql } from 'kysely';
import { dataPaths } from '../../src/config/data-dir';
import { firstRelease } from '../../src/database/migrations/001-first-release';
import { openDatabase } from '../../src/database/open-database';
import {
  COMMAND_LIMITS,
  PostgresEngine,
} from '../../src/database/postgres-engine';
import { SqliteEngine } from '../../src/database/sqlite-engine';
import { replacePassword } from '../../src/sign-in/account-access';
import { passwordFits, passwordHashOf } from '../../src/sign-in/password-hash';
import { PASSWORD } from '../support/fixtures';
import { newOperator, type Operator } from './operator';
import { ADMIN, ANNA, ANNAS_FAMILY, operatorOfMaple } from './records';

const NEW_PASSWORD = 'another fictional phrase';

const nightly = ({ resident = {}, user = {} } = {}) => ({
  settings: [{ id: 'maple', name: 'Maple Example House' }],
  users: [{ ...ADMIN, password: PASSWORD, ...user }],
  residents: [{ ...ANNA, photoConsent: 'all', ...resident }],
  families: [ANNAS_FAMILY],
});

async function warningsOf(operator: Operator, records: object) {
  const { status, stderr } = await operator.attempt([
    'import',
    operator.file('nightly.json', records),
  ]);
  expect({ status, stderr }).toMatchObject({ status: 0 });
  return stderr.match(/(keeps|stays|still) [^,.]*/g) ?? [];
}

async function access(operator: Operator) {
  const { residents, users, memberships, careSettings } =
    await operator.stored();
  const [{ familyCode, status, photoConsent }] = residents;
  const [{ email, passwordHash }] = users;
  const { contributorSeesCodes } = careSettings.find(
    ({ id }) => id === 'maple',
  );
  return {
    familyCode,
    status,
    photoConsent,
    email,
    passwordHash,
    memberships,
    contributorSeesCodes,
  };
}

async function shutOutByHand(operator: Operator) {
  await operator.run(
    'resident set --id anna --new-code --status deactivated --photo-consent family-only',
  );
  await operator.run(
    'member set --email ada@example.org --setting maple --role regular --status deactivated',
  );
  await operator.run(
    'user set --email ada@example.org --new-email adele@example.org --new-password',
    NEW_PASSWORD,
  );
  await operator.run('setting set --id maple --contributor-sees-codes no');
}

test('an old file keeps each decision, applies the rest and warns, also after a file that agreed', async () => {
  const operator = await operatorOfMaple();
  await shutOutByHand(operator);
  const ours = await access(operator);
  const { familyCode, status, photoConsent, email } = ours;
  const memberships = [{ settingId: 'maple', role: 'regular', active: false }];
  expect(
    await warningsOf(operator, {
      ...nightly({
        resident: { familyCode, status, photoConsent },
        user: { email, memberships, password: NEW_PASSWORD },
      }),
      settings: [],
    }),
  ).toEqual([]);
  await operator.import({ users: [{ ...ADMIN, email, memberships: [] }] });

  expect(
    await warningsOf(operator, nightly({ resident: { room: '9' } })),
  ).toEqual([
    'still hides codes from contributors',
    'keeps the e-mail address',
    'keeps the lower role',
    'stays deactivated',
    'keeps the family code',
    'stays deactivated',
    'keeps the narrower photo consent',
    'keeps the password that was set here',
  ]);
  expect(await access(operator)).toEqual(ours);
  expect(await operator.residents('maple')).toMatchObject([{ room: '9' }]);
});

test('nor does a roster or a staff list undo them', async () => {
  const operator = await operatorOfMaple();
  await shutOutByHand(operator);
  const ours = await access(operator);
  operator.file(
    'roster.csv',
    'id,name,room,status,photo consent,family code\nanna,Anna Müller,9,Current,yes,ANNA2345',
  );
  operator.file(
    'staff.csv',
    'name,e-mail,role,status\nAda Example,adele@example.org,admin,active',
  );
  for (const command of [
    'residents import roster.csv',
    'staff import staff.csv',
  ])
    expect(await operator.attempt(`${command} --setting maple`)).toMatchObject({
      status: 0,
      stderr: expect.stringMatching(/^(Warning: .*as set here.*\n){2}$/),
    });
  expect(await access(operator)).toEqual(ours);
  expect(await operator.residents('maple')).toMatchObject([{ room: '9' }]);
});

test('a file may shut out further, and what a file did or a command lifted is the file’s to change', async () => {
  const operator = await operatorOfMaple();
  const closed = {
    status: 'deactivated',
    photoConsent: 'none',
    familyCode: 'NEWC2345',
  };
  await operator.run(
    'resident set --id anna --status deactivated --photo-consent family-only',
  );
  await operator.run('resident set --id anna --status active');
  expect(await warningsOf(operator, nightly({ resident: closed }))).toEqual([]);
  expect(await access(operator)).toMatchObject(closed);
  expect(await warningsOf(operator, nightly())).toEqual([
    'keeps the narrower photo consent',
  ]);
  expect(await access(operator)).toMatchObject({
    status: 'active',
    familyCode: ANNA.familyCode,
  });
});

test('a password that the user chose through a reset link stays', async () => {
  const operator = await operatorOfMaple();
  const hash = await passwordHashOf(NEW_PASSWORD);
  const database = await openDatabase(operator.storage);
  await database.write(tx => replacePassword(tx, 'ada', hash));
  await database.close();
  expect(await warningsOf(operator, nightly())).toEqual([
    'keeps the password that was set here',
  ]);
  expect((await access(operator)).passwordHash).toBe(hash);
});

test('no import widens consent, or clears known-as or unit, through an absent, empty or unknown value', async () => {
  const operator = await operatorOfMaple();
  const values = { knownAs: 'Anni', unit: 'East', photoConsent: 'none' };
  await operator.import({ residents: [{ ...ANNA, ...values }] });
  const roster = (columns: string, cells: string) =>
    `residents import ${operator.file('r.csv', `id,name${columns}\nanna,Anna Müller${cells}`)} --setting maple`;

  for (const empty of [undefined, null, ''])
    await operator.import({
      residents: [
        { ...ANNA, knownAs: empty, unit: empty, photoConsent: empty },
      ],
    });
  await operator.run(roster('', ''));
  await operator.run(roster(',known as,unit,photo consent', ',-,,'));
  for (const word of ['pending', '-', '?', 'not all', 'yes 2019'])
    expect(
      await operator.refusal(roster(',photo consent', `,${word}`)),
    ).toMatch(/^Row 2, photo consent: must be one of all, family only, none/);
  expect(await operator.refusal(roster(',No photos', ',yes'))).toMatch(
    /"No photos" may hold the photo consent/,
  );
  expect(
    await operator.refusal([
      'import',
      operator.file('a.json', {
        residents: [{ ...ANNA, photoConsent: 'yes' }],
      }),
    ]),
  ).toMatch(/photoConsent: must be one of all, family_only, none/);
  expect(await operator.residents('maple')).toMatchObject([values]);

  await operator.run(roster(',Fotoerlaubnis', ',nur Angehörige'));
  expect(await operator.residents('maple')).toMatchObject([
    { photoConsent: 'family_only' },
  ]);
});

describe('what release 1.0.0 stored', () => {
  /** As after a new code, a new password, a demotion and two deactivations, of which that release kept no record. */
  async function operatorAfterUpgrade() {
    const operator = await newOperator();
    const { dataDir, databaseUrl } = operator.storage;
    const engine = databaseUrl
      ? new PostgresEngine(databaseUrl, COMMAND_LIMITS)
      : new SqliteEngine(dataPaths(dataDir).sqliteFile);
    const hash = await passwordHashOf(NEW_PASSWORD);
    await engine.transact(async tx => {
      await firstRelease(tx, engine.keyType);
      for (const statement of [
        sql`create table migrations (version integer primary key, "appliedAt" text not null)`,
        sql`insert into migrations values (1, '2026-01-01T00:00:00.000Z')`,
        sql`insert into "careSettings" values ('maple', 'Maple', null, '', '', '', 1)`,
        sql`insert into users values ('ada', 'ada@example.org', 'Ada Example', ${hash})`,
        sql`insert into memberships values ('ada', 'maple', 'regular', 0)`,
        sql`insert into residents values ('anna', 'maple', 'Anna', 'Müller', '2', '1938-03-01', null, 'deactivated', '2026-01-01T00:00:00.000Z', 'NEWC2345', null)`,
      ])
        await statement.execute(tx);
    });
    await engine.close();
    return operator;
  }

  test('counts as set here', async () => {
    const operator = await operatorAfterUpgrade();
    const ours = await access(operator);
    operator.file('rooms.csv', 'id,name,room\nanna,Anna Müller,9');
    await operator.run('residents import rooms.csv --setting maple');
    expect(await warningsOf(operator, nightly())).toHaveLength(5);
    expect(await access(operator)).toEqual(ours);
    expect((await operator.stored()).residents).toMatchObject([
      { addedAt: null },
    ]);
  });

  test('is the file’s own once a file has agreed with it', async () => {
    const operator = await operatorAfterUpgrade();
    const agreeing = nightly({
      resident: { familyCode: 'NEWC2345', status: 'deactivated' },
      user: {
        password: NEW_PASSWORD,
        memberships: [{ settingId: 'maple', role: 'regular', active: false }],
      },
    });
    expect(await warningsOf(operator, agreeing)).toEqual([]);
    expect(await warningsOf(operator, nightly())).toEqual([]);
    const after = await access(operator);
    expect(after).toMatchObject({
      familyCode: ANNA.familyCode,
      status: 'active',
      memberships: [{ role: 'admin', active: 1 }],
    });
    expect(await passwordFits(PASSWORD, after.passwordHash)).toBe(true);
  });
});
