// When two spellings are the same name.
import { spellings } from '@care/contract';
import { list } from '../sheets/words';

export const TITLES = list(
  'mr, mrs, ms, miss, mx, dr, prof, rev, sir, dame, herr, frau, hr, fr',
);
export const LETTERS_AFTER_A_NAME = list('rn, rgn, mbe, obe, phd');

/** A title never comes last, and letters follow a whole name: Herr and Obe are last names too. */
const withoutTitles = (words: string[]): string[] =>
  words.filter((word, at) =>
    at < words.length - 1
      ? !TITLES.includes(word)
      : at < 2 || !LETTERS_AFTER_A_NAME.includes(word),
  );

/** Two names share one of these keys if they differ only in case, accents, titles, punctuation or spaces. */
export const keysOfName = (name: string): string[] => [
  ...new Set(
    spellings(name).flatMap(words => [
      words.join(''),
      withoutTitles(words).join(''),
    ]),
  ),
];

export function sameName(one: string, other: string): boolean {
  if (one === other) return true;
  const keys = keysOfName(one);
  return keysOfName(other).some(key => keys.includes(key));
}

export const wordsOfName = (name: string): string[] =>
  spellings(name).flatMap(withoutTitles);
