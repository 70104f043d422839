// How people type a name when they cannot, or do not, type its accents.

/** Letters that Unicode does not split into a base letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** Accents that are commonly written out. */
const SPELLED_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

const NOT_ASCII = /[^ -~]/g;
const APOSTROPHES = /['’‘`´ʼʻ′]/g;
/** Combining marks, and the Arabic stroke that only stretches a word. */
const MARKS = /[\p{M}\u0640]/gu;
/** Both Arabic sets of digits. The last four bits of each are its value. */
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
const WORD = /[\p{L}\p{N}]+/gu;
/** Most names and rooms, which need none of the above. */
const SIMPLE_TEXT = /^[a-zA-Z\d -]*$/;
const SIMPLE_WORD = /[a-z\d]+/g;

export const wordSet = (words: string): Set<string> =>
  new Set(words.trim().split(/\s+/));

const swap = (text: string, table: Record<string, string>): string =>
  text.replace(NOT_ASCII, letter => table[letter] ?? letter);

/** The words of a text without case, accents, apostrophes or punctuation. */
export function plainWords(text: string): string[] {
  if (SIMPLE_TEXT.test(text))
    return text.toLowerCase().match(SIMPLE_WORD) ?? [];
  const bare = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
  return swap(bare, PLAIN_LETTERS).match(WORD) ?? [];
}

/** The words of a text in each way that it is typed: plain and, where that differs, with ü as ue, ø as oe and so on. */
export function spellings(text: string): string[][] {
  const plain = plainWords(text);
  if (SIMPLE_TEXT.test(text)) return [plain];
  const lower = text.normalize('NFC').toLowerCase();
  const spelledOut = swap(lower, SPELLED_OUT);
  return spelledOut === lower ? [plain] : [plain, plainWords(spelledOut)];
}
