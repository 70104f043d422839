// How far a typed word is from a name.
import { distance } from 'fastest-levenshtein';

export const HAS_DIGIT = /\d/;
/** A name that is not typed to its end ranks behind a whole one with as many slips. */
const UNFINISHED = 0.5;
/** A letter is dropped, doubled or swapped more readily than it becomes one certain other letter. */
const OTHER_LETTER = 0.1;
const UNFINISHED_MIN_LETTERS = 4;

/** With more than this, a short name would be near every other. */
const slipsAllowed = (letters: number): number =>
  letters < 3 ? 0 : letters < 6 ? 1 : 2;

function withTwoLettersSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );
}

/**
 * Returns the function that counts the slips between `word` and a term: letters dropped, added, changed or swapped.
 * It gives Infinity for too many, and wherever a number is involved.
 */
export function slipCounter(word: string): (term: string) => number {
  if (HAS_DIGIT.test(word)) return () => Infinity;
  const swaps = withTwoLettersSwapped(word);

  function slipsTo(term: string, allowed: number): number {
    if (Math.abs(term.length - word.length) > allowed) return Infinity;
    let slips = distance(word, term);
    // Levenshtein's distance counts a swap as two changes.
    if (slips >= 2 && slips <= allowed + 1)
      for (const swapped of swaps)
        slips = Math.min(slips, 1 + distance(swapped, term));
    if (slips > allowed) return Infinity;
    const hasOtherLetter = [...word].some(letter => !term.includes(letter));
    return hasOtherLetter ? slips + OTHER_LETTER : slips;
  }

  function slipsToStart(term: string): number {
    let slips = Infinity;
    if (word.length >= UNFINISHED_MIN_LETTERS)
      for (const length of [word.length - 1, word.length, word.length + 1])
        if (length < term.length)
          slips = Math.min(slips, slipsTo(term.slice(0, length), 1));
    return slips + UNFINISHED;
  }

  const counted = new Map<string, number>();
  return term => {
    let slips = counted.get(term);
    if (slips === undefined) {
      const allowed = slipsAllowed(Math.max(word.length, term.length));
      slips = HAS_DIGIT.test(term)
        ? Infinity
        : Math.min(slipsTo(term, allowed), slipsToStart(term));
      counted.set(term, slips);
    }
    return slips;
  };
}
