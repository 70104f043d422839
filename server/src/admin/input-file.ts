import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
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

/** A file over the limit is refused by its size. A pipe has none, and is read no further than the limit. */
export async function readBytes(
  path: string,
  megabytes: number,
): Promise<Buffer> {
  const limit = megabytes * MEGABYTE;
  const tooLarge = new SetupError(
    `${path} is over the limit of ${megabytes} MB.`,
  );
  const unreadable = ({ code = '', message }: NodeJS.ErrnoException): never => {
    throw new SetupError(
      `Cannot read ${path}: ${READ_FAILURES[code] ?? message}.`,
    );
  };
  if ((await stat(path).catch(unreadable)).size > limit) throw tooLarge;
  const bytes = await buffer(
    createReadStream(path, { end: limit, highWaterMark: MEGABYTE }),
  ).catch(unreadable);
  if (bytes.length > limit) throw tooLarge;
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
