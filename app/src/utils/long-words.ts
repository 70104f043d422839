// Where a home's long words and addresses may break, when one is wider than its line.

/** Only words in the Latin script, where these rules hold. */
const LONG = /(?<!\S)([!-\u024f]{12,})(?!\S)/;
const LONG_LETTERS = /\p{L}{12}/u;
const VOWELS = 'aeiouyäöüéè';
/** German moves the last consonant of a group to the next line, and keeps these together. For English it is near enough. */
const SYLLABLE = new RegExp(
  `[^${VOWELS}]*[${VOWELS}]+[^${VOWELS}]*?(?=(?:sch|[cpst]h|ck|qu|[^${VOWELS}])[${VOWELS}].)|.+`,
  'giu',
);

export interface WordPart {
  text: string;
  /** A line that ends after it needs a hyphen. */
  hyphen: boolean;
}

function partsOf(word: string): WordPart[] {
  // An address may break after its signs, where a hyphen would change it.
  const pieces = word.match(/[^@./]+[@./]*|[@./]+/g) ?? [];
  if (pieces.length > 1) return pieces.map(text => ({ text, hyphen: false }));
  if (!LONG_LETTERS.test(word)) return [];
  return (word.match(SYLLABLE) ?? []).map((text, index, all) => ({
    text,
    hyphen: /\p{L}$/u.test(text) && index < all.length - 1,
  }));
}

/** The text with each long word as its parts, and what lies between them as strings. */
export const splitLongWords = (text: string): (string | WordPart[])[] =>
  text.split(LONG).map((piece, index) => {
    const parts = index % 2 === 1 ? partsOf(piece) : [];
    return parts.length > 1 ? parts : piece;
  });
