// From a CSV file or a workbook to the rows below its headings.
import { extname } from 'node:path';
import { SetupError } from '../../config/setup-error';
import { readText } from '../input-file';
import { quoted, type Problems } from '../problems';
import { counted } from '../terminal';
import type { Headings } from './headings';
import {
  MOST_PEOPLE,
  MOST_ROWS,
  SHEET_MEGABYTES,
  type SheetFlags,
} from './options';
import { readCsv, type Grid } from './read-csv';
import type { Worksheet } from './read-xlsx';

const OTHER_FORMATS = /^\.(xls[bm]?|ods|numbers)$/;

export interface TableRow {
  /** "Row 7", as a spreadsheet numbers it. */
  place: string;
  cells: string[];
  /** It ends a CSV file, with cells missing and no line end. */
  isCutShort: boolean;
}

export interface Table<Name> {
  headings: string[];
  positions: Map<Name, number[]>;
  rows: TableRow[];
}

export const tooManyRows = (): SetupError =>
  new SetupError(
    `The file has more than ${counted(MOST_PEOPLE, 'row')}. Split it into several files.`,
  );

const placeOf = (index: number): string => `Row ${index + 1}`;

/** Without stray or invisible spaces, and without the `="007"` that keeps a cell text. */
const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');

const namesOf = (sheets: Worksheet[]): string =>
  sheets.map(({ name }) => quoted(name)).join(', ');

function namedSheet(all: Worksheet[], name: string): Worksheet {
  const named = all.find(sheet => sheet.name === name);
  if (named) return named;
  throw new SetupError(
    `--sheet: there is no sheet ${quoted(name)}. The sheets are: ${namesOf(all)}.`,
  );
}

async function readRows(
  file: string,
  { encoding, sheet }: SheetFlags,
  countHeadings: (rows: string[][]) => number,
): Promise<Grid> {
  const extension = extname(file).toLowerCase();
  if (OTHER_FORMATS.test(extension))
    throw new SetupError(
      `${extension} files are not read. Save the sheet as .xlsx or as CSV.`,
    );
  if (extension !== '.xlsx')
    return readCsv(
      await readText(file, SHEET_MEGABYTES, encoding),
      countHeadings,
    );

  const { readXlsx } = await import('./read-xlsx');
  const all = await readXlsx(file);
  if (sheet !== undefined) return namedSheet(all, sheet);
  const found = all.filter(
    ({ isHidden, rows }) => !isHidden && countHeadings(rows) > 0,
  );
  if (found.length > 1)
    throw new SetupError(
      `Several sheets list people: ${namesOf(found)}. Name one with --sheet.`,
    );
  return found[0] ?? { rows: [] };
}

/** Finds the rows below any title and between any empty rows. */
export async function readTable<Name extends string>(
  file: string,
  flags: SheetFlags,
  known: Headings<Name>,
  problems: Problems,
): Promise<Table<Name>> {
  const {
    rows: raw,
    delimiter,
    lacksLastLineEnd,
  } = await readRows(file, flags, rows => known.find(rows).count);
  if (raw.length > MOST_ROWS) throw tooManyRows();
  const headerIndex = known.find(raw).index;
  const allHeadings = raw[headerIndex]?.map(tidy);
  if (!allHeadings)
    throw new SetupError(
      'No row has the headings "first name" and "last name", or "name". Add them, and save the sheet as .xlsx or as CSV.',
    );
  const cellsOf = (row: string[]): string[] =>
    row.map((cell, at) =>
      flags.skipColumn?.includes(allHeadings[at] ?? '') ? '' : tidy(cell),
    );
  const headings = cellsOf(allHeadings);
  const positions = known.positionsIn(headings, placeOf(headerIndex));
  const firstColumns = [...positions.values()].flat().slice(0, 2);
  const width = allHeadings.findLastIndex(Boolean) + 1;

  const rows: TableRow[] = [];
  for (const [index, rawCells] of raw.entries()) {
    const cells = cellsOf(rawCells);
    if (index <= headerIndex || !cells.some(Boolean)) continue;
    // A printed list repeats its headings on every page.
    if (headings.every((heading, at) => heading === (cells[at] ?? '')))
      continue;
    const place = placeOf(index);
    const endsFile = Boolean(lacksLastLineEnd) && index === raw.length - 1;
    const surplus = cells.slice(width).find(Boolean);
    if (known.areIn(cells, firstColumns))
      problems.add(
        place,
        `other headings than those of ${placeOf(headerIndex)} begin here. Keep one table in the sheet.`,
      );
    // In CSV this is the sign of a cell that was split, which moves all cells after it.
    else if (surplus && delimiter)
      problems.add(
        place,
        `${quoted(surplus)} stands under no heading. A cell that holds ${quoted(delimiter)} needs quotation marks round it.`,
      );
    else
      rows.push({ place, cells, isCutShort: endsFile && cells.length < width });
  }
  return { headings, positions, rows };
}
