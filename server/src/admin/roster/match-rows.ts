// Decides which stored resident each row is. A wrong match would give one family another's wall, so doubt stops the import.
import { fullName, nameKeys } from '@care/contract';
import type { Problems } from '../problems';
import {
  checkResidentIdentities,
  described,
  indexBy,
  type Claim,
} from '../records/identity';
import type { ResidentRecord } from '../records/resident-changes';
import type { RosterRow } from './read-roster';

type Person = Pick<RosterRow, 'firstName' | 'lastName' | 'birthDate'>;

const nameAndBirthKeys = (person: Person): string[] =>
  person.birthDate
    ? nameKeys(person).map(key => `${key} ${person.birthDate}`)
    : [];

function matchKnown(
  rows: RosterRow[],
  stored: ResidentRecord[],
  problems: Problems,
): Map<RosterRow, ResidentRecord> {
  const byId = new Map(stored.map(resident => [resident.id, resident]));
  const byCode = new Map(
    stored.map(resident => [resident.familyCode, resident]),
  );
  const byNameAndBirth = indexBy(stored, nameAndBirthKeys);
  const matches = new Map<RosterRow, ResidentRecord>();
  const claimedAt = new Map<ResidentRecord, string>();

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
  settingId: string,
  stored: ResidentRecord[],
  problems: Problems,
): Map<RosterRow, ResidentRecord> {
  const matches = matchKnown(rows, stored, problems);
  const claims = rows.map((row): Claim => ({
    ...row,
    settingId,
    stored: matches.get(row),
  }));
  checkResidentIdentities(claims, stored, problems);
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
