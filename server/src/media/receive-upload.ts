import { LIMITS } from '@care/contract';
import busboy, { type Busboy } from 'busboy';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { invalidField, ApiError } from '../common/api-error';
import { OWNER_ONLY } from '../config/data-dir';

/** What multipart may add around the file. */
const FRAMING_BYTES = 64 * 1024;

const tooLarge = () =>
  new ApiError('too_large', {
    message: `A photo may have at most ${LIMITS.photoBytes / 1024 / 1024} MB`,
  });

const malformed = () =>
  invalidField('file', 'must be the one file of a whole multipart form');

function openParser({ headers }: IncomingMessage): Busboy {
  if (Number(headers['content-length']) > LIMITS.photoBytes + FRAMING_BYTES)
    throw tooLarge();
  try {
    // busboy reports a file that reaches the limit, not one that passes it.
    const limits = { fields: 0, files: 1, fileSize: LIMITS.photoBytes + 1 };
    return busboy({ headers, limits });
  } catch {
    throw malformed();
  }
}

function copyFilePart(
  request: IncomingMessage,
  parser: Busboy,
  target: FileHandle,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const refuse = () => reject(malformed());
    let written: Promise<void> | undefined;
    parser.on('file', (name, content) => {
      content.on('error', refuse).on('limit', () => reject(tooLarge()));
      if (name !== 'file') return refuse();
      written = writeFile(target, content);
      written.catch(reject);
    });
    parser.on('filesLimit', refuse).on('error', refuse);
    parser.on('close', () => (written ? resolve(written) : refuse()));
    finished(request, error => error && refuse());
    request.pipe(parser);
  });
}

/** Streams the multipart field `file` to disk. */
export async function receiveUpload(
  request: IncomingMessage,
  file: string,
): Promise<void> {
  const parser = openParser(request);
  const target = await open(file, 'wx', OWNER_ONLY.file);
  try {
    await copyFilePart(request, parser, target);
  } finally {
    // The rest is read and dropped: a client that is cut off while sending never sees the refusal.
    request.unpipe(parser).resume();
    parser.destroy();
    await target.close();
  }
}
