// Splits a name that a sheet gives in one cell.
import { LETTERS_AFTER_A_NAME, TITLES } from '../records/names';
import { list } from './words';

export interface NameParts {
  firstName: string;
  lastName: string;
}

const TITLE = new RegExp(`^((${TITLES.join('|')})\\.? )+`, 'i');
const SUFFIX = new RegExp(
  `,? (jr|sr|jnr|snr|jun|sen)\\.$|,? (jr|sr|jnr|snr|ii|iii|iv|${LETTERS_AFTER_A_NAME.join('|')})$`,
  'i',
);

/** Words with which a last name may begin. */
const PARTICLES = new Set(
  list(
    'van, von, vom, zu, zum, zur, de, del, della, der, den, di, da, dos, du, la, le, ten, ter, al, el, bin, st, st.',
  ),
);

/** Where the last name begins among words in the usual order. */
function startOfLastName(words: string[]): number {
  const particle = words.findIndex(
    (word, at) => at > 0 && PARTICLES.has(word.toLowerCase()),
  );
  return particle > 0 ? particle : Math.max(words.length - 1, 1);
}

/** Where the first name begins among words that start with the last name. */
const startOfFirstName = (words: string[]): number =>
  words.findIndex(word => !PARTICLES.has(word.toLowerCase())) + 1;

/** "Hale, Edith" has the last name first. Without a comma it comes last, unless the heading says otherwise. Null for several commas. */
export function splitName(
  whole: string,
  lastComesFirst: boolean,
): NameParts | null {
  const suffix = SUFFIX.exec(whole)?.[0] ?? '';
  const parts = whole
    .slice(0, whole.length - suffix.length)
    .split(',')
    .map(part => part.trim().replace(TITLE, ''));
  if (parts.length > 2) return null;

  const named = (first: string[], last: string[]): NameParts => ({
    firstName: first.join(' '),
    lastName: (last.join(' ') + suffix.replace(',', '')).trim(),
  });
  if (parts.length === 2) return named(parts.slice(1), parts.slice(0, 1));
  const words = parts.flatMap(part => part.split(' '));
  const cut = (lastComesFirst ? startOfFirstName : startOfLastName)(words);
  const [start, end] = [words.slice(0, cut), words.slice(cut)];
  return lastComesFirst ? named(end, start) : named(start, end);
}
