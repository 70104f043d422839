// The terms by which a resident can be found.
import { fullName } from './residents';
import { spellings } from './spelling';
import type { Resident, SearchMatch } from './wire';

export type Searchable = Pick<
  Resident,
  'firstName' | 'lastName' | 'knownAs' | 'room' | 'unit' | 'memberNames'
>;

/** One way to describe a resident. All words of a query must fit the same description. */
export interface Description extends Pick<SearchMatch, 'field' | 'text'> {
  /** Each name, room or unit without its spaces, and full names in both orders. */
  wholes: string[];
  /** Each name, room or unit without its spaces, and each of their words. */
  terms: string[];
}

export interface ResidentTerms {
  /** The name and room first, so that another is the reason for a match only where they are not enough. */
  descriptions: Description[];
  roomTerms: string[];
}

type Terms = Pick<Description, 'wholes' | 'terms'>;

/** Finds the 12 in "B12". */
const NUMBER_AFTER_LETTER = /\D(\d.*)/;

function termsOf(text: string): Terms {
  const wholes: string[] = [];
  const terms: string[] = [];
  for (const words of spellings(text)) {
    if (words.length === 0) continue;
    const whole = words.join('');
    wholes.push(whole);
    terms.push(whole);
    if (words.length > 1) terms.push(...words);
  }
  return { wholes, terms };
}

function placeTerms(place: string | null): Terms {
  const { wholes, terms } = termsOf(place ?? '');
  const number = NUMBER_AFTER_LETTER.exec(wholes[0] ?? '')?.[1];
  return { wholes, terms: number ? [...terms, number] : terms };
}

function inBothOrders(first: Terms, last: Terms): Terms {
  const wholes: string[] = [];
  for (const a of first.wholes)
    for (const b of last.wholes) wholes.push(a + b, b + a);
  return { wholes, terms: [] };
}

function describe(resident: Searchable): ResidentTerms {
  const descriptions: Description[] = [];
  function add(field: Description['field'], text: string, ...parts: Terms[]) {
    const description: Description = { field, text, wholes: [], terms: [] };
    for (const { wholes, terms } of parts) {
      description.wholes.push(...wholes);
      description.terms.push(...terms);
    }
    descriptions.push(description);
    return description;
  }

  const { knownAs, unit, memberNames } = resident;
  const first = termsOf(resident.firstName);
  const last = termsOf(resident.lastName);
  const room = placeTerms(resident.room);
  const names = [first, last, inBothOrders(first, last)];
  let own = add('name', fullName(resident), ...names, room);
  if (knownAs) {
    const known = termsOf(knownAs);
    own = add('knownAs', knownAs, own, known, inBothOrders(known, last));
  }
  if (unit) add('unit', unit, own, placeTerms(unit));
  for (const relative of memberNames)
    add('relative', relative, termsOf(relative));
  return { descriptions, roomTerms: room.terms };
}

const described = new WeakMap<Searchable, ResidentTerms>();

/** Worked out once for each resident object, which therefore must not be changed. */
export function residentTerms(resident: Searchable): ResidentTerms {
  let terms = described.get(resident);
  if (!terms) described.set(resident, (terms = describe(resident)));
  return terms;
}
