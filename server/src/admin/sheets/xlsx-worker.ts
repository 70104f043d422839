// The thread in which read-xlsx.ts has a workbook unpacked.
import { unzipSync, zipSync } from 'fflate';
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';
import { MEGABYTE } from '../input-file';
import { SHEET_MEGABYTES } from './options';
import type { WorkerReply } from './read-xlsx';

/** A date cell has no zone, and the library gives it as UTC. */
const textOf = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=)["']e["']/g;

/** The library reads a cell that shows #N/A as empty, which under "photo consent" would mean `all`. As text it stops the import, as in CSV. */
function withErrorsAsText(bytes: Uint8Array): Buffer {
  const parts = unzipSync(bytes, {
    filter: ({ name }) => /\.(xml|rels)$/.test(name),
  });
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part).toString('latin1');
    parts[name] = Buffer.from(
      xml.replace(ERROR_CELL_TYPE, '$1"str"'),
      'latin1',
    );
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function unpack(bytes: Uint8Array): Promise<WorkerReply> {
  const workbook = await readWorkbook(withErrorsAsText(bytes));
  let characters = 0;
  const sheets = workbook.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(cells => {
      const row = cells
        .slice(0, cells.findLastIndex(cell => cell !== null) + 1)
        .map(textOf);
      for (const text of row) characters += text.length + 1;
      return row;
    }),
  }));
  return characters > SHEET_MEGABYTES * MEGABYTE ? 'too_large' : sheets;
}

void unpack(workerData as Uint8Array)
  .catch((): WorkerReply => 'unreadable')
  .then(reply => parentPort?.postMessage(reply));
