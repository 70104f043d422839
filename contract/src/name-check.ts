// Whom a message's text is about, so that news of one resident does not go to the family of another.
import {
  isGerman,
  isGreeted,
  isIn,
  isOrdinaryWord,
  isOtherThanResident,
  keysOf,
  readWords,
  type Word,
} from './name-context';
import { COMPANY, KIN, TITLES } from './name-words';
import { fullName, perRoster } from './residents';
import type { Resident } from './wire';

type Named = Pick<
  Resident,
  'id' | 'firstName' | 'lastName' | 'knownAs' | 'memberNames'
>;

/** From each spelling of a name to the name as the roster has it, and to the residents who have it. */
type Names = Map<string, { name: string; residents: Named[] }>;

/** "van der Berg" has the most. */
const MOST_WORDS_IN_A_NAME = 3;

/** `partsOf` gives the words that can stand for a name of several. */
function addName(
  names: Names,
  name: string,
  resident: Named,
  partsOf: (words: string[]) => string[],
): void {
  for (const whole of keysOf(name)) {
    const words = whole.split(' ');
    const keys =
      words.length > 1 ? [whole, words.join(''), ...partsOf(words)] : words;
    for (const key of keys) {
      const entry = names.get(key);
      if (!entry) names.set(key, { name, residents: [resident] });
      else if (entry.residents.at(-1) !== resident)
        entry.residents.push(resident);
    }
  }
}

const namesOf = perRoster((residents: readonly Named[]) => {
  const firstNames: Names = new Map();
  const lastNames: Names = new Map();
  for (const resident of residents) {
    const { firstName, knownAs, lastName } = resident;
    addName(firstNames, firstName, resident, words => words.slice(0, 1));
    if (knownAs) addName(firstNames, knownAs, resident, () => []);
    addName(lastNames, lastName, resident, words => words);
  }
  return { firstNames, lastNames };
});

/** The longest name that begins at a word. Its possessive may lack the apostrophe, as German's does. */
function nameAt(names: Names, first: Word | undefined) {
  let found;
  let starts = [''];
  let last = first;
  for (let count = 0; last && count < MOST_WORDS_IN_A_NAME; count++) {
    const { keys: ends } = last;
    const keys = starts.flatMap(start => ends.map(end => start + end));
    const stems = keys
      .filter(key => key.length > 3 && key.endsWith('s'))
      .map(key => key.slice(0, -1));
    const key = [...keys, ...stems].find(one => names.has(one));
    const entry = key && names.get(key);
    if (entry) found = { ...entry, key, last };
    starts = keys.map(one => `${one} `);
    last = last.after;
  }
  return found;
}

interface Mention {
  /** The name as the roster has it. */
  name: string;
  /** Everyone whom it could mean. */
  residents: Named[];
  /** The spellings of its first name, last name or both. */
  keys: string[];
  first: Word;
  last: Word;
}

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** The resident whose name begins at this word: "Mrs Hale", "Edith Hale" or "Edith". */
function mentionAt(
  first: Word,
  { firstNames, lastNames }: ReturnType<typeof namesOf>,
  german: boolean,
): Mention | undefined {
  const titled = isIn(TITLES, first) && nameAt(lastNames, first.after);
  // "We miss Green Lane" has no title in it.
  const isVerb =
    first.plain === 'miss' && !first.isCapitalised && !!first.before;
  if (titled && !isVerb) {
    const name = `${capitalised(first.plain)} ${titled.name}`;
    return { ...titled, name, keys: [titled.key], first };
  }

  const given = nameAt(firstNames, first);
  if (!given) return undefined;
  const family = nameAt(lastNames, given.last.after);
  const residents = given.residents.filter(one =>
    family?.residents.includes(one),
  );
  if (family && residents.length > 0) {
    const name = `${given.name} ${family.name}`;
    const keys = [given.key, family.key];
    return { name, residents, keys, first, last: family.last };
  }
  if (
    isOtherThanResident(first, given.last, german) ||
    (first === given.last && isOrdinaryWord(first, given.key, german))
  )
    return undefined;
  return { ...given, keys: [given.key], first };
}

function mentionsIn(words: Word[], residents: readonly Named[]): Mention[] {
  const names = namesOf(residents);
  const german = isGerman(words);
  const mentions: Mention[] = [];
  for (let word = words[0]; word; word = word.next) {
    const mention = mentionAt(word, names, german);
    if (!mention) continue;
    mentions.push(mention);
    word = mention.last;
  }
  return mentions;
}

const isNameOf = (person: string, { keys }: Mention): boolean =>
  keys.every(key =>
    keysOf(person).some(name => ` ${name} `.includes(` ${key} `)),
  );

export interface CheckedMessage {
  text: string;
  /** The resident whose family it goes to. Without one, it goes to all families. */
  recipientId?: string;
  authorName: string;
}

/**
 * The names of residents that the writer should look at again, each once and in the order of the text.
 * For a message to all, that is every resident whom it names. For a personal message it is the other residents,
 * unless it names its own too. A name that several residents have is given without the rest of anyone's name.
 */
export function checkNames(
  residents: readonly Named[],
  { text, recipientId, authorName }: CheckedMessage,
): string[] {
  const words = readWords(text);
  const mentions = mentionsIn(words, residents);
  if (mentions.length === 0) return [];

  const recipient = residents.find(({ id }) => id === recipientId);
  const isOwn = (mention: Mention) =>
    !!recipient && mention.residents.includes(recipient);
  if (mentions.some(one => isOwn(one) && !isGreeted(one.first, one.last)))
    return [];

  // "Your mum played cards with Edith" is about the recipient.
  const kinAt = recipient ? words.findIndex(word => isIn(KIN, word)) : -1;
  const isCompany = ({ first }: Mention) =>
    kinAt >= 0 && kinAt < words.indexOf(first) && isIn(COMPANY, first.before);
  const otherPeople = [authorName, ...(recipient?.memberNames ?? [])];

  const names = mentions
    .filter(
      mention =>
        !isOwn(mention) &&
        !isCompany(mention) &&
        !otherPeople.some(person => isNameOf(person, mention)),
    )
    .map(({ name, residents: [one, another] }) =>
      one && !another ? fullName(one) : name,
    );
  return [...new Set(names)];
}
