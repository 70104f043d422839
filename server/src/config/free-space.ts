import { statfs } from 'node:fs/promises';

/** With less free space than this, photos are refused, so that sign-ins, texts and removals still find room. */
export const RESERVED_BYTES = 200 * 1024 * 1024;

export async function freeBytesAt(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
