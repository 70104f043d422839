import { LIMITS } from '@care/contract';
import { toJpeg } from '../device/jpeg';
import type { LocalImage } from '../device/ports';
import { isCutShort, mayBeTransparent } from './file-bytes';
import type { PutOnWhite } from './geometry';
import type { PickedFile } from './picked';

export type FileFault = 'empty' | 'too_large' | 'cut_short' | 'not_an_image';

/** Turns a picked file into the JPEG that is sent, or says what is wrong with it. */
export async function preparePhoto(
  file: PickedFile,
  putOnWhite: PutOnWhite,
): Promise<LocalImage | FileFault> {
  if (file.bytes === 0) return 'empty';
  if (file.bytes > LIMITS.photoBytes) return 'too_large';
  try {
    const bytes = await file.read();
    if (isCutShort(bytes)) return 'cut_short';
    return await toJpeg(
      file.uri,
      mayBeTransparent(bytes) ? { putOnWhite } : {},
    );
  } catch {
    return 'not_an_image';
  }
}
