import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { SetupError } from '../config/setup-error';

export const MEGABYTE = 1024 * 1024;

const READ_FAILURES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'this user may not read it',
};

/** npm runs commands in the project's root, and says in INIT_CWD where they were typed. */
export const typedPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);

/** Reads no further than the limit, so a pipe is as safe as a file. */
export async function readBytes(
  path: string,
  megabytes: number,
): Promise<Buffer> {
  const limit = megabytes * MEGABYTE;
  const bytes = await buffer(
    createReadStream(path, { end: limit, highWaterMark: MEGABYTE }),
  ).catch(({ code = '', message }: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot read ${path}: ${READ_FAILURES[code] ?? message}.`,
    );
  });
  if (bytes.length > limit)
    throw new SetupError(`${path} is over the limit of ${megabytes} MB.`);
  return bytes;
}

/** A byte-order mark overrules `encoding`. Bytes that do not fit become U+FFFD, which no name may hold. */
export async function readText(
  path: string,
  megabytes: number,
  encoding = 'utf-8',
): Promise<string> {
  return legacyHookDecode(await readBytes(path, megabytes), encoding);
}
