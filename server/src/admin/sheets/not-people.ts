// The rows of a list that are nobody: vacant rooms, totals, notes and headings of a section.
import { plainWords } from '@care/contract';
import { quoted } from '../problems';
import type { ImportReport } from '../records/import-report';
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
    'grand, number, of, residents, staff, room, rooms, bed, beds, post, occupied, bewohner, mitarbeiter, nicht, zimmer, bett, platz',
  ),
);

/** No name begins with one of these words. */
const OPENS_A_TOTAL = /^((sub)?totals?|(ins)?gesamt)\b/i;
const OPENS_A_VACANCY =
  /^(vacant|unoccupied|reserved|unbelegt|leerstand|reserviert)\b/i;
/** No name has these characters. */
const SIGN_OF_NOTE = /[\d:*#=]/;
/** A heading with one of these words means that the people below it have left, even if their rows do not say so. */
const LEAVERS =
  /former|discharg|deceas|leaver|\bleft\b|ehemalig|verstorb|ausgezog|entlass/i;
const MARKED_AS_LEFT =
  /[†✝]|\((rip|r\.i\.p|died|deceas|discharg|left|verstorb|ausgezog)/i;
const LAST_COMMA_FIRST = /^\p{Lu}\S*, \p{Lu}\S*( \p{Lu}\S*)?$/u;

interface RowOutline {
  place: string;
  /** The cells of the name columns, joined. */
  name: string;
  /** Every cell that is not empty. */
  filled: string[];
  /** Whether it has something that only a person has, such as a birth date or an e-mail address. */
  isPersonal: boolean;
  /** Whether it has an id, and gives a consent, a status or a date of leaving for it. */
  speaksOfAnId: boolean;
  /** Whether the sheet has columns besides those of the name. */
  hasOtherColumns: boolean;
}

const SKIPPED_AS = { total: 'a total', vacant: 'vacant', note: 'a note' };
const REFUSED_BECAUSE = {
  nameless:
    'has details of a person, but no name. Add the name, or delete the row.',
  doubtful:
    'stands alone, like a heading or a note. Delete the row or, if it is a person, fill in another of its cells.',
  marked:
    'says in the name that the person has died or left. Say it under "status" instead.',
};

type RowKind =
  'person' | keyof typeof SKIPPED_AS | keyof typeof REFUSED_BECAUSE;

const wordsOf = (text: string): string[] =>
  plainWords(text).filter(word => !/^\d+[a-z]?$/.test(word));
const isStock = (word: string): boolean =>
  TOTAL.has(word) || VACANT.has(word) || FILLERS.has(word);

function kindOfRow({
  name,
  filled,
  isPersonal,
  speaksOfAnId,
  hasOtherColumns,
}: RowOutline): RowKind {
  const [first = ''] = filled;
  const isLone = filled.length === 1;
  if (isLone && LEAVERS.test(first)) return 'doubtful';
  if (MARKED_AS_LEFT.test(name)) return 'marked';

  const words = wordsOf(name);
  if (OPENS_A_TOTAL.test(first) && !isPersonal) return 'total';
  if (words.every(isStock) || OPENS_A_VACANCY.test(name.trim())) {
    if ([...words, ...wordsOf(first)].some(word => TOTAL.has(word)))
      return 'total';
    if (isLone && (words.length === 0 || !words.some(word => VACANT.has(word))))
      return 'note';
    const saysVacant = filled.flatMap(wordsOf).some(word => VACANT.has(word));
    return isPersonal || (speaksOfAnId && !saysVacant) ? 'nameless' : 'vacant';
  }
  if (!isLone) return 'person';
  if (SIGN_OF_NOTE.test(first)) return 'note';
  return hasOtherColumns && !LAST_COMMA_FIRST.test(first)
    ? 'doubtful'
    : 'person';
}

/** Any other row is listed as skipped or, if it may be a person, reported as a problem. */
export function isPerson(row: RowOutline, report: ImportReport): boolean {
  const kind = kindOfRow(row);
  if (kind === 'person') return true;
  const text = quoted(row.filled.join(', '));
  if (kind === 'total' || kind === 'vacant' || kind === 'note')
    report.list('Skip', `${row.place}, which is ${SKIPPED_AS[kind]}: ${text}`);
  else report.problems.add(row.place, `${text} ${REFUSED_BECAUSE[kind]}`);
  return false;
}
