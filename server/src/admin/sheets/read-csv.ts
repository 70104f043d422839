import { CsvError, parse, type Options } from 'csv-parse/sync';
import { SetupError } from '../../config/setup-error';
import { quoted } from '../problems';
import { HEADER_WITHIN_ROWS } from './headings';
import { MOST_ROWS } from './options';

const DELIMITERS = [',', ';', '\t', '|'];

function split(text: string, options: Options): string[][] {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: options.delimiter !== '\t',
    ...options,
  });
}

/** A sheet that was formatted to its end is saved with a million empty rows. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (/[\s,;|]/.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function splitWhole(text: string, delimiter: string): string[][] {
  try {
    return split(withoutEmptyEnd(text), { delimiter, to: MOST_ROWS + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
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
): { rows: string[][]; delimiter?: string } {
  const counts = DELIMITERS.map(delimiter =>
    countHeadings(
      split(text, {
        delimiter,
        to: HEADER_WITHIN_ROWS,
        skip_records_with_error: true,
      }),
    ),
  );
  const most = Math.max(...counts);
  const delimiter = DELIMITERS[counts.indexOf(most)];
  if (most === 0 || !delimiter) return { rows: [] };
  const rows = splitWhole(text, delimiter);
  refuseUndecoded(rows);
  return { rows, delimiter };
}
