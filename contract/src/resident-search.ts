import { plainWords, spelledOutWords } from './spelling';
import type { Resident } from './wire';

type Searchable = Pick<Resident, 'id' | 'firstName' | 'lastName' | 'room'>;

/** One resident's terms. Each list is joined by spaces, with one at both ends, so a lookup is one `includes`. */
interface Entry<Item> {
  resident: Item;
  /** The room, each name, and the full name in both orders. */
  whole: string;
  /** The above, and each word of them. */
  starts: string;
  /** The room and each name. */
  fields: string;
  order: string;
}

const SPELLINGS = [plainWords, spelledOutWords];
const joined = (terms: string[]): string => ` ${terms.join(' ')} `;

/** By room, 2 before 10 and no room last, then by name. It avoids `Intl`, whose order differs between devices. */
function orderKey({ room, lastName, firstName, id }: Searchable): string {
  const roomKey = plainWords(room ?? '')
    .join(' ')
    .replace(/ ?(\d+) ?/g, (_, digits: string) => digits.padStart(12, '0'));
  const name = plainWords(`${lastName} ${firstName}`).join(' ');
  return [roomKey || '\uffff', name, id].join('\t');
}

function toEntry<Item extends Searchable>(resident: Item): Entry<Item> {
  const fields: string[] = [];
  const fullNames: string[] = [];
  const words: string[] = [];
  for (const spell of SPELLINGS) {
    const parts = [resident.firstName, resident.lastName, resident.room ?? ''];
    const spelled = parts.map(part => spell(part));
    const [first = '', last = '', room = ''] = spelled.map(w => w.join(''));
    fields.push(first, last, room);
    fullNames.push(first + last, last + first);
    words.push(...spelled.flat());
  }
  return {
    resident,
    whole: joined([...fields, ...fullNames]),
    starts: joined([...fields, ...fullNames, ...words]),
    fields: joined(fields),
    order: orderKey(resident),
  };
}

const EXACT = 0;
const STARTS = 1;
const INSIDE = 2;
const NONE = 3;

function matcher(words: string[]): (entry: Entry<unknown>) => number {
  const whole = ` ${words.join('')} `;
  const terms = words.map(word => ({ word, start: ` ${word}` }));
  return entry => {
    if (entry.whole.includes(whole)) return EXACT;
    let rank = STARTS;
    for (const { word, start } of terms) {
      if (entry.starts.includes(start)) continue;
      if (!entry.fields.includes(word)) return NONE;
      rank = INSIDE;
    }
    return rank;
  };
}

/**
 * Prepares a roster for searching by first name, last name and room, with words in any order.
 * Exact matches come first, then those at the start of a word, then the rest; each group in room order.
 */
export function residentFinder<Item extends Searchable>(
  residents: readonly Item[],
): (query: string) => Item[] {
  const entries = residents
    .map(toEntry)
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  const everyone = entries.map(entry => entry.resident);

  return query => {
    if (plainWords(query).length === 0) return everyone;
    // Most queries have one spelling only.
    const spellings = new Set(SPELLINGS.map(spell => spell(query).join(' ')));
    const matchers = [...spellings].map(words => matcher(words.split(' ')));
    const groups: Item[][] = [[], [], []];
    for (const entry of entries) {
      let rank = NONE;
      for (const match of matchers) rank = Math.min(rank, match(entry));
      groups[rank]?.push(entry.resident);
    }
    return ([] as Item[]).concat(...groups);
  };
}
