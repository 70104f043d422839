import {
  withText,
  type ContentChange,
} from '../../src/services/outbox/content';

/** The change that the composer makes when this text is typed. */
export const typing =
  (text: string): ContentChange =>
  content =>
    withText(content, text);
