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

/** Refuses a table that lacks a column or may hide one, and warns of what is not read. */
export function checkHeadings<Name extends string>(
  { headings, positions, rows }: Table<Name>,
  columns: [Name, Column][],
  report: ImportReport,
): void {
  const read = new Set([...positions.values()].flat());
  const unread = headings.filter((heading, at) => heading && !read.has(at));
  for (const [name, { label, isRequired, joiner, resembles }] of columns) {
    if (positions.has(name) && !joiner) continue;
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

function faultOf(text: string, { isDate }: Column): string | undefined {
  if (FORMULA_ERROR.test(text))
    return "is a spreadsheet's error. Put the value there.";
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
