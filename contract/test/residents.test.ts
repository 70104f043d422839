import fc from 'fast-check';
import {
  fullName,
  namesakeIds,
  recipientProblem,
  residentFinder,
} from '../src';

/** Each entry is `first name|last name|room`, and is the resident's id too. */
const rosterOf = (entries: string[]) =>
  entries.map(id => {
    const [firstName, lastName, room = null] = id.split('|');
    return { id, firstName, lastName, room };
  });

const found = (entries: string[], query: string) =>
  residentFinder(rosterOf(entries))(query).map(({ id }) => id);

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
    const find = residentFinder([{ ...tom, familyCode: 'K7M2PQ4X' }]);
    expect(find('K7M2PQ4X')).toEqual([]);
  });

  test('a word does not match across the end of one name and the start of the next', () => {
    expect(found(['Tom|Thumb|1'], 'mth')).toEqual([]);
  });
});

describe('the order of results', () => {
  test('an exact room comes before rooms that start with it or contain it', () => {
    const [inside, starts, exact] = ['A|A|1-112', 'B|B|2-120', 'C|C|12'];
    expect(found([inside, starts, exact], '12')).toEqual([
      exact,
      starts,
      inside,
    ]);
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
  ])('%j could be taken for each other', entries => {
    expect(marked([...entries, 'Al|Adin|9'])).toEqual(entries);
  });

  test('a shared first or last name is not enough', () => {
    expect(marked(['Tom|Thumb', 'Tom|Tit', 'Al|Thumb'])).toEqual([]);
  });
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
