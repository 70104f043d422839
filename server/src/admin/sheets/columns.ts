// Reads a table by its known columns.
import { plainWords } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import { quoted, type Problems } from '../problems';
import type { ImportReport } from '../records/import-report';
import type { Column } from './headings';
import type { Table, TableRow } from './table';

/** What people and exports write in place of nothing. */
const PLACEHOLDER = /^(\p{Pd}+|\?+|n\/a|n\.a\.|null|unknown|unbekannt)$/iu;
const FORMULA_ERROR = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;
/** What a spreadsheet makes of a room such as 1.10 or 2-4: a date cell, or in CSV "01. Okt" and "4-Feb". */
const MADE_A_DATE =
  /^(\d{4}-\d\d-\d\d|\d\d?(\. |-)(Jan|Feb|Mar|Mrz|Apr|Ma[iy]|Ju[nl]|Aug|Sep|O[ck]t|Nov|De[cz]))$/;

/** A column that is not read must not hold a consent or a departure. */
function refuseSuspectColumn(
  { headings, rows }: Table<string>,
  at: number,
  columns: Column[],
): void {
  const heading = headings[at] ?? '';
  const words = plainWords(heading).join(' ');
  for (const { label, headingSign, cellSign } of columns) {
    const sign = headingSign?.test(words) ? /\S/ : cellSign;
    const row = sign && rows.find(({ cells }) => sign.test(cells[at] ?? ''));
    if (row)
      throw new SetupError(
        `The column ${quoted(heading)} may hold the ${label}, as in ${row.place}: ${quoted(row.cells[at] ?? '')}. ` +
          `If it does, rename it "${label}" and check its values. If not, add --skip-column ${quoted(heading)}.`,
      );
  }
}

/** Refuses a table that lacks a column or may hide one, and warns of what is not read. */
export function checkHeadings(
  table: Table<string>,
  columns: [string, Column][],
  report: ImportReport,
): void {
  const { headings, positions, rows } = table;
  for (const [name, { label, isRequired }] of columns)
    if (isRequired && !positions.has(name))
      throw new SetupError(
        `The sheet needs a column with the heading "${label}".`,
      );
  const read = new Set([...positions.values()].flat());
  const known = columns.map(([, column]) => column);
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  for (let at = 0; at < width; at += 1)
    if (!read.has(at)) refuseSuspectColumn(table, at, known);

  const unread = headings.filter((heading, at) => heading && !read.has(at));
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

function faultOf(text: string, { isDate }: Column): string | undefined {
  if (FORMULA_ERROR.test(text))
    return "is a spreadsheet's error. Put the value there.";
  if (text.startsWith('='))
    return 'is a formula with no stored value. Open the file in a spreadsheet program, and save it again.';
  if (!isDate && MADE_A_DATE.test(text))
    return 'has been turned into a date. Format the column as text, and type the value again.';
  return undefined;
}

/** A row's text in each column; empty for a column that the table lacks. */
export function cellsByColumn<Name extends string>(
  { place, cells }: TableRow,
  { positions }: Table<Name>,
  columns: [Name, Column][],
  problems: Problems,
): Record<Name, string> {
  const entries = columns.map(([name, column]) => {
    const texts: string[] = [];
    for (const at of positions.get(name) ?? []) {
      const text = cells[at] ?? '';
      const fault = faultOf(text, column);
      if (fault)
        problems.add(`${place}, ${column.label}`, `${quoted(text)} ${fault}`);
      else if (text && (column.isLiteral || !PLACEHOLDER.test(text)))
        texts.push(text);
    }
    return [name, texts.join(column.joiner)];
  });
  return Object.fromEntries(entries) as Record<Name, string>;
}
