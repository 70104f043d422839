import type { Problems } from '../problems';
import { readBirthDates, type DateOrder } from './birth-dates';
import { readTable } from './table';

/** A row's values. Those of empty cells are undefined. */
export interface RosterRow {
  place: string;
  id?: string;
  firstName: string;
  lastName: string;
  room?: string;
  birthDate?: string;
  status?: 'active' | 'deactivated';
  familyCode?: string;
  memberNames?: string[];
}

const STATUS_WORDS = new Map([
  ['aktiv', 'active'],
  ['inactive', 'deactivated'],
  ['inaktiv', 'deactivated'],
  ['deaktiviert', 'deactivated'],
]);

export const splitNames = (names: string): string[] =>
  names
    .split(/[;|\r\n]/)
    .map(name => name.trim())
    .filter(Boolean);

export function readRoster(
  text: string,
  dateOrder: DateOrder | undefined,
  problems: Problems,
): { rows: RosterRow[]; ignoredHeadings: string[] } {
  const table = readTable(text, problems);
  const birthDates = readBirthDates(
    table.rows.map(({ place, cells }) => ({ place, text: cells.birthDate })),
    dateOrder,
    problems,
  );
  const rows = table.rows.map(({ place, cells }, index) => {
    const status = cells.status.toLowerCase();
    return {
      place,
      id: cells.id || undefined,
      firstName: cells.firstName,
      lastName: cells.lastName,
      room: cells.room || undefined,
      birthDate: birthDates[index],
      status: (STATUS_WORDS.get(status) ??
        (status || undefined)) as RosterRow['status'],
      familyCode: cells.familyCode.toUpperCase() || undefined,
      memberNames: cells.memberNames
        ? splitNames(cells.memberNames)
        : undefined,
    };
  });
  return { rows, ignoredHeadings: table.ignoredHeadings };
}
