import { residentFinder } from '@care/contract';
import fc from 'fast-check';
import { RESIDENTS, residentRow } from './support/fixtures';
import { homeForEachTest, idsOf } from './support/suite';

const home = homeForEachTest();
const roster = async (query = '', caller = home.regular) =>
  (await caller.get(`/residents?${query}`)).body.items;
const addResidents = rows =>
  home.standIn.database.write(tx =>
    tx.insertInto('residents').values(rows).execute(),
  );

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
  const inTheApp = residentFinder((await roster()).reverse());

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
        idsOf(inTheApp(q)),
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
