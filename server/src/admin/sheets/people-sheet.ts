// What rosters and staff lists have in common: names, who has left, and rows that are nobody.
import type { ResidentStatus } from '@care/contract';
import { quoted, type Problems } from '../problems';
import type { ImportReport } from '../records/import-report';
import { RESIDENT_FIELDS } from '../records/resident-fields';
import { cellsByColumn, checkHeadings } from './columns';
import { SheetDates } from './dates';
import { Headings, type Column } from './headings';
import { layoutOf, NAME_COLUMNS, type NameColumn } from './name-columns';
import { isPerson } from './not-people';
import { MOST_PEOPLE, type SheetFlags } from './options';
import { dateTexts, LEAVING, readStatus } from './status';
import { readTable, tooManyRows } from './table';
import { splitName, type NameParts } from './whole-names';

const COMMON_COLUMNS = {
  ...NAME_COLUMNS,
  status: RESIDENT_FIELDS.status,
  leaving: LEAVING,
};

interface RowName extends NameParts {
  /** The cell that the names were split from, if the sheet has one column for both. */
  wholeName?: string;
}

export interface PersonRow<Name extends string> extends RowName {
  place: string;
  status?: ResidentStatus;
  /** Empty for a column that the sheet lacks. */
  cells: Record<Name, string>;
}

function readName(
  place: string,
  names: string[],
  layout: NameColumn[],
  problems: Problems,
): RowName {
  const [first = '', lastName] = names;
  if (lastName !== undefined) return { firstName: first, lastName };
  const parts = splitName(first, layout.includes('reversedName'));
  if (!parts)
    problems.add(
      place,
      `the name ${quoted(first)} has several commas. Write it like "Hale, Edith".`,
    );
  return { firstName: first, lastName: '', ...parts, wholeName: first };
}

/** Reads a list of people with the given columns besides those of name and status. It reports what it skips. */
export async function readPeople<Own extends string>(
  file: string,
  flags: SheetFlags,
  ownColumns: Record<Own, Column>,
  report: ImportReport,
): Promise<{ people: PersonRow<Own>[]; dates: SheetDates }> {
  type Name = Own | keyof typeof COMMON_COLUMNS;
  const { problems } = report;
  const byName = { ...COMMON_COLUMNS, ...ownColumns } as Record<Name, Column>;
  const columns = Object.entries(byName) as [Name, Column][];
  const headings = new Headings(byName, found => Boolean(layoutOf(found)));
  const table = await readTable(file, flags, headings, problems);
  const layout = layoutOf(table.positions) ?? [];
  for (const column of Object.keys(NAME_COLUMNS) as NameColumn[])
    if (!layout.includes(column)) table.positions.delete(column);
  checkHeadings(table, columns, report);

  const hasOtherColumns = table.headings.filter(Boolean).length > layout.length;
  const rows = table.rows.flatMap(row => {
    const { place } = row;
    const cells = cellsByColumn(row, table, columns, problems);
    const names = layout.map(column => cells[column].replace(/\s+/g, ' '));
    const outline = {
      place,
      name: names.join(' '),
      filled: row.cells.filter(Boolean),
      isPersonal: columns.some(
        ([name, { isPersonal }]) => isPersonal && cells[name],
      ),
      speaksOfAnId:
        columns.some(([name]) => name === 'id' && cells[name]) &&
        columns.some(([name, { headingSign }]) => headingSign && cells[name]),
      hasOtherColumns,
    };
    if (!isPerson(outline, report)) return [];
    if (row.isCutShort)
      problems.add(
        place,
        'the file ends in the middle of this row, so it may have been cut short. Save or copy it again. If it is whole, end it with a line break.',
      );
    return { place, cells, ...readName(place, names, layout, problems) };
  });
  if (rows.length > MOST_PEOPLE) throw tooManyRows();

  const dateCells = columns
    .filter(([, { isDate }]) => isDate)
    .flatMap(([name]) =>
      rows.flatMap(({ place, cells }) =>
        dateTexts(cells[name]).map(text => ({ place, text })),
      ),
    );
  const dates = new SheetDates(dateCells, flags.dateOrder, problems);
  const people = rows.map(row => ({
    ...row,
    status: readStatus(row.place, row.cells, dates, report),
  }));
  return { people, dates };
}
