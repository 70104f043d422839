import { statSync } from 'node:fs';
import { ApiError } from '../common/api-error';

/**
 * Returns a check that throws once the name stands for another file than it does now.
 * SQLite would go on writing into a file that was moved or deleted, even after a copy has taken its place.
 */
export function sameFileCheck(file: string): () => void {
  const inode = () =>
    statSync(file, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = inode();
  return () => {
    if (inode() === opened) return;
    const cause = new Error(
      `${file} was moved or replaced while this program ran, so nothing is written. Restart the program.`,
    );
    throw new ApiError('unavailable', { cause });
  };
}
