// Reads a text as words, and judges by a word's neighbours and capitals whether it stands for a resident.
import * as WORDS from './name-words';
import { spellings } from './spelling';

export interface Word {
  /** Its spellings, without a possessive ending. Hyphens have become spaces. */
  keys: string[];
  /** The first of them. */
  plain: string;
  isPossessive: boolean;
  /** A capital and then a small letter. A word all in capitals tells as little as one without any. */
  isCapitalised: boolean;
  startsSentence: boolean;
  /** Its neighbours, unless punctuation or a possessive ending parts them. */
  before?: Word;
  after?: Word;
  /** Its neighbours in any case. */
  previous?: Word;
  next?: Word;
}

const WORD = /[\p{L}\p{M}\p{N}]+(?:[-'’‘`´][\p{L}\p{M}\p{N}]+)*/gu;
const POSSESSIVE = /['’‘`´]s$/i;
const CAPITALISED = /^\p{Lu}.*\p{Ll}/u;
const SPACES = /^[^\S\n]+$/;
/** Any sign but those that stand within a sentence. Many writers end one with an emoji. */
const SENTENCE_END = /[^ ,;&/()]/;
const ABBREVIATION = /^(mrs?|ms|mx|dr|hr|fr|st|rev|\d+)$/;
const NUMBER = /^\d/;
const PAST_TENSE = /..[^e]ed$|^agreed$/;
const GERMAN_VERB = /^(?!ge)...+te?$/;
const PARTICIPLE = /...ing$/;
const GERMAN_ADJECTIVE = /..e[mnrs]?$/;
const WEEKDAY = /.day$/;

export const keysOf = (name: string): string[] =>
  spellings(name).map(words => words.join(' '));

export function readWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const { 0: typed, index } of text.matchAll(WORD)) {
    const previous = words.at(-1);
    let gap = text.slice(end, index);
    if (previous && ABBREVIATION.test(previous.plain))
      gap = gap.replace(/^\. ?/, ' ');
    const keys = keysOf(typed.replace(POSSESSIVE, ''));
    const word: Word = {
      keys,
      plain: keys[0] ?? '',
      isPossessive: POSSESSIVE.test(typed),
      isCapitalised: CAPITALISED.test(typed),
      startsSentence: !previous || SENTENCE_END.test(gap),
      previous,
    };
    if (previous) previous.next = word;
    if (previous && !previous.isPossessive && SPACES.test(gap)) {
      previous.after = word;
      word.before = previous;
    }
    words.push(word);
    end = index + typed.length;
  }
  return words;
}

export const isIn = (list: Set<string>, word: Word | undefined): boolean =>
  word !== undefined && list.has(word.plain);

/** German gives every noun a capital, so capitals tell less there. */
export function isGerman(words: Word[]): boolean {
  const count = (list: Set<string>) =>
    words.filter(word => isIn(list, word)).length;
  return count(WORDS.GERMAN) > count(WORDS.ENGLISH);
}

/** "Dear Mary," and "Dear Mrs Hale," speak to the reader. */
export const isGreeted = (first: Word, last: Word): boolean =>
  isIn(WORDS.GREETINGS, first.before) &&
  !last.isPossessive &&
  (!last.after || last.after.plain === 'and' || last.after.plain === 'und');

/** Whether the first name from `first` to `last` is shown to be somebody else's, or a place's. */
export function isOtherThanResident(
  first: Word,
  last: Word,
  german: boolean,
): boolean {
  const { before } = first;
  const { after, next } = last;
  // Edith is no other person in "after the nurse Edith slept" or "your sister Edith".
  const hasRoleBefore =
    isIn(WORDS.OTHER_PEOPLE, before) &&
    !isIn(WORDS.ARTICLES, before?.before) &&
    !(isIn(WORDS.OLDER_RELATIVES, before) && isIn(WORDS.YOUR, before?.before));
  const hasRoleAfter =
    next?.plain === 'our' &&
    !next.startsSentence &&
    isIn(WORDS.OTHER_PEOPLE, next.after);
  // Any German noun has a capital, so there only "von" shows a last name: "ein Film von Heinz Erhardt".
  const hasOtherLastName =
    !!after?.isCapitalised &&
    (german
      ? before?.plain === 'von'
      : !WEEKDAY.test(after.plain) && !isIn(WORDS.VERBS, after));
  const signs = !next && isIn(WORDS.CLOSINGS, first.previous);
  return (
    hasRoleBefore ||
    hasRoleAfter ||
    hasOtherLastName ||
    signs ||
    isGreeted(first, last) ||
    isIn(WORDS.BEFORE_A_PLACE, before) ||
    isIn(WORDS.AFTER_A_PLACE, after)
  );
}

function isDate(word: Word): boolean {
  const { before, after } = word;
  const isNumber = (other?: Word) => NUMBER.test(other?.plain ?? '');
  return (
    isIn(WORDS.MONTHS, word) &&
    (isIn(WORDS.BEFORE_A_TIME, before) ||
      isNumber(before) ||
      isNumber(after) ||
      (before?.plain === 'of' &&
        (isNumber(before.before) ||
          isIn(WORDS.PARTS_OF_A_MONTH, before.before))))
  );
}

function hasDeterminer({ before }: Word, german: boolean): boolean {
  if (!before) return false;
  const followsAdjective =
    german && !before.isCapitalised && GERMAN_ADJECTIVE.test(before.plain);
  return (
    isIn(WORDS.DETERMINERS, before) ||
    (followsAdjective && isIn(WORDS.DETERMINERS, before.before))
  );
}

function hasVerb({ after }: Word, german: boolean): boolean {
  const verb = isIn(WORDS.ADVERBS, after) ? after?.after : after;
  if (!verb || verb.isCapitalised) return false;
  const regular = german ? GERMAN_VERB : PAST_TENSE;
  return isIn(WORDS.VERBS, verb) || regular.test(verb.plain);
}

/** Whether a word that is spelled like the first name `name` is only an ordinary word here: "we may go", "the rose garden". */
export function isOrdinaryWord(
  word: Word,
  name: string,
  german: boolean,
): boolean {
  const { before, after, isCapitalised } = word;
  if (isIn(WORDS.SENTENCE_OPENERS, word))
    return !isCapitalised || word.startsSentence;
  const isAlsoWord =
    WORDS.ORDINARY_WORDS.has(name) ||
    isIn(WORDS.ORDINARY_WORDS, word) ||
    name.length < 3;
  // No list has every word. In German, though, people do say "die Edith".
  if (!isAlsoWord)
    return !isCapitalised && !german && isIn(WORDS.ARTICLES, before);

  if (hasDeterminer(word, german) || isDate(word)) return true;
  if (
    WORDS.PHRASES.has(`${name} ${after?.plain}`) ||
    WORDS.PHRASES.has(`${word.previous?.plain} ${name}`)
  )
    return true;
  if (word.isPossessive) return false;
  if (isCapitalised && !word.startsSentence) return false;
  // Without its apostrophe, "roses" is a plural, unless a German noun follows it.
  if (!word.keys.includes(name)) return !(german && after?.isCapitalised);

  // Capitals do not tell here, so the word must stand where a person would: before a verb, after "with", or in a caption.
  const startsClause = !before || isIn(WORDS.BEFORE_A_CLAUSE, before);
  if (startsClause && hasVerb(word, german)) return false;
  if (isIn(WORDS.FEELINGS_AND_VERBS, word) && !isCapitalised) return true;

  const endsPhrase = !after || isIn(WORDS.LINKING_WORDS, after);
  if (!word.startsSentence)
    return !(
      isIn(WORDS.BEFORE_A_PERSON, before) &&
      (endsPhrase || after?.plain === 'to' || isIn(WORDS.DETERMINERS, after))
    );
  if (german) return !!after?.isCapitalised || isIn(WORDS.ARTICLES, after);
  return !(endsPhrase || PARTICIPLE.test(after?.plain ?? ''));
}
