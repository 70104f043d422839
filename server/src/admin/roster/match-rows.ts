// Decides which stored resident each row is. A wrong match would give one family another's wall, so doubt stops the import.
import { fullName, nameKeys } from '@care/contract';
import type { ResidentRecord as Resident } from '../records/resident-changes';
import type { Problems } from '../problems';
import type { RosterRow } from './read-roster';

type Person = Pick<RosterRow, 'firstName' | 'lastName'> & {
  birthDate?: string | null;
};

const nameAndBirthKeys = (person: Person): string[] =>
  person.birthDate
    ? nameKeys(person).map(key => `${key} ${person.birthDate}`)
    : [];

/** Returns a look-up of the people who share a key with someone. It gives few: callers only tell none, one and more. */
function indexBy<Item extends Person>(
  people: Item[],
  keysOf: (person: Person) => string[],
): (person: Person) => Item[] {
  const index = new Map<string, Item[]>();
  for (const person of people)
    for (const key of keysOf(person))
      index.set(key, [...(index.get(key) ?? []), person].slice(0, 2));
  return person => [
    ...new Set(keysOf(person).flatMap(key => index.get(key) ?? [])),
  ];
}

const described = (resident: Resident): string =>
  `${fullName(resident)} (id ${resident.id}, born ${resident.birthDate ?? 'on an unknown date'})`;

function sameWord(one: string, other: string): boolean {
  const keysOf = (firstName: string) => nameKeys({ firstName, lastName: '' });
  return one === other || keysOf(one).some(key => keysOf(other).includes(key));
}

/** A row may correct a name or a birth date. Changing two of the three is what a renumbered sheet looks like. */
function isSomeoneElse(row: RosterRow, resident: Resident): boolean {
  const differences = [
    !sameWord(row.firstName, resident.firstName),
    !sameWord(row.lastName, resident.lastName),
    row.birthDate && resident.birthDate && row.birthDate !== resident.birthDate,
  ];
  return differences.filter(Boolean).length > 1;
}

function matchKnown(
  rows: RosterRow[],
  stored: Resident[],
  problems: Problems,
): Map<RosterRow, Resident> {
  const byId = new Map(stored.map(resident => [resident.id, resident]));
  const byCode = new Map(
    stored.map(resident => [resident.familyCode, resident]),
  );
  const byNameAndBirth = indexBy(stored, nameAndBirthKeys);
  const matches = new Map<RosterRow, Resident>();
  const claimedAt = new Map<Resident, string>();

  for (const row of rows) {
    const withId = byId.get(row.id ?? '');
    const withCode = byCode.get(row.familyCode ?? '');
    const alike = byNameAndBirth(row);
    const resident = withId ?? withCode ?? alike[0];
    if (!resident) continue;

    // An id or a code chooses among those whom the name and birth date fit, but never overrules them.
    const isChosen =
      (withId ?? withCode) && row.birthDate === resident.birthDate;
    const rival = [
      withCode,
      ...(isChosen && alike.length > 1 ? [] : alike),
    ].find(other => other && other !== resident);
    if (rival)
      problems.add(
        row.place,
        `it fits both ${described(resident)} and ${described(rival)}. Give it the id and family code of one of them.`,
      );
    else if (alike.length === 0 && isSomeoneElse(row, resident))
      problems.add(
        row.place,
        `its id or family code is that of ${described(resident)}, but it describes someone else. Correct the row, or change the resident with "resident set".`,
      );
    else if (claimedAt.has(resident))
      problems.add(
        row.place,
        `${claimedAt.get(resident)} is also ${described(resident)}. Keep one of the two.`,
      );
    claimedAt.set(resident, row.place);
    matches.set(row, resident);
  }
  return matches;
}

/** Gives the stored resident of each row that has one. The other rows are new residents. */
export function matchRows(
  rows: RosterRow[],
  stored: Resident[],
  problems: Problems,
): Map<RosterRow, Resident> {
  const matches = matchKnown(rows, stored, problems);
  const matched = new Set(matches.values());
  const absentNamesakes = indexBy(
    stored.filter(resident => !matched.has(resident)),
    nameKeys,
  );
  const rowsWithName = indexBy(rows, nameKeys);
  const rowsWithNameAndBirth = indexBy(rows, nameAndBirthKeys);

  for (const row of rows.filter(row => !matches.has(row))) {
    const [namesake] = absentNamesakes(row);
    const twin = (row.birthDate ? rowsWithNameAndBirth : rowsWithName)(
      row,
    ).find(other => other !== row);
    if (namesake)
      problems.add(
        row.place,
        `it may or may not be ${described(namesake)}. If it is, put that id or family code in the row. If not, add the new resident with "resident add" first.`,
      );
    else if (twin && !row.id && !row.familyCode)
      problems.add(
        row.place,
        `${twin.place} is also ${fullName(row)}. If they are two people, give each an id or a different birth date.`,
      );
  }
  return matches;
}
