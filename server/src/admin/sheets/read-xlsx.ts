import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { SetupError } from '../../config/setup-error';
import { MEGABYTE, readBytes } from '../input-file';
import { SHEET_MEGABYTES } from './options';

export interface Worksheet {
  name: string;
  rows: string[][];
}

export type WorkerReply = Worksheet[] | 'too_large' | 'unreadable';

/** Several times what the largest roster takes. */
const MEMORY_MEGABYTES = 600;
const WATCH_EVERY_MS = 10;

/**
 * A small file can unpack to gigabytes, or have a cell so far out that the grid up to it is as large.
 * The library sets no limit on either, so it runs in a thread that is stopped when memory has grown too much.
 */
function unpackInThread(bytes: Buffer): Promise<WorkerReply> {
  // The library reads the date cells of "Strict Open XML" in the local zone, and all others in UTC.
  process.env.TZ = 'UTC';
  const most = process.memoryUsage.rss() + MEMORY_MEGABYTES * MEGABYTE;
  const worker = new Worker(join(__dirname, 'xlsx-worker.js'), {
    workerData: bytes,
  });
  let watch: NodeJS.Timeout;
  return new Promise<WorkerReply>((resolve, reject) => {
    watch = setInterval(() => {
      if (process.memoryUsage.rss() > most) resolve('too_large');
    }, WATCH_EVERY_MS);
    worker
      .on('message', resolve)
      .on('error', (error: NodeJS.ErrnoException) =>
        error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? resolve('too_large')
          : reject(error),
      )
      .on('exit', () => resolve('unreadable'));
  }).finally(() => {
    clearInterval(watch);
    return worker.terminate();
  });
}

export async function readXlsx(file: string): Promise<Worksheet[]> {
  const reply = await unpackInThread(await readBytes(file, SHEET_MEGABYTES));
  if (reply === 'too_large')
    throw new SetupError(
      `${file} is too large once unpacked. Copy the rows that matter into a new workbook.`,
    );
  if (reply === 'unreadable')
    throw new SetupError(
      `${file} is damaged, has a password, or is not an .xlsx workbook. Open it, and save it as .xlsx without a password.`,
    );
  return reply;
}
