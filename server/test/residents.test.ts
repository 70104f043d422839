import { inRoomOrder, searchResidents } from '@care/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { batchesOf } from '../src/database/batches';
import { rosterQuery } from '../src/residents/residents.service';
import { messageRow, RESIDENTS, residentRow } from './support/fixtures';
import { homeForEachTest, idsOf } from './support/suite';

const home = homeForEachTest();
const roster = async (query = '', caller = home.regular) =>
  (await caller.get(`/residents?${query}`)).body.items;
const addResidents = rows =>
  home.standIn.database.write(async tx => {
    for (const batch of batchesOf(rows))
      await tx.insertInto('residents').values(batch).execute();
  });

test("the roster is the setting's residents in room order, by status if asked", async () => {
  expect(idsOf(await roster('status=&q='))).toEqual([
    'anna',
    'bert',
    'noel',
    'dora',
  ]);
  expect(idsOf(await roster('status=active'))).toEqual([
    'anna',
    'bert',
    'noel',
  ]);
  expect(idsOf(await roster('status=deactivated&q=sample'))).toEqual(['dora']);
});

test('a profile has the family, and null for what is not known', async () => {
  const [anna, , noel] = await roster();
  expect(anna).toEqual({
    id: 'anna',
    settingId: 'maple',
    firstName: 'Anna',
    knownAs: null,
    unit: null,
    photoConsent: 'all',
    lastName: 'Sample',
    room: '2',
    birthDate: '1938-03-01',
    photoUrl: null,
    status: 'active',
    familyCode: 'ANNA7777',
    familyId: 'family-anna',
    memberNames: ['Relative of Anna'],
    lastMessageAt: null,
    awaitsReview: false,
    addedAt: null,
    codeLastUsedAt: null,
    codeNotUsedYet: true,
    photoConsentRecorded: true,
    photoConsentSince: null,
  });
  expect(noel).toMatchObject({
    birthDate: null,
    familyId: null,
    memberNames: [],
  });
  expect((await home.regular.get('/residents/anna')).body).toEqual(anna);
});

test('codes never leave the server for a contributor where the setting says so', async () => {
  const { familyCode } = RESIDENTS.anna;
  const showsCode = async caller => {
    const replies = [
      await roster('', caller),
      (await caller.get('/residents/anna')).body,
    ];
    return replies.map(reply => JSON.stringify(reply).includes(familyCode));
  };
  expect(await showsCode(home.contributor)).toEqual([true, true]);
  await home.standIn.database.write(tx =>
    tx.updateTable('careSettings').set({ contributorSeesCodes: 0 }).execute(),
  );
  expect(await showsCode(home.contributor)).toEqual([false, false]);
  expect(await showsCode(home.regular)).toEqual([true, true]);
  expect(await roster(`q=${familyCode}`)).toEqual([]);
});

test('a reply to `q` says why each resident matched, and marks near matches', async () => {
  await addResidents([
    residentRow('margaret', { lastName: 'Thompson', knownAs: 'Peggy' }),
  ]);
  expect(await roster('q=peggy')).toMatchObject([
    { id: 'margaret', match: { field: 'knownAs', text: 'Peggy', near: false } },
  ]);
  expect(await roster('q=Margret')).toMatchObject([
    { id: 'margaret', match: { field: 'name', near: true } },
  ]);
  expect((await roster('q='))[0]).not.toHaveProperty('match');
});

test('a true match under the other status keeps near matches away', async () => {
  await addResidents([residentRow('cora')]);
  expect(idsOf(await roster('status=active&q=Nora'))).toContain('cora');
  expect(await roster('status=active&q=Dora')).toEqual([]);
});

test('an erased resident is neither listed nor found', async () => {
  await addResidents([
    residentRow('gone', { erasedAt: '2021-01-01T00:00:00.000Z' }),
  ]);
  expect(idsOf(await roster())).not.toContain('gone');
  expect((await home.regular.get('/residents/gone')).status).toBe(404);
});

test("a resident's news is their newest published personal message, and whether one awaits review", async () => {
  const { familyId } = RESIDENTS.anna;
  const news = async () =>
    (await roster('status=active', home.contributor)).map(resident => [
      resident.lastMessageAt,
      resident.awaitsReview,
    ]);
  const NONE = [null, false];

  await home.admin.send();
  await home.regular.send();
  const first = await home.admin.send({ familyId });
  const second = await home.regular.send({ familyId });
  const third = await home.regular.send({ familyId });
  expect(await news()).toEqual([[first.publishedAt, true], NONE, NONE]);

  await home.admin.reject(third.id);
  const { publishedAt } = (await home.admin.approve(second.id)).body;
  expect(await news()).toEqual([[publishedAt, false], NONE, NONE]);

  await home.admin.remove(second.id);
  expect(await news()).toEqual([[first.publishedAt, false], NONE, NONE]);
});

test('the roster reads messages only through the indexes of family walls and the review queue', async () => {
  const { database } = home.standIn;
  const { familyId } = RESIDENTS.anna;
  await database.write(async tx => {
    for (let batch = 0; batch < 4; batch++)
      await tx
        .insertInto('messages')
        .values(Array.from({ length: 500 }, () => messageRow({ familyId })))
        .execute();
    await sql`analyze`.execute(tx);
  });
  const explain = sql.raw(
    process.env.TEST_DATABASE_URL ? 'explain' : 'explain query plan',
  );
  const query = rosterQuery(database.read, 'maple');
  const { rows } = await sql`${explain} ${sql.raw(
    query.compile().sql.replace(/\?|\$\d/g, "'maple'"),
  )}`.execute(database.read);

  const steps = rows
    .map(row => row.detail ?? row['QUERY PLAN'])
    .filter(step => /(SEARCH|SCAN|on) messages/.test(step));
  expect(
    steps.map(step => /familyWall|reviewQueue/.exec(step)?.[0]).sort(),
  ).toEqual(['familyWall', 'reviewQueue']);
});

test('a large roster comes whole and compressed, and a small one as it is', async () => {
  const encoding = async () =>
    (await home.regular.get('/residents')).headers.get('content-encoding');
  expect(await encoding()).toBeNull();
  await addResidents(
    Array.from({ length: 2000 }, (_, n) =>
      residentRow(`r${n}`, { familyCode: `${n}` }),
    ),
  );
  expect(await encoding()).toBe('gzip');
  expect(await roster()).toHaveLength(2004);
});

test("the server's search agrees with the app's", async () => {
  const NAMES = [
    'Müller',
    'Mueller',
    'O’Brien',
    'Weiß',
    'Søren',
    'Łukasz',
    'Anne-Marie',
    'Σοφία',
    'Иванов',
    'فاطمة',
    '王',
    '100%',
    'a_b',
  ];
  const ROOMS = [null, '2', '12', '12a', 'B 7'];
  await addResidents(
    NAMES.flatMap((firstName, n) =>
      ROOMS.map((room, m) =>
        residentRow(`r${n}-${m}`, {
          firstName,
          lastName: NAMES[(n + m * 3) % NAMES.length],
          room,
          familyCode: `${n}-${m}`,
        }),
      ),
    ),
  );
  const inTheApp = inRoomOrder((await roster()).reverse());

  const known = fc.constantFrom(
    ...NAMES,
    '12',
    '12a',
    'b7',
    'muller',
    "o'b",
    'WEISS',
  );
  const word = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(known, fc.nat(8))
        .map(([name, cut]) => name.slice(0, cut + 1)),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }) },
  );
  const agrees = fc.asyncProperty(
    fc.array(word, { maxLength: 2 }),
    async words => {
      const q = words.join(' ');
      expect(idsOf(await roster(`${new URLSearchParams({ q })}`))).toEqual(
        searchResidents(inTheApp, q).map(({ resident }) => resident.id),
      );
    },
  );
  await fc.assert(agrees, { seed: 6, numRuns: 150 });
});

test("an administrator reads the setting's profile", async () => {
  expect((await home.admin.get('/settings/maple')).body).toEqual({
    id: 'maple',
    name: 'Maple Example House',
    photoUrl: null,
    description: 'A home that exists only in tests.',
    visitingHours: '10:00 to 18:00',
    familyContact: 'office@example.org',
    contributorSeesCodes: true,
  });
});
