// From each word of a roster to the residents that it describes, so that a search reads each word once.
import { fullName, perRoster } from './residents';
import { spellings } from './spelling';
import type { Resident, SearchMatch } from './wire';

export type Searchable = Pick<
  Resident,
  'firstName' | 'lastName' | 'knownAs' | 'room' | 'unit' | 'memberNames'
>;

/** A word to compare, typed or stored. */
export interface Term {
  text: string;
  /** A bit is set for each letter in it, so that most terms can be ruled out without reading their text. Rare letters share bits. */
  letters: number;
}

export function toTerm(text: string): Term {
  let letters = 0;
  for (let at = 0; at < text.length; at++)
    letters |= 1 << (text.charCodeAt(at) % 32);
  return { text, letters };
}

/** Terms, each with the numbers of the descriptions that have it. */
export class Vocabulary {
  readonly terms: (Term & { holders: number[] })[] = [];
  private readonly holders = new Map<string, number[]>();

  add(texts: string[], description: number): void {
    for (const text of texts) {
      const known = this.holders.get(text);
      if (known) known.push(description);
      else {
        const holders = [description];
        this.holders.set(text, holders);
        this.terms.push({ text, letters: toTerm(text).letters, holders });
      }
    }
  }

  holdersOf(text: string): number[] {
    return this.holders.get(text) ?? [];
  }
}

/** One way to describe a resident: by name and room, by those and more, or by one relative. */
export interface Description<Item> extends Pick<SearchMatch, 'field' | 'text'> {
  resident: Item;
}

interface Texts {
  wholes: string[];
  words: string[];
}

/** The ue of Mueller, but not that of Bauer, Jacqueline or Samuel. */
const SPELLED_OUT_UMLAUT = /(?<![aeiouq])([aou])e(?=..)/g;

function textsOf(text: string): Texts {
  const texts: Texts = { wholes: [], words: [] };
  for (const words of spellings(text)) {
    if (words.length === 0) continue;
    const whole = words.join('');
    texts.wholes.push(whole);
    texts.words.push(whole);
    if (words.length > 1) texts.words.push(...words);
    for (const word of words) {
      const short = word.replace(SPELLED_OUT_UMLAUT, '$1');
      if (short !== word) texts.words.push(short);
    }
  }
  return texts;
}

/** Finds the 12 in "B12". */
const NUMBER_AFTER_LETTER = /\D(\d.*)/;

export function textsOfPlace(place: string | null): Texts {
  const texts = textsOf(place ?? '');
  const number = NUMBER_AFTER_LETTER.exec(texts.wholes[0] ?? '')?.[1];
  if (number) texts.words.push(number);
  return texts;
}

function inBothOrders(first: Texts, last: Texts): Texts {
  const wholes: string[] = [];
  for (const a of first.wholes)
    for (const b of last.wholes) wholes.push(a + b, b + a);
  return { wholes, words: [] };
}

export class RosterIndex<Item extends Searchable> {
  /** In the roster's order. A resident's description by name and room comes before their others, and so wins a tie. */
  readonly descriptions: Description<Item>[] = [];
  /** Each name, room or unit without its spaces, and full names in both orders. */
  readonly wholes = new Vocabulary();
  /** Each name, room or unit without its spaces, and each of their words. */
  readonly words = new Vocabulary();
  private indexed = 0;

  constructor(private readonly residents: readonly Item[]) {}

  /** Indexes this many more residents, and says whether any are left. */
  extend(count: number): boolean {
    const next = this.residents.slice(this.indexed, this.indexed + count);
    for (const resident of next) this.describe(resident);
    this.indexed += next.length;
    return this.indexed < this.residents.length;
  }

  private describe(resident: Item): void {
    const { knownAs, unit, memberNames } = resident;
    const first = textsOf(resident.firstName);
    const last = textsOf(resident.lastName);
    const room = textsOfPlace(resident.room);
    const own = [first, last, inBothOrders(first, last), room];
    this.add({ resident, field: 'name', text: fullName(resident) }, own);
    if (knownAs) {
      const known = textsOf(knownAs);
      own.push(known, inBothOrders(known, last));
      this.add({ resident, field: 'knownAs', text: knownAs }, own);
    }
    if (unit) {
      own.push(textsOfPlace(unit));
      this.add({ resident, field: 'unit', text: unit }, own);
    }
    for (const text of memberNames)
      this.add({ resident, field: 'relative', text }, [textsOf(text)]);
  }

  private add(description: Description<Item>, parts: Texts[]): void {
    const number = this.descriptions.push(description) - 1;
    for (const { wholes, words } of parts) {
      this.wholes.add(wholes, number);
      this.words.add(words, number);
    }
  }
}

const indexes = perRoster(
  (residents: readonly Searchable[]) => new RosterIndex(residents),
);

/** One index for each roster. It is empty until it is extended. */
export const indexOf = <Item extends Searchable>(residents: readonly Item[]) =>
  indexes(residents) as RosterIndex<Item>;
