// Headings and words as people write them.
import { plainWords, spellings } from '@care/contract';
import { quoted, type Problems } from '../problems';

/** No heading or word is longer. */
export const LONGEST_PHRASE = 200;

export const list = (items: string): string[] => items.split(', ');

/** Letters only, so that "D.O.B." is "DOB" and "Next of kin 2" is "next of kin". */
const keyOf = (words: string[]): string => words.join('').replace(/\d/g, '');

/** Returns a look-up of the meaning of a heading or a word, whatever its case, accents and punctuation. */
export function glossary<Meaning extends string>(
  words: Record<Meaning, string[]>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning of Object.keys(words) as Meaning[])
    for (const word of words[meaning])
      for (const spelling of spellings(word))
        meanings.set(keyOf(spelling), meaning);
  return text =>
    text.length > LONGEST_PHRASE
      ? undefined
      : meanings.get(keyOf(plainWords(text)));
}

/** Returns a reader of the cells of a column with few values. An empty cell is undefined; an unknown word is reported, never guessed. */
export function wordReader<Value extends string>(
  label: string,
  words: Record<string, string[]>,
) {
  const meaningOf = glossary(words);
  const usual = Object.values(words)
    .map(([word]) => word)
    .join(', ');
  return (
    text: string,
    place: string,
    problems: Problems,
  ): Value | undefined => {
    // A digit may turn a word into something else: "no 2" is not "no".
    const value = /\d/.test(text) ? undefined : meaningOf(text);
    if (text && !value)
      problems.add(
        `${place}, ${label}`,
        `must be one of ${usual}, not ${quoted(text)}.`,
      );
    return value as Value | undefined;
  };
}
