// What rosters and staff lists have in common: names, who has left, and rows that are nobody.
import { plainWords, type ResidentStatus } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import { quoted, type Problems } from '../problems';
import type { ImportReport } from '../records/import-report';
import { RESIDENT_FIELDS } from '../records/resident-fields';
import { SheetDates } from './dates';
import { Headings, type Column } from './headings';
import { kindOfRow } from './not-people';
import { MOST_PEOPLE, type SheetFlags } from './options';
import { LEAVING, leavingCells, readStatus } from './status';
import { readTable, tooManyRows, type Table } from './table';
import { splitName, type NameParts } from './whole-names';
import { list } from './words';

const NAME_COLUMNS = {
  firstName: RESIDENT_FIELDS.firstName,
  lastName: RESIDENT_FIELDS.lastName,
  /** Beside a first name it is the last name, as in German, and beside a last name the first. */
  name: { label: 'name', headings: [] },
  wholeName: {
    label: 'full name',
    headings: list(
      'resident, resident name, residents name, name of resident, client, client name, service user, staff name, staff member, employee, employee name, display name, first and last name, first name last name, ' +
        'Bewohner, Bewohner/in, Bewohnername, Name des Bewohners, Mitarbeiter, Mitarbeiter/in, Vor- und Nachname, Vorname Name, Vorname Nachname',
    ),
  },
  reversedName: {
    label: 'last name, first name',
    headings: list(
      'last first, name last first, surname first name, surname forename, Name Vorname, Nachname Vorname',
    ),
  },
} satisfies Record<string, Column>;

type NameColumn = keyof typeof NAME_COLUMNS;
type CommonColumn = NameColumn | 'status' | 'leaving';

/** The columns that may hold the name, from the most telling. */
const NAME_LAYOUTS: NameColumn[][] = [
  ['firstName', 'lastName'],
  ['firstName', 'name'],
  ['name', 'lastName'],
  ['reversedName'],
  ['wholeName'],
  ['name'],
];

const layoutOf = (found: { has(column: NameColumn): boolean }) =>
  NAME_LAYOUTS.find(layout => layout.every(column => found.has(column)));

/** What people and exports write in place of nothing. */
const PLACEHOLDER = /^(\p{Pd}+|\?+|n\/a|n\.a\.|null|unknown|unbekannt)$/iu;
const FORMULA_ERROR = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;

export interface PersonRow<Name extends string> extends NameParts {
  place: string;
  /** The cell that the names were split from, if the sheet has one column for both. */
  wholeName?: string;
  status?: ResidentStatus;
  /** Empty for a column that the sheet lacks. */
  cells: Record<Name, string>;
}

const SKIPPED = { total: 'a total', vacant: 'vacant', note: 'a note' };

function checkHeadings<Name extends string>(
  { headings, positions, rows }: Table<Name>,
  columns: [Name, Column][],
  report: ImportReport,
): void {
  const read = new Set([...positions.values()].flat());
  const unread = headings.filter((heading, at) => heading && !read.has(at));
  for (const [name, { label, isRequired, resembles }] of columns) {
    if (positions.has(name)) continue;
    if (isRequired)
      throw new SetupError(
        `The sheet needs a column with the heading "${label}".`,
      );
    const alike = unread.find(heading =>
      resembles?.test(plainWords(heading).join(' ')),
    );
    if (alike)
      throw new SetupError(
        `The column ${quoted(alike)} may hold the ${label}. If it does, rename it "${label}" and check its values. If not, delete it.`,
      );
  }
  if (unread.length > 0)
    report.warnings.push(
      `these columns were not read: ${unread.map(quoted).join(', ')}.`,
    );
  const stray = rows.find(({ cells }) =>
    cells.some((cell, at) => cell && !headings[at]),
  );
  if (stray)
    report.warnings.push(
      `cells under no heading were not read, as in ${stray.place}.`,
    );
}

/** Reads a list of people with the given columns besides those of name and status. It reports what it skips. */
export async function readPeople<Own extends string>(
  file: string,
  flags: SheetFlags,
  ownColumns: Record<Own, Column>,
  report: ImportReport,
  problems: Problems,
): Promise<{ people: PersonRow<Own>[]; dates: SheetDates }> {
  type Name = Own | CommonColumn;
  const columns = {
    ...NAME_COLUMNS,
    status: RESIDENT_FIELDS.status,
    leaving: LEAVING,
    ...ownColumns,
  } as Record<Name, Column>;
  const entries = Object.entries(columns) as [Name, Column][];
  const table = await readTable(
    file,
    flags,
    new Headings(columns, found => Boolean(layoutOf(found))),
    problems,
  );
  const layout = layoutOf(table.positions) ?? [];
  for (const column of Object.keys(NAME_COLUMNS) as NameColumn[])
    if (!layout.includes(column)) table.positions.delete(column);
  checkHeadings(table, entries, report);
  const hasOtherColumns = table.headings.filter(Boolean).length > layout.length;

  function cellOf(row: string[], name: Name, place: string): string {
    const { label, joiner, isLiteral } = columns[name];
    const texts = (table.positions.get(name) ?? []).map(at => row[at] ?? '');
    const failed = texts.find(text => FORMULA_ERROR.test(text));
    if (failed)
      problems.add(
        `${place}, ${label}`,
        `${quoted(failed)} is a spreadsheet's error. Put the value there.`,
      );
    return texts
      .filter(text => text && !failed && (isLiteral || !PLACEHOLDER.test(text)))
      .join(joiner);
  }

  const rows: {
    place: string;
    cells: Record<Name, string>;
    names: string[];
  }[] = [];
  for (const { place, cells: row } of table.rows) {
    const cells = Object.fromEntries(
      entries.map(([name]) => [name, cellOf(row, name, place)]),
    ) as Record<Name, string>;
    const names = layout.map(column => cells[column].replace(/\s+/g, ' '));
    const filled = row.filter(Boolean);
    const isPersonal = entries.some(
      ([name, column]) => column.isPersonal && cells[name],
    );
    const kind = kindOfRow({
      name: names.join(' '),
      filled,
      isPersonal,
      hasOtherColumns,
    });
    if (kind === 'person') rows.push({ place, cells, names });
    else if (kind === 'nameless')
      problems.add(
        place,
        'it has details of a person, but no name. Add the name, or delete the row.',
      );
    else if (kind === 'doubtful')
      problems.add(
        place,
        `${quoted(filled.join())} stands alone, like a heading or a note. Delete the row or, if it is a person, fill in another of its cells.`,
      );
    else
      report.list(
        'Skip',
        `${place}, which is ${SKIPPED[kind]}: ${quoted(filled.join(', '))}`,
      );
    if (rows.length > MOST_PEOPLE) throw tooManyRows();
  }

  const dateColumns = entries
    .filter(([, column]) => column.isDate)
    .map(([name]) => name);
  const dates = new SheetDates(
    rows.flatMap(({ place, cells }) =>
      [
        ...dateColumns.map(name => cells[name]),
        ...leavingCells(cells.leaving),
      ].map(text => ({ place, text })),
    ),
    flags.dateOrder,
    problems,
  );
  const people = rows.flatMap(
    ({ place, cells, names: [firstName = '', lastName] }) => {
      const parts =
        lastName === undefined
          ? splitName(firstName, layout.includes('reversedName'))
          : { firstName, lastName };
      if (!parts) {
        problems.add(
          place,
          `the name ${quoted(firstName)} has several commas. Write it like "Hale, Edith".`,
        );
        return [];
      }
      const status = readStatus(place, cells, dates, report, problems);
      return {
        ...parts,
        wholeName: lastName === undefined ? firstName : undefined,
        place,
        status,
        cells,
      };
    },
  );
  return { people, dates };
}
