import fc from 'fast-check';
import {
  fullName,
  inRoomOrder,
  keptOutOfPhotos,
  namesakeIds,
  recipientProblem,
  searchResidents,
  shownName,
} from '../src';

/** Each entry is `first name|last name|room|known as|unit|relatives`, and is the resident's id too. */
const rosterOf = (entries: string[]) =>
  entries.map(id => {
    const [firstName, lastName, room, knownAs, unit, relatives] = id.split('|');
    return {
      id,
      firstName,
      lastName,
      room: room || null,
      knownAs: knownAs || null,
      unit: unit || null,
      memberNames: relatives?.split(',') ?? [],
    };
  });

const search = (entries: string[], query: string) =>
  searchResidents(inRoomOrder(rosterOf(entries)), query);

const found = (entries: string[], query: string, { near = false } = {}) =>
  search(entries, query)
    .filter(({ match }) => !!match?.near === near)
    .map(({ resident }) => resident.id);

describe('finding a resident the way people type', () => {
  const typed = {
    'Märchen|Müller|1': [
      'müller',
      'muller',
      'mueller',
      'MÜLLER',
      'mu\u0308ller',
      'müll',
      'maerchen muller',
      '  müller   märchen ',
      'Müller, Märchen',
    ],
    'Fabel|Kroeger|2': ['kroeger', 'kröger'],
    'Probe|Straußfeder|3': ['strauß', 'strauss', 'STRAUẞ'],
    'Søren|Påskehare|4': ['søren', 'soren', 'soeren', 'paske', 'paaske'],
    'Łucja|Przykładowa|5': ['lucja', 'przykladowa'],
    'Story|O’Brook|6': ['obrook', "o'brook", 'o’brook', 'o brook', 'brook'],
    "Conte|D'Été|7": ['dete', 'd’ete', "d'été"],
    'Anne-Fable|Tall-Tale|8': ['anne-fable', 'anne fable', 'annefable', 'tale'],
    'Σωσίας|Μύθος|9': ['μυθος', 'ΜΥΘΟΣ', 'μυθοσ', 'σωσ'],
    'Алёнушка|Сказкина|10': ['аленушка', 'СКАЗК'],
    'أُسْطورة|حكاية|11': ['اسطوره', 'حكـــاية', 'حکایه'],
    '悟空|孙|13': ['孙', '孙悟空', '孙悟', '悟空 孙'],
    'Işıl|İnci|14': ['isil', 'inci', 'IŞIL'],
    'Tom|Thumb|12a': ['12a', '12A', '12 a', '12-a', '１２a', 'tom 12', '١٢a'],
  };
  const everyone = Object.keys(typed);

  test.each(
    Object.entries(typed).flatMap(([entry, queries]) =>
      queries.map(query => [query, entry]),
    ),
  )('“%s” finds %s alone', (query, entry) => {
    expect(found(everyone, query)).toEqual([entry]);
  });

  test('every word must match', () => {
    expect(found(everyone, 'tom müller')).toEqual([]);
  });

  test.each(['', '   ', '-', '’'])('“%s” lists everyone', query => {
    expect(found(everyone, query)).toHaveLength(everyone.length);
  });

  test('a family code is never matched', () => {
    const [tom] = rosterOf(['Tom|Thumb|1']);
    const roster = [{ ...tom, familyCode: 'K7M2PQ4X' }];
    expect(searchResidents(roster, 'K7M2PQ4X')).toEqual([]);
  });

  test('a word does not match across the end of one name and the start of the next', () => {
    expect(found(['Tom|Thumb|1'], 'mth')).toEqual([]);
  });
});

describe('finding a resident as staff know them', () => {
  const MARGARET = 'Margaret|Thompson|4|Peggy|Rose wing|Sue Fable,Tom Tale';
  const IAN = 'Ian|MacDonald|14||WB 4|Kirsty MacDonald';
  const ANDREW = 'Andrew|Thompson|40';
  const FRAUKE = 'Frauke|Herr|B12';
  const everyone = [MARGARET, IAN, ANDREW, FRAUKE];

  test.each([
    ['Mrs Thompson', MARGARET, 'name', false],
    ['Dr. Thompson', MARGARET, 'name', false],
    ['Frau Thompson', MARGARET, 'name', false],
    ['room 4', MARGARET, 'name', false],
    ['Zimmer Nr. 4', MARGARET, 'name', false],
    ['zi4', MARGARET, 'name', false],
    ['thompson room 40', ANDREW, 'name', false],
    ['room 12', FRAUKE, 'name', false],
    ['Frau', FRAUKE, 'name', false],
    ['Frau Herr', FRAUKE, 'name', false],
    ['Peggy', MARGARET, 'knownAs', false],
    ['thompson peg', MARGARET, 'knownAs', false],
    ['rose wing', MARGARET, 'unit', false],
    ['wb4', IAN, 'unit', false],
    ['Sue Fable', MARGARET, 'relative', false],
    ['Margret', MARGARET, 'name', true],
    ['Thomson', MARGARET, 'name', true],
    ['Mrs Margret Tomson', MARGARET, 'name', true],
    ['Margre', MARGARET, 'name', true],
    ['McDonald', IAN, 'name', true],
    ['Mc Donald', IAN, 'name', true],
    ['Ain', IAN, 'name', true],
    ['Pegy', MARGARET, 'knownAs', true],
    ['Kirstie', IAN, 'relative', true],
  ])('“%s” finds %s first, by %s; near: %s', (query, id, field, near) => {
    expect(search(everyone, query)[0]).toMatchObject({
      resident: { id },
      match: { field, near },
    });
  });

  test('a match names the one relative who matched', () => {
    expect(search(everyone, 'tale')[0].match.text).toBe('Tom Tale');
  });

  test('the names of two people do not add up to a match', () => {
    for (const query of ['Sue Tale', 'Margaret Fable'])
      expect(found(everyone, query)).toEqual([]);
  });

  test('a resident comes before the relative of another', () => {
    const sue = 'Susan|Fableton|9';
    expect(found([MARGARET, sue], 'fable')).toEqual([sue, MARGARET]);
  });

  test('slips are not forgiven when someone truly matches', () => {
    const margret = 'Margret|Tale|9';
    expect(search([MARGARET, margret], 'Margret')).toHaveLength(1);
    expect(found([MARGARET, margret], 'Margret')).toEqual([margret]);
  });

  test('a match by relative or unit does not hide a near match by name', () => {
    const steven = 'Steven|Clarke|1';
    const others = [
      'Al|Adin|2|||Stephen Adin',
      'Bo|Peep|3||Stephen House',
      'Cy|Clops|4|||Steven Clops',
    ];
    expect(search([steven, ...others], 'Stephen')).toMatchObject([
      { resident: { id: others[0] }, match: { near: false } },
      { resident: { id: others[1] }, match: { near: false } },
      { resident: { id: steven }, match: { near: true } },
    ]);
  });

  test('Muller finds Mueller too, after Müller', () => {
    const [otto, eva] = ['Otto|Mueller|1', 'Eva|Müller|2'];
    expect(found([otto, eva, 'Al|Miller|3'], 'Muller')).toEqual([eva, otto]);
  });

  test.each([
    ['Dottie', 'Dorothy|Tale|3|Dot'],
    ['Lenny', 'Len|Fable|4'],
    ['lenny fable', 'Len|Fable|4'],
  ])('the pet name “%s” finds %s first', (query, id) => {
    const roster = ['Lottie|Tale|1', 'Jenny|Fable|2', id];
    expect(found(roster, query, { near: true })[0]).toBe(id);
  });

  test('fewer slips come first, and a swap is one', () => {
    const [two, swap] = ['Al|Barkin|1', 'Al|Martin|2'];
    expect(found([two, swap], 'Amrtin', { near: true })).toEqual([swap]);
    expect(found([two, swap], 'Matrin', { near: true })[0]).toBe(swap);
    expect(found([two, swap], 'Bartun', { near: true })).toEqual([two, swap]);
  });

  test.each(['41', 'room 5', 'Thompson 5', 'Thomson 14', 'B21', 'wb 5'])(
    'the number in “%s” is not forgiven',
    query => expect(search(everyone, query)).toEqual([]),
  );

  test('room 4 is neither room 14 nor unit 4', () => {
    expect(found(everyone, 'room 4')).toEqual([MARGARET, ANDREW]);
  });

  test.each(['Mrs', 'room '])('“%s” alone hides nobody', query => {
    expect(found(everyone, query)).toHaveLength(everyone.length);
  });
});

describe('the order of results', () => {
  test('an exact room comes before rooms that start with it', () => {
    const [inside, starts, exact] = ['A|A|1-112', 'B|B|2-120', 'C|C|12'];
    expect(found([inside, starts, exact], '12')).toEqual([exact, starts]);
  });

  test('an exact name comes first, whatever its room', () => {
    const rooms = ['Joann|Fable|1', 'Annabel|Fable|2', 'Ann|Fable|3'];
    expect(found(rooms, 'ann')).toEqual(rooms.toReversed());
    expect(found(rooms, 'fable ann')).toEqual(rooms.toReversed());
  });

  test('rooms sort naturally, and residents without one come last', () => {
    const rooms = ['2', '007', '10', '12', '12a', '12 B', '100', 'A2', 'a10'];
    const ordered = [...rooms.map(room => `Tom|Thumb|${room}`), 'Al|Adin'];
    expect(found(ordered.toReversed(), '')).toEqual(ordered);
  });

  test('a shared room sorts by last name, without regard to accents', () => {
    const ordered = ['Zed|Äsop|1', 'Al|Bär|1', 'Bo|Bär|1'];
    expect(found(ordered.toReversed(), '')).toEqual(ordered);
  });
});

describe('for any roster', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'abeouüößłÉ王я -’'),
    maxLength: 6,
  });
  const roster = fc.uniqueArray(
    fc.tuple(name, name, fc.nat(30)).map(parts => parts.join('|')),
    { minLength: 1 },
  );
  const check = property => fc.assert(property, { seed: 1, numRuns: 200 });

  test('each resident is found at every keystroke of their name and room', () => {
    check(
      fc.property(roster, entries => {
        const whole = entries[0].replaceAll('|', ' ');
        for (let length = 0; length <= whole.length; length++)
          expect(found(entries, whole.slice(0, length))).toContain(entries[0]);
      }),
    );
  });

  test('the result does not depend on the order of the roster', () => {
    check(
      fc.property(roster, name, (entries, query) => {
        expect(found(entries.toReversed(), query)).toEqual(
          found(entries, query),
        );
      }),
    );
  });
});

describe('namesakes', () => {
  const marked = entries => [...namesakeIds(rosterOf(entries))].sort();

  test.each([
    [['Tom|Thumb|1', 'Tom|Thumb|2', 'tom|THUMB|3']],
    [['Eva|Mueller|1', 'Eva|Muller|2', 'Eva|Müller|3']],
    [["Pat|O'Brook|1", 'Pat|O’Brook|2']],
    [['Anne Fable|Tale|1', 'Anne-Fable|Tale|2']],
    [['Margaret|Tale|1|Peggy', 'Peggy|Tale|2']],
    [['Margaret|Tale|1|Peggy', 'Marjorie|Tale|2|Peggy']],
    [['Margaret|Tale|1|Peggy Fable', 'Peggy|Fable|2']],
  ])('%j could be taken for each other', entries => {
    expect(marked([...entries, 'Al|Adin|9'])).toEqual(entries);
  });

  test('a shared first or last name is not enough', () => {
    expect(marked(['Tom|Thumb', 'Tom|Tit', 'Al|Thumb'])).toEqual([]);
  });

  test('nobody is their own namesake', () => {
    expect(marked(['Tom|Thumb|1|Tom'])).toEqual([]);
  });
});

test.each([
  ['Margaret|Tale||Peggy', 'Margaret Tale (Peggy)'],
  ['Margaret|Tale||Marg', 'Margaret Tale (Marg)'],
  ['Margaret|Tale||Margaret', 'Margaret Tale'],
  ['Margaret|Tale', 'Margaret Tale'],
])('%s is shown as %s', (entry, name) => {
  expect(shownName(rosterOf([entry])[0])).toBe(name);
});

test.each([
  [undefined, ['none', 'family_only', 'left']],
  ['all', ['none', 'family_only', 'left']],
  ['family_only', ['none', 'left']],
  ['none', ['none', 'family_only', 'left']],
])('photos for the family of %s must not show %j', (recipientId, ids) => {
  const residents = [
    {
      id: 'left',
      photoConsent: 'none',
      photoConsentRecorded: true,
      status: 'deactivated',
    },
    {
      id: 'left, never asked',
      photoConsent: 'family_only',
      photoConsentRecorded: false,
      status: 'deactivated',
    },
    ...['all', 'none', 'family_only'].map(id => ({
      id,
      photoConsent: id,
      status: 'active',
    })),
  ];
  expect(keptOutOfPhotos(residents, recipientId).map(r => r.id)).toEqual(ids);
});

test('a resident with one name has no stray space', () => {
  expect(fullName({ firstName: '', lastName: 'Thumb' })).toBe('Thumb');
});

test.each([
  ['active', 'f1', null],
  ['active', null, 'no_family'],
  ['deactivated', 'f1', 'deactivated'],
])('writing to a resident who is %s with family %s: %s', (...row) => {
  const [status, familyId, problem] = row;
  expect(recipientProblem({ status, familyId })).toBe(problem);
});
