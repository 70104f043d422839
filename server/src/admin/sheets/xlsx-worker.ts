// The thread in which read-xlsx.ts has a workbook unpacked.
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';
import { MEGABYTE } from '../input-file';
import { SHEET_MEGABYTES } from './options';
import type { WorkerReply } from './read-xlsx';

/** A date cell has no zone, and the library gives it as UTC. */
const textOf = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function unpack(bytes: Uint8Array): Promise<WorkerReply> {
  const workbook = await readWorkbook(Buffer.from(bytes));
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
