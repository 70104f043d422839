import type { Writable } from 'node:stream';
import type { DestinationStream } from 'pino';

const MOST_BUFFERED_BYTES = 1024 * 1024;

/** Never waits for the log's reader or its disk. Lines that they cannot take are dropped, and the server carries on. */
export function droppingWhenFull(output: Writable): DestinationStream {
  let dropped = 0;
  output.on('error', () => {});
  output.on('drain', () => {
    if (dropped === 0) return;
    const time = new Date().toISOString();
    const msg = 'Lines were dropped while the log was not being read';
    output.write(`${JSON.stringify({ level: 'warn', time, dropped, msg })}\n`);
    dropped = 0;
  });
  return {
    write(line) {
      if (output.writableLength > MOST_BUFFERED_BYTES) dropped++;
      else output.write(line);
    },
  };
}
