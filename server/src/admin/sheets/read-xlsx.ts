// A workbook's sheets as text, as a spreadsheet program shows them.
import { read, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { SetupError } from '../../config/setup-error';
import { MEGABYTE, readBytes } from '../input-file';
import { MOST_ROWS, SHEET_MEGABYTES } from './options';

export interface Worksheet {
  name: string;
  isHidden: boolean;
  rows: string[][];
}

// A small file can unpack to gigabytes. Within these limits, reading takes under 500 MB of memory.
const UNPACKED_BYTES = 30 * MEGABYTE;
const MOST_CELLS = 600_000;
const CELL_TAG = /<(\w+:)?c[\s/>]/g;

class TooLarge extends Error {}

/** Returns a function to call with each amount, which throws once their sum passes the limit. */
function allowanceOf(limit: number): (amount: number) => void {
  let left = limit;
  return amount => {
    left -= amount;
    if (left < 0) throw new TooLarge();
  };
}

/** The reader unpacks without a limit, so it gets parts that are unpacked already. `fflate` keeps each to its declared size. */
function unpacked(bytes: Buffer): Uint8Array {
  const spendBytes = allowanceOf(UNPACKED_BYTES);
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      const isNeeded = /\.(xml|rels)$/.test(name);
      if (isNeeded) spendBytes(originalSize);
      return isNeeded;
    },
  });
  const spendCells = allowanceOf(MOST_CELLS);
  for (const part of Object.values(parts))
    spendCells(Buffer.from(part).toString().match(CELL_TAG)?.length ?? 0);
  return zipSync(parts, { level: 0 });
}

function textOf(cell: CellObject): string {
  const { t: type, v: value, w: shown, f: formula, z: format } = cell;
  if (type === 'z') return formula ? `=${formula}` : '';
  // A date cell has no zone, and the reader gives it as UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Without a format of its own, a long number would be shown rounded.
  const isPlain = type === 's' || (type === 'n' && format === 'General');
  return isPlain ? String(value) : (shown ?? String(value));
}

function rowsOf(sheet: WorkSheet, spend: (amount: number) => void): string[][] {
  const rows: string[][] = [];
  function put(row: number, column: number, text: string): void {
    if (row >= MOST_ROWS) throw new TooLarge();
    while (rows.length <= row) rows.push([]);
    const cells = rows[row] ?? [];
    spend(text.length + Math.max(column + 1 - cells.length, 0));
    while (cells.length < column) cells.push('');
    cells[column] = text;
  }

  for (const address in sheet) {
    const text = address.startsWith('!') ? '' : textOf(sheet[address]);
    const { r: row, c: column } = utils.decode_cell(address);
    if (text) put(row, column, text);
  }
  // A cell that is merged downwards speaks for each of its rows. Merged sideways, it is a title, and stays one cell.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c];
    for (let row = start.r + 1; text && row <= end.r; row += 1)
      if (rows[row]?.length) put(row, start.c, text);
  }
  return rows;
}

function worksheetsIn(bytes: Buffer): Worksheet[] {
  const workbook = read(unpacked(bytes), {
    cellDates: true,
    cellNF: true,
    cellHTML: false,
    // A formula without a stored value is a stub.
    sheetStubs: true,
  });
  const spend = allowanceOf(SHEET_MEGABYTES * MEGABYTE);
  return workbook.SheetNames.map((name, at) => {
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new Error(`The sheet ${name} cannot be read.`);
    return {
      name,
      isHidden: Boolean(workbook.Workbook?.Sheets?.[at]?.Hidden),
      rows: sheet['!type'] === 'chart' ? [] : rowsOf(sheet, spend),
    };
  });
}

export async function readXlsx(file: string): Promise<Worksheet[]> {
  const bytes = await readBytes(file, SHEET_MEGABYTES);
  try {
    return worksheetsIn(bytes);
  } catch (error) {
    throw new SetupError(
      error instanceof TooLarge
        ? `${file} is too large once unpacked. Copy the rows that matter into a new workbook, or save them as CSV.`
        : `${file} is damaged, has a password, or is not an .xlsx workbook. Open it, and save it as .xlsx without a password.`,
    );
  }
}
