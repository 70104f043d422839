import { LIMITS } from '@care/contract';
import busboy, { type Busboy } from 'busboy';
import { open, writeFile, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';
import { invalidField, ApiError } from '../common/api-error';
import { OWNER_ONLY } from '../config/data-dir';

/** What multipart may add around the file. */
const FRAMING_BYTES = 64 * 1024;

const BYTES_BETWEEN_ROOM_CHECKS = 1024 * 1024;

type RoomCheck = () => Promise<void>;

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

/** Many uploads at once could each find room at their start, and fill the disk together. */
async function* whileThereIsRoom(content: Readable, requireRoom: RoomCheck) {
  let unchecked = 0;
  // Destroying the stream on a failure would report a malformed form first.
  const chunks: AsyncIterable<Buffer> = content.iterator({
    destroyOnReturn: false,
  });
  for await (const chunk of chunks) {
    unchecked += chunk.length;
    if (unchecked >= BYTES_BETWEEN_ROOM_CHECKS) {
      await requireRoom();
      unchecked = 0;
    }
    yield chunk;
  }
}

function copyFilePart(
  request: IncomingMessage,
  parser: Busboy,
  target: FileHandle,
  requireRoom: RoomCheck,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const refuse = () => reject(malformed());
    let written: Promise<void> | undefined;
    parser.on('file', (name, content) => {
      content.on('error', refuse).on('limit', () => reject(tooLarge()));
      if (name !== 'file') return refuse();
      written = writeFile(target, whileThereIsRoom(content, requireRoom));
      written.catch(reject);
    });
    parser.on('filesLimit', refuse).on('error', refuse);
    parser.on('close', () => (written ? resolve(written) : refuse()));
    finished(request, error => error && refuse());
    request.pipe(parser);
  });
}

/** Streams the multipart field `file` to disk, however slowly it comes. */
export async function receiveUpload(
  request: IncomingMessage,
  file: string,
  requireRoom: RoomCheck,
): Promise<void> {
  const parser = openParser(request);
  const target = await open(file, 'wx', OWNER_ONLY.file);
  try {
    await copyFilePart(request, parser, target, requireRoom);
  } finally {
    // The rest is read and dropped: a client that is cut off while sending never sees the refusal.
    request.unpipe(parser).resume();
    parser.destroy();
    await target.close();
  }
}
