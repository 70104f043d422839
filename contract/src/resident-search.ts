import {
  indexOf,
  textsOfPlace,
  toTerm,
  type RosterIndex,
  type Searchable,
  type Term,
  type Vocabulary,
} from './resident-index';
import { HAS_DIGIT, slipCounter } from './resident-slips';
import { spellings, wordSet } from './spelling';
import type { SearchMatch } from './wire';

export interface Found<Item> {
  resident: Item;
  /** Absent when the query asks for nothing. */
  match?: SearchMatch;
}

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

type Index = RosterIndex<Searchable>;
/** One for each description of the index. Lower is better, and Infinity is no match. */
type Ranks = Float64Array;

const [AS_TYPED, WHOLE, STARTS, INSIDE] = [0, 1, 2, 3];
/** A unit or a relative ranks behind every true match on a resident's own name or room. */
const NOT_OWN_NAME = INSIDE + 1;
/** Added to the slips of a unit or relative: it ranks behind a name with as many slips, and before a name with one more. */
const NOT_OWN_NAME_SLIPS = 0.75;
/** Scripts such as Chinese put no space between two names. */
const NOT_LATIN = /[^a-z\d]/;

const isOwnName = ({ field }: Pick<SearchMatch, 'field'>) =>
  field === 'name' || field === 'knownAs';

const byOwnName = ({ match }: Found<unknown>) => !!match && isOwnName(match);

/** A quick test that rules out most terms. */
const mayContain = (term: Term, word: Term) =>
  (word.letters & ~term.letters) === 0;

const ranksOf = (index: Index, rank: number): Ranks =>
  new Float64Array(index.descriptions.length).fill(rank);

function improve(ranks: Ranks, holders: number[], rank: number): void {
  for (const holder of holders)
    if (rank < (ranks[holder] ?? 0)) ranks[holder] = rank;
}

/** Improves each description's rank to that of its best term. */
function rankTerms(
  ranks: Ranks,
  { terms }: Vocabulary,
  rankOf: (term: Term) => number,
): void {
  for (const term of terms) {
    const rank = rankOf(term);
    if (rank < Infinity) improve(ranks, term.holders, rank);
  }
}

/** How well one word fits each description: `ifStarts` where it starts a term, else what `otherwise` says. */
function rankWord(
  index: Index,
  word: Term,
  ifStarts: number,
  otherwise: (term: Term) => number,
): Ranks {
  const ranks = ranksOf(index, Infinity);
  const starts = (term: Term) =>
    mayContain(term, word) && term.text.startsWith(word.text);
  rankTerms(ranks, index.words, term =>
    starts(term) ? ifStarts : otherwise(term),
  );
  if (NOT_LATIN.test(word.text))
    rankTerms(ranks, index.wholes, term =>
      starts(term) ? ifStarts : Infinity,
    );
  return ranks;
}

/** A description is as good as the word that fits it worst. */
function trueRanks(index: Index, { typed, words }: Query): Ranks {
  const ranks = ranksOf(index, STARTS);
  for (const word of words.map(toTerm)) {
    // Room 4 is not room 14.
    const mayBeInside = !HAS_DIGIT.test(word.text);
    const its = rankWord(index, word, STARTS, term =>
      mayBeInside && mayContain(term, word) && term.text.includes(word.text)
        ? INSIDE + 1 - word.text.length / term.text.length
        : Infinity,
    );
    for (let at = 0; at < ranks.length; at++)
      ranks[at] = Math.max(ranks[at] ?? 0, its[at] ?? 0);
  }
  improve(ranks, index.wholes.holdersOf(words.join('')), WHOLE);
  improve(ranks, index.wholes.holdersOf(typed), AS_TYPED);
  return ranks;
}

/** The slips of all words add up. */
function nearRanks(index: Index, { words }: Query): Ranks {
  const ranks = ranksOf(index, 0);
  for (const word of words.map(toTerm)) {
    const count = slipCounter(word, { mayBeUnfinished: true });
    const its = rankWord(index, word, 0, count);
    for (let at = 0; at < ranks.length; at++)
      ranks[at] = (ranks[at] ?? 0) + (its[at] ?? 0);
  }
  // The slip may be in a space: "Mc Donald".
  const whole = toTerm(words.join(''));
  rankTerms(
    ranks,
    index.wholes,
    slipCounter(whole, { mayBeUnfinished: false }),
  );
  return ranks;
}

/** Each resident who matches, by their best description. All words of a query must fit the same one. */
function rankAll<Item extends Searchable>(
  index: RosterIndex<Item>,
  queries: Query[],
  near: boolean,
): Found<Item>[] {
  const best = new Map<Item, Found<Item> & { rank: number; at: number }>();
  for (const query of queries) {
    const ranks = (near ? nearRanks : trueRanks)(index, query);
    for (let at = 0; at < ranks.length; at++) {
      let rank = ranks[at] ?? Infinity;
      const description = rank < Infinity && index.descriptions[at];
      if (!description) continue;
      const { resident, field, text } = description;
      if (!isOwnName(description)) {
        if (!near && rank >= INSIDE) continue;
        rank += near ? NOT_OWN_NAME_SLIPS : NOT_OWN_NAME;
      }
      const isBetter = rank < (best.get(resident)?.rank ?? Infinity);
      if (isBetter && isInRoom(resident, query.room))
        best.set(resident, {
          resident,
          match: { field, text, near },
          rank,
          at,
        });
    }
  }
  return [...best.values()].sort((a, b) => a.rank - b.rank || a.at - b.at);
}

const isInRoom = (resident: Searchable, room?: string) =>
  !room || textsOfPlace(resident.room).words.some(it => it.startsWith(room));

/**
 * Searches names, known-as names, rooms, units and relatives, with words in any order. Better matches come first,
 * and equal ones keep the roster's order.
 *
 * Near matches are left out when someone's own name or room truly matches. So pass the whole roster and narrow
 * the result: a search for a deactivated Mary Smyth must not offer the active Mary Smith.
 */
export function searchResidents<Item extends Searchable>(
  residents: readonly Item[],
  text: string,
): Found<Item>[] {
  const everyone = () => residents.map(resident => ({ resident }));
  const spelled = spellings(text).filter(words => words.length > 0);
  if (spelled.length === 0) return everyone();

  const index = indexOf(residents);
  index.extend(Infinity);
  const queries = spelled
    .map(readQuery)
    .filter(({ words }) => words.length > 0);
  if (queries.length > 0) {
    const found = rankAll(index, queries, false);
    if (found.some(byOwnName)) return found;
    const near = rankAll(index, queries, true);
    if (found.length === 0) return near;
    const listed = new Set(found.map(({ resident }) => resident));
    return found.concat(
      near.filter(one => byOwnName(one) && !listed.has(one.resident)),
    );
  }

  // A title at the end may be the start of a name, as "Frau" is of Frauke. Otherwise the name is still to come.
  const asNames = spelled.map(words => ({
    typed: words.join(''),
    words: words.slice(-1),
  }));
  const found = rankAll(index, asNames, false);
  return found.length > 0 ? found : everyone();
}

/** Indexes `count` more residents ahead of the first search, and says whether any are left. */
export const prepareSearch = (
  residents: readonly Searchable[],
  count: number,
): boolean => indexOf(residents).extend(count);
