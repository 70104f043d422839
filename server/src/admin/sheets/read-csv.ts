import { CsvError, parse, type Options } from 'csv-parse/sync';
import { SetupError } from '../../config/setup-error';
import { quoted } from '../problems';
import { counted } from '../terminal';
import { HEADER_WITHIN_ROWS } from './headings';
import { MOST_ROWS } from './options';

const DELIMITERS = [',', ';', '\t', '|'];
/** Three times what a spreadsheet's cell can hold. The parser needs a hundred times a row's size in memory. */
const ROW_CHARACTERS = 100_000;
const LONG_LINE = new RegExp(`^.{${ROW_CHARACTERS}}`, 'm');

export interface Grid {
  rows: string[][];
  /** The next two are set for CSV only. */
  delimiter?: string;
  lacksLastLineEnd?: boolean;
}

const rowTooLong = (): SetupError =>
  new SetupError(
    `A row has more than ${counted(ROW_CHARACTERS, 'character')}, so this is no list of people, or a quotation mark opens a cell and none closes it.`,
  );

function split(text: string, options: Options): string[][] {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: options.delimiter !== '\t',
    ...options,
  });
}

/** Where the last line that holds anything ends. A sheet that was formatted to its end is saved with a million empty rows. */
function endOfContent(text: string): number {
  let end = text.length;
  while (/[\s,;|]/.test(text.charAt(end - 1))) end -= 1;
  while (/[^\r\n]/.test(text.charAt(end))) end += 1;
  return end;
}

function splitWhole(text: string, delimiter: string): string[][] {
  try {
    return split(text, {
      delimiter,
      to: MOST_ROWS + 1,
      max_record_size: ROW_CHARACTERS,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE') throw rowTooLong();
    throw new SetupError(
      `Row ${Number(error.records) + 1}: a quotation mark opens a cell and none closes it.`,
    );
  }
}

function refuseUndecoded(rows: string[][]): void {
  for (const [index, cells] of rows.entries()) {
    const cell = cells.find(text => /[\ufffd\0]/.test(text));
    if (cell !== undefined)
      throw new SetupError(
        `Row ${index + 1}: ${quoted(cell)} is not in the expected encoding. ` +
          'Save the sheet as .xlsx or "CSV UTF-8", or name the encoding: Excel\'s plain CSV in Western Europe and the Americas needs --encoding windows-1252.',
      );
  }
}

/** Splits at the delimiter that makes most headings appear. There are no rows if none does. */
export function readCsv(
  text: string,
  countHeadings: (rows: string[][]) => number,
): Grid {
  if (LONG_LINE.test(text)) throw rowTooLong();
  const counts = DELIMITERS.map(delimiter =>
    countHeadings(
      split(text.slice(0, ROW_CHARACTERS), {
        delimiter,
        to: HEADER_WITHIN_ROWS,
        skip_records_with_error: true,
      }),
    ),
  );
  const most = Math.max(...counts);
  const delimiter = DELIMITERS[counts.indexOf(most)];
  if (most === 0 || !delimiter) return { rows: [] };
  const end = endOfContent(text);
  const rows = splitWhole(text.slice(0, end), delimiter);
  refuseUndecoded(rows);
  return { rows, delimiter, lacksLastLineEnd: end === text.length };
}
