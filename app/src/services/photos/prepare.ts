import { LIMITS } from '@care/contract';
import { toJpeg } from '../device/jpeg';
import type { LocalImage } from '../device/ports';
import { failureCode } from '../failure';
import { isCutShort, kindOf } from './file-bytes';
import type { PickedFile } from './picked';

export type FileFault =
  | 'empty'
  | 'too_large'
  | 'cut_short'
  | 'not_an_image'
  /** A browser has yet to fetch its HEIC decoder. */
  | 'needs_connection';

/** Turns a picked file into the JPEG that is sent, or says what is wrong with it. */
export async function preparePhoto(
  file: PickedFile,
): Promise<LocalImage | FileFault> {
  if (file.bytes === 0) return 'empty';
  if (file.bytes > LIMITS.photoBytes) return 'too_large';
  try {
    const bytes = await file.read();
    if (isCutShort(bytes)) return 'cut_short';
    return await toJpeg(file.uri, kindOf(bytes));
  } catch (error) {
    return failureCode(error) === 'unreachable'
      ? 'needs_connection'
      : 'not_an_image';
  }
}
