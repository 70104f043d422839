import { CsvError, parse, type Options } from 'csv-parse/sync';
import { SetupError } from '../../config/setup-error';
import { quoted, type Problems } from '../problems';
import { counted } from '../terminal';

/** Each column's headings, in lower case and with letters only. */
const HEADINGS = {
  id: ['id', 'residentid'],
  firstName: ['firstname', 'forename', 'givenname', 'vorname'],
  lastName: ['lastname', 'surname', 'familyname', 'nachname'],
  room: ['room', 'roomno', 'roomnumber', 'zimmer', 'zimmernummer'],
  birthDate: ['birthdate', 'dateofbirth', 'dob', 'birthday', 'geburtsdatum'],
  status: ['status'],
  familyCode: ['familycode', 'familiencode'],
  memberNames: ['familymembers', 'membernames', 'angehörige'],
};
type Column = keyof typeof HEADINGS;

const COLUMNS = Object.keys(HEADINGS) as Column[];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 100;
const MOST_ROWS = 50_000;

export interface TableRow {
  /** "Row 7", as a spreadsheet numbers it. */
  place: string;
  /** Empty for a column that the file lacks. */
  cells: Record<Column, string>;
}

export interface Table {
  rows: TableRow[];
  ignoredHeadings: string[];
}

function columnOf(heading: string): Column | undefined {
  const letters = heading.normalize().toLowerCase().replace(/\P{L}/gu, '');
  return COLUMNS.find(column => HEADINGS[column].includes(letters));
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  return columns.includes('firstName') && columns.includes('lastName');
}

/** Without stray or invisible spaces, and without the `="007"` that keeps a cell text. */
const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');

function split(text: string, options: Options): string[][] {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: options.delimiter !== '\t',
    ...options,
  });
}

/** The delimiter is the one that makes a header row appear. */
function findHeader(text: string): { delimiter: string; index: number } {
  for (const delimiter of DELIMITERS) {
    const index = split(text, {
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    }).findIndex(isHeader);
    if (index >= 0) return { delimiter, index };
  }
  throw new SetupError(
    'No row has the headings "first name" and "last name". Add them, and save the sheet as CSV.',
  );
}

/** A sheet that was formatted to its end is saved with a million empty rows. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (/[\s,;|]/.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function splitWhole(text: string, delimiter: string): string[][] {
  try {
    const records = split(withoutEmptyEnd(text), {
      delimiter,
      to: MOST_ROWS + 1,
    });
    if (records.length <= MOST_ROWS)
      return records.map(cells => cells.map(tidy));
    throw new SetupError(
      `The file has more than ${counted(MOST_ROWS, 'row')}. Split it into several files.`,
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SetupError(
      `Row ${Number(error.records) + 1}: a quotation mark opens a cell and none closes it.`,
    );
  }
}

function refuseUndecoded(records: string[][]): void {
  for (const [index, cells] of records.entries()) {
    const cell = cells.find(text => /[\ufffd\0]/.test(text));
    if (cell !== undefined)
      throw new SetupError(
        `Row ${index + 1}: ${quoted(cell)} is not in the expected encoding. ` +
          'Save the sheet as "CSV UTF-8", or name the encoding: Excel\'s plain CSV in Western Europe and the Americas needs --encoding windows-1252.',
      );
  }
}

/** Finds the residents' rows in a spreadsheet's CSV, below any title and between any empty rows. */
export function readTable(text: string, problems: Problems): Table {
  const { delimiter, index: headerIndex } = findHeader(text);
  const records = splitWhole(text, delimiter);
  refuseUndecoded(records);
  const headings = records[headerIndex] ?? [];
  const width = headings.findLastIndex(Boolean) + 1;

  const positions = new Map<Column, number>();
  const ignoredHeadings: string[] = [];
  for (const [position, heading] of headings.entries()) {
    const column = columnOf(heading);
    if (column && positions.has(column))
      throw new SetupError(
        `Row ${headerIndex + 1}: ${quoted(heading)} repeats an earlier column. Keep one of the two.`,
      );
    if (column) positions.set(column, position);
    else if (heading) ignoredHeadings.push(heading);
  }

  const rows: TableRow[] = [];
  for (const [index, record] of records.entries()) {
    const isData = index > headerIndex && record.some(Boolean);
    // A printed list repeats its headings on every page.
    if (!isData || headings.every((heading, at) => heading === record[at]))
      continue;
    const place = `Row ${index + 1}`;
    const surplus = record.slice(width).find(Boolean);
    if (surplus) {
      problems.add(
        place,
        `${quoted(surplus)} stands under no heading. A cell that holds ${quoted(delimiter)} needs quotation marks round it.`,
      );
      continue;
    }
    const cells = COLUMNS.map(column => [
      column,
      record[positions.get(column) ?? -1] ?? '',
    ]);
    rows.push({ place, cells: Object.fromEntries(cells) });
  }
  return { rows, ignoredHeadings };
}
