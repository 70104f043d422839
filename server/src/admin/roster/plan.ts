import { fullName } from '@care/contract';
import type { ResidentRecord as Resident } from '../records/resident-changes';
import { Problems, quoted } from '../problems';
import {
  checkRecords,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import { applyChanges, newcomer } from '../records/resident-changes';
import { counted } from '../terminal';
import { matchRows } from './match-rows';
import type { RosterRow } from './read-roster';

const COLUMN_NAMES: Record<string, string> = {
  firstName: 'first name',
  lastName: 'last name',
  birthDate: 'birth date',
  familyCode: 'family code',
  memberNames: 'family members',
  residentId: 'id',
};
const CHANGEABLE = [
  'firstName',
  'lastName',
  'room',
  'birthDate',
  'status',
  'memberNames',
] as const;

export interface RosterPlan {
  records: CheckedRecords;
  /** A line for each resident who is added, changed or absent from the file. */
  lines: string[];
  summary: string;
}

const columnName = (field: string): string => COLUMN_NAMES[field] ?? field;
const shown = (value: string | string[] | null): string =>
  [value ?? []].flat().join('; ');

const withRoom = (
  person: Pick<RosterRow, 'firstName' | 'lastName'> & { room?: string | null },
): string => fullName(person) + (person.room ? `, room ${person.room}` : '');

function additionLine(row: RosterRow): string {
  const details = [
    row.birthDate && `born ${row.birthDate}`,
    row.status !== 'active' && row.status,
    row.memberNames && `family members ${shown(row.memberNames)}`,
  ];
  return `Add     ${[withRoom(row), ...details].filter(Boolean).join(', ')}`;
}

function differences(row: RosterRow, before: Resident): string[] {
  return CHANGEABLE.flatMap(field => {
    const [from, to] = [
      shown(before[field]),
      shown(row[field] ?? before[field]),
    ];
    return from === to
      ? []
      : `${columnName(field)} ${quoted(from)} → ${quoted(to)}`;
  });
}

/** What a roster would change in a setting. It refuses if any row is wrong or in doubt. */
export function planRoster(
  rows: RosterRow[],
  settingId: string,
  stored: Resident[],
): RosterPlan {
  const problems = new Problems();
  const matches = matchRows(rows, stored, problems);
  const entries: ({ place: string } & ReturnType<typeof applyChanges>)[] = [];
  const lines: string[] = [];

  for (const row of rows) {
    const { place, id, familyCode, ...changes } = row;
    const before = matches.get(row);
    if (!before) {
      entries.push({
        place,
        ...applyChanges(newcomer(settingId, id), { ...changes, familyCode }),
      });
      lines.push(additionLine(row));
      continue;
    }
    const changed = differences(row, before);
    if (changed.length > 0) {
      entries.push({ place, ...applyChanges(before, changes) });
      lines.push(`Change  ${fullName(before)}: ${changed.join(', ')}`);
    }
    if (familyCode && familyCode !== before.familyCode)
      lines.push(
        `Keep    ${fullName(before)}'s family code, which is not the one in ${place}`,
      );
  }

  const matched = new Set(matches.values());
  const absent = stored.filter(resident => !matched.has(resident));
  for (const resident of absent)
    lines.push(`Keep    ${withRoom(resident)}, who is not in the file`);

  const withFamily = entries.filter(entry => entry.family);
  const locate: Locator = (kind, index, path) => {
    const place =
      (kind === 'families' ? withFamily : entries)[index]?.place ?? '';
    return path ? `${place}, ${columnName(path.replace(/\..*/, ''))}` : place;
  };
  const added = rows.length - matches.size;
  return {
    records: checkRecords(
      {
        residents: entries.map(entry => entry.resident),
        families: withFamily.map(entry => entry.family),
      },
      locate,
      problems,
    ),
    lines,
    summary: `${counted(rows.length, 'row')}: ${added} new, ${entries.length - added} changed, ${rows.length - entries.length} unchanged. ${counted(absent.length, 'resident')} not in the file.`,
  };
}
