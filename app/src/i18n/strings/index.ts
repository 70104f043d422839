// Each file has the English and German text of one part of the app.
import * as account from './account';
import * as composer from './composer';
import * as errors from './errors';
import * as general from './general';
import * as home from './home';
import * as outbox from './outbox';
import * as residents from './residents';
import * as review from './review';
import type { Translation } from './translation';

export const en = {
  ...account.en,
  ...composer.en,
  ...errors.en,
  ...general.en,
  ...home.en,
  ...outbox.en,
  ...residents.en,
  ...review.en,
} as const;

export type Strings = Translation<typeof en>;

export const de: Strings = {
  ...account.de,
  ...composer.de,
  ...errors.de,
  ...general.de,
  ...home.de,
  ...outbox.de,
  ...residents.de,
  ...review.de,
};
