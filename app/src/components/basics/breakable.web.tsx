import type { ReactNode } from 'react';
import { splitLongWords } from '../../utils/long-words';

/** A long word moves to the next line whole, and breaks only if it is wider than that. The classes are in index.html. */
export function breakable(text: string, _selectable?: boolean): ReactNode {
  const pieces = splitLongWords(text);
  if (pieces.every(piece => typeof piece === 'string')) return text;
  return pieces.map((word, index) =>
    typeof word === 'string' ? (
      word
    ) : (
      <span key={index} className="long-word">
        {word.map(({ text, hyphen }, place) => (
          <span key={place} className={hyphen ? 'hyphen' : 'no-hyphen'}>
            {text}
          </span>
        ))}
      </span>
    ),
  );
}
