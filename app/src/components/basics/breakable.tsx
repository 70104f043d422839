import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { BAR_TEXT_CAP } from '../../theme';
import { splitLongWords } from '../../utils/long-words';

const SOFT_HYPHEN = '\u00ad';
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Marks where long words may break, once the text is so large that they may have to.
 * Text that can be selected stays as it is, since the marks would be copied with it.
 */
export function breakable(text: string, selectable?: boolean): ReactNode {
  if (selectable || PixelRatio.getFontScale() <= BAR_TEXT_CAP) return text;
  return splitLongWords(text)
    .flatMap(word =>
      typeof word === 'string'
        ? word
        : word.map(
            ({ text, hyphen }) =>
              text + (hyphen ? SOFT_HYPHEN : ZERO_WIDTH_SPACE),
          ),
    )
    .join('');
}
