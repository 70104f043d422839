import { spellings } from '@care/contract';

/** Each word once, without case or accents, and also with ü as ue and so on. */
export const searchWordsOf = (text: string): string =>
  [...new Set(spellings(text).flat())].join(' ');

/** A resident's name is not stored with a message, because it can be corrected or erased. */
export const searchTextOf = (message: {
  text: string;
  authorName: string;
}): string => searchWordsOf(`${message.text} ${message.authorName}`);
