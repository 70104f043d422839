// The rows of a list that are nobody: vacant rooms, totals, notes and headings of a section.
import { plainWords } from '@care/contract';
import { list } from './words';

const TOTAL = new Set(
  list(
    'total, totals, subtotal, sum, count, summe, zwischensumme, gesamt, gesamtzahl, insgesamt, anzahl',
  ),
);
const VACANT = new Set(
  list(
    'vacant, vacancy, empty, free, available, unoccupied, void, reserved, tbc, frei, freies, leer, leerstand, unbelegt, unbesetzt, belegt, reserviert',
  ),
);
const FILLERS = new Set(
  list(
    'grand, number, of, residents, staff, room, rooms, bed, beds, post, occupied, n, a, bewohner, mitarbeiter, nicht, zimmer, bett, platz',
  ),
);

/** No name has these. */
const SIGN_OF_NOTE = /[\d:*#=]/;
/** Those below such a heading have left, which their own rows may not say. */
const LEAVERS =
  /former|discharg|deceas|leaver|\bleft\b|ehemalig|verstorb|ausgezog|entlass/i;
const LAST_COMMA_FIRST = /^\p{Lu}\S*, \p{Lu}\S*( \p{Lu}\S*)?$/u;

export interface RowOutline {
  /** The cells of the name columns, joined. */
  name: string;
  /** Every cell that is not empty. */
  filled: string[];
  /** Whether it has something that only a person has, such as a birth date or an e-mail address. */
  isPersonal: boolean;
  /** Whether the sheet has columns besides those of the name. */
  hasOtherColumns: boolean;
}

export type RowKind =
  'person' | 'total' | 'vacant' | 'note' | 'nameless' | 'doubtful';

const wordsOf = (text: string): string[] =>
  plainWords(text).filter(word => !/^\d+[a-z]?$/.test(word));
const isStock = (word: string): boolean =>
  TOTAL.has(word) || VACANT.has(word) || FILLERS.has(word);

export function kindOfRow({
  name,
  filled,
  isPersonal,
  hasOtherColumns,
}: RowOutline): RowKind {
  const [first = ''] = filled;
  const isLone = filled.length === 1;
  if (isLone && LEAVERS.test(first)) return 'doubtful';

  const words = wordsOf(name);
  if (words.every(isStock)) {
    if ([...words, ...wordsOf(first)].some(word => TOTAL.has(word)))
      return 'total';
    if (isLone && (words.length === 0 || !words.some(word => VACANT.has(word))))
      return 'note';
    return isPersonal ? 'nameless' : 'vacant';
  }
  if (!isLone) return 'person';
  if (SIGN_OF_NOTE.test(first)) return 'note';
  return hasOtherColumns && !LAST_COMMA_FIRST.test(first)
    ? 'doubtful'
    : 'person';
}
