import { HAS_DIGIT, slipCounter } from './resident-slips';
import {
  residentTerms,
  type Description,
  type Searchable,
} from './resident-terms';
import { spellings } from './spelling';
import type { SearchMatch } from './wire';

export interface Found<Item> {
  resident: Item;
  /** Absent when the query asks for nothing. */
  match?: SearchMatch;
}

const wordSet = (words: string) => new Set(words.split(' '));
const TITLES = wordSet(
  'mr mrs ms miss mx dr doctor prof professor sir dame lady lord rev reverend father sister ' +
    'herr herrn hr frau fr doktor pfarrer pater schwester',
);
const ROOM_WORDS = wordSet(
  'room rm number no zimmer zi zimmernummer nummer nr',
);
const ROOM_WORD_WITH_NUMBER = /^(room|rm|zimmer|zi)(\d.*)/;

/** One spelling of a query. */
interface Query {
  /** All that was typed, without spaces. Herr and Lord are last names too. */
  typed: string;
  /** Without titles and words for room. */
  words: string[];
  /** The number after a word for room. */
  room?: string;
}

function readQuery(typed: string[]): Query {
  const all = typed.flatMap(
    word => ROOM_WORD_WITH_NUMBER.exec(word)?.slice(1) ?? word,
  );
  const words = all.filter(word => !TITLES.has(word) && !ROOM_WORDS.has(word));
  const room = words.find(
    word =>
      HAS_DIGIT.test(word) && ROOM_WORDS.has(all[all.indexOf(word) - 1] ?? ''),
  );
  return { typed: typed.join(''), words: [...new Set(words)], room };
}

/** Lower is better, and Infinity is no match. */
type Ranker = (description: Description) => number;

const [AS_TYPED, WHOLE, STARTS, INSIDE] = [0, 1, 2, 3];
const isOwnName = ({ field }: Description) =>
  field === 'name' || field === 'knownAs';

const NOT_LATIN = /[^a-z\d]/;

/** Returns the test for whether the word starts a term. Scripts such as Chinese put no space between two names. */
function startTest(word: string): (description: Description) => boolean {
  const starts = (term: string) => term.startsWith(word);
  const mayRunOn = NOT_LATIN.test(word);
  return ({ terms, wholes }) =>
    terms.some(starts) || (mayRunOn && wholes.some(starts));
}

const fewest = (terms: string[], count: (term: string) => number) =>
  terms.reduce((least, term) => Math.min(least, count(term)), Infinity);

function trueRanker({ typed, words }: Query): Ranker {
  const whole = words.join('');
  const tests = words.map(word => ({
    startsIn: startTest(word),
    // Room 4 is not room 14.
    mayBeInside: !HAS_DIGIT.test(word),
    shareNotTyped: (term: string) =>
      term.includes(word) ? 1 - word.length / term.length : Infinity,
  }));

  function rank(description: Description): number {
    if (description.wholes.includes(typed)) return AS_TYPED;
    if (description.wholes.includes(whole)) return WHOLE;
    let worst = STARTS;
    for (const { startsIn, mayBeInside, shareNotTyped } of tests) {
      if (startsIn(description)) continue;
      if (!mayBeInside || !isOwnName(description)) return Infinity;
      worst = Math.max(
        worst,
        INSIDE + fewest(description.terms, shareNotTyped),
      );
      if (worst === Infinity) break;
    }
    return worst;
  }
  // A unit or a relative ranks behind every match on a resident's own name or room.
  return description =>
    rank(description) + (isOwnName(description) ? 0 : INSIDE + 1);
}

/** In slips: a relative or unit ranks behind a resident's own name with as many, and before one with more. */
const NOT_OWN_NAME = 0.75;

function nearRanker({ words }: Query): Ranker {
  const counters = words.map(word => ({
    startsIn: startTest(word),
    count: slipCounter(word),
  }));
  const countWhole = slipCounter(words.join(''));

  return description => {
    let slips = 0;
    for (const { startsIn, count } of counters) {
      if (!startsIn(description)) slips += fewest(description.terms, count);
      if (slips === Infinity) break;
    }
    // The slip may be in a space: "Mc Donald".
    if (slips === Infinity) slips = fewest(description.wholes, countWhole);
    return slips + (isOwnName(description) ? 0 : NOT_OWN_NAME);
  };
}

function rankAll<Item extends Searchable>(
  residents: readonly Item[],
  queries: Query[],
  near: boolean,
): Found<Item>[] {
  const rankers = queries.map(near ? nearRanker : trueRanker);
  const room = queries[0]?.room;
  const ranked: (Found<Item> & { rank: number })[] = [];
  for (const resident of residents) {
    const { descriptions, roomTerms } = residentTerms(resident);
    if (room && !roomTerms.some(term => term.startsWith(room))) continue;
    let best: Description | undefined;
    let rank = Infinity;
    for (const description of descriptions)
      for (const ranker of rankers) {
        const itsRank = ranker(description);
        if (itsRank >= rank) continue;
        best = description;
        rank = itsRank;
      }
    if (best) {
      const match = { field: best.field, text: best.text, near };
      ranked.push({ resident, match, rank });
    }
  }
  return ranked.sort((a, b) => a.rank - b.rank);
}

/**
 * Searches names, known-as names, rooms, units and relatives, with words in any order. Better matches come first,
 * and equal ones keep the roster's order.
 *
 * Slips are forgiven only when nobody truly matches. So pass the whole roster and narrow the result:
 * a search for a deactivated Mary Smyth must not offer the active Mary Smith.
 */
export function searchResidents<Item extends Searchable>(
  residents: readonly Item[],
  text: string,
): Found<Item>[] {
  const spelled = spellings(text);
  const queries = spelled.map(readQuery);
  if (queries.some(query => query.words.length > 0)) {
    const found = rankAll(residents, queries, false);
    return found.length > 0 ? found : rankAll(residents, queries, true);
  }

  // A title at the end may be the start of a name, as "Frau" is of Frauke. Otherwise the name is still to come.
  const asNames = spelled.flatMap(words =>
    words.slice(-1).map(word => ({ typed: word, words: [word] })),
  );
  const found = asNames.length > 0 ? rankAll(residents, asNames, false) : [];
  return found.length > 0 ? found : residents.map(resident => ({ resident }));
}

/** Does ahead of time what the first search of these residents would have to do. */
export function prepareSearch(residents: readonly Searchable[]): void {
  residents.forEach(residentTerms);
}
