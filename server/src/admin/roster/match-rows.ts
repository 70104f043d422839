// Decides which stored resident each row is. A wrong match would give one family another's wall, so doubt stops the import.
import { fullName } from '@care/contract';
import type { Queries } from '../../database/engine';
import type { Problems } from '../problems';
import {
  described,
  indexBy,
  indexByTraits,
  mayBeResident,
} from '../records/identity';
import { keysOfName } from '../records/names';
import { refuseOtherSettingsFile } from '../records/other-setting';
import type { ResidentRecord } from '../records/resident-changes';
import type { RosterRow } from './read-roster';

type Person = Pick<RosterRow, 'firstName' | 'lastName' | 'birthDate'>;

const nameKeys = (person: Person): string[] => keysOfName(fullName(person));

const nameAndBirthKeys = (person: Person): string[] =>
  person.birthDate
    ? nameKeys(person).map(key => `${key} ${person.birthDate}`)
    : [];

/** Gives the stored resident of each row that has one: by id or family code, or else by name and birth date. */
export function matchRows(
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
    const named = [
      byId.get(row.id ?? ''),
      byCode.get(row.familyCode ?? ''),
    ].flatMap(resident => resident ?? []);
    const [resident, rival] =
      named.length > 0 ? new Set(named) : byNameAndBirth(row);
    if (!resident) continue;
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

/** A new row must not be an `absent` resident, nor another of the file's `rows` again. */
export function checkNewRows(
  newRows: RosterRow[],
  rows: RosterRow[],
  absent: ResidentRecord[],
  problems: Problems,
): void {
  if (newRows.length === 0) return;
  const absentWithName = indexBy(absent, nameKeys);
  const absentWithTraits = indexByTraits(absent);
  const rowsWithName = indexBy(rows, nameKeys);
  const rowsWithNameAndBirth = indexBy(rows, nameAndBirthKeys);

  for (const row of newRows) {
    const [alike] = [...absentWithName(row), ...absentWithTraits(row)];
    const double = (row.birthDate ? rowsWithNameAndBirth : rowsWithName)(
      row,
    ).find(other => other !== row);
    if (alike) problems.add(row.place, mayBeResident(alike));
    else if (double && !row.id && !row.familyCode)
      problems.add(
        row.place,
        `${double.place} is also ${fullName(row)}. If they are two people, give each an id or a different birth date.`,
      );
  }
}

export async function refuseOtherSettingsRoster(
  tx: Queries,
  newRows: RosterRow[],
  rowCount: number,
  settingId: string,
): Promise<void> {
  if (newRows.length <= rowCount / 2) return;
  const elsewhere = await tx
    .selectFrom('residents')
    .select(['settingId', 'firstName', 'lastName', 'birthDate'])
    .where('settingId', '<>', settingId)
    .where('status', '=', 'active')
    .execute();
  const namesakes = indexBy(elsewhere, nameKeys);
  const withNameAndBirth = indexBy(elsewhere, nameAndBirthKeys);
  refuseOtherSettingsFile(
    rowCount,
    newRows.map(row =>
      [
        ...withNameAndBirth(row),
        ...namesakes(row).filter(other => !other.birthDate || !row.birthDate),
      ].map(other => other.settingId),
    ),
    'If they have moved, deactivate them there first.',
  );
}
