// How far a typed word is from a name.
import { distance } from 'fastest-levenshtein';
import type { Term } from './resident-index';

export const HAS_DIGIT = /\d/;
/** A name that is not typed to its end ranks behind a whole one with as many slips. */
const UNFINISHED = 0.5;
/** Added for a letter that the name does not have, which is a less likely slip than a dropped, doubled or swapped one. */
const OTHER_LETTER = 0.1;
const UNFINISHED_MIN_LETTERS = 4;
/** Finds the Dot in Dottie, and the Len in Lenny. */
const PET_NAME = /^(.{2,}?([^aeiou]))\2?(?:ie|ey|y|i|chen)$/;
/** A pet name is nearer to its name than any slip is. */
const AS_PET_NAME = 0.5;

/** With more than this, a short name would be near every other. */
const slipsAllowed = (letters: number): number =>
  letters < 3 ? 0 : letters < 6 ? 1 : 2;

/** How many different letters of `word` are surely not in `term`. */
function lettersMissing(word: Term, term: Term): number {
  let count = 0;
  for (let bits = word.letters & ~term.letters; bits; bits &= bits - 1) count++;
  return count;
}

/** One slip leaves one of a word's first two letters among its first two. */
const startsAlike = (a: string, b: string): boolean =>
  a[0] === b[0] || a[1] === b[1] || a[0] === b[1] || a[1] === b[0];

/** Each way to swap two neighbouring letters: the two as they then stand, and the whole word. */
const swapsOf = (word: string) =>
  Array.from({ length: word.length - 1 }, (_, at) => {
    const pair = word.charAt(at + 1) + word.charAt(at);
    return { pair, swapped: word.slice(0, at) + pair + word.slice(at + 2) };
  });

/**
 * Returns the function that counts the slips between the typed word and a term: letters dropped, added, changed or swapped.
 * It gives Infinity for too many, and wherever a number is involved.
 */
export function slipCounter(
  typed: Term,
  { mayBeUnfinished }: { mayBeUnfinished: boolean },
): (term: Term) => number {
  const word = typed.text;
  if (HAS_DIGIT.test(word)) return () => Infinity;
  const shortName = PET_NAME.exec(word)?.[1];
  const swaps = swapsOf(word);
  const startLengths =
    mayBeUnfinished && word.length >= UNFINISHED_MIN_LETTERS
      ? [word.length - 1, word.length, word.length + 1]
      : [];

  function slipsTo(text: string, allowed: number): number {
    if (Math.abs(text.length - word.length) > allowed) return Infinity;
    let slips = distance(word, text);
    // Levenshtein's distance counts a swap as two changes.
    if (slips >= 2 && slips <= allowed + 1)
      for (const { pair, swapped } of swaps)
        if (text.includes(pair))
          slips = Math.min(slips, 1 + distance(swapped, text));
    return slips <= allowed ? slips : Infinity;
  }

  function slipsToStart(text: string): number {
    let slips = Infinity;
    for (const length of startLengths)
      if (length < text.length)
        slips = Math.min(slips, slipsTo(text.slice(0, length), 1));
    return slips + UNFINISHED;
  }

  return term => {
    const { text } = term;
    if (text === shortName) return AS_PET_NAME;
    const allowed = slipsAllowed(Math.max(word.length, text.length));
    const missing = lettersMissing(typed, term);
    if (missing > allowed) return Infinity;
    let slips =
      lettersMissing(term, typed) > allowed ? Infinity : slipsTo(text, allowed);
    if (slips > 1 && missing <= 1 && startsAlike(word, text))
      slips = Math.min(slips, slipsToStart(text));
    if (slips === Infinity || HAS_DIGIT.test(text)) return Infinity;
    return missing > 0 ? slips + OTHER_LETTER : slips;
  };
}
