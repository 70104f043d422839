import { LIMITS } from './limits';
import type { MediaChoice, MessageContent } from './wire';

/** Counts Unicode code points, so an emoji outside the basic plane is one. */
export const countCharacters = (text: string): number => [...text].length;

const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

/** True for text with nothing to see: spaces, line breaks, zero-width marks. */
export const isBlank = (text: string): boolean => !VISIBLE.test(text);

export type ContentProblem = 'empty' | 'text_too_long' | 'too_many_photos';

/** Why this is no message, or null. It holds for new messages and for edits. */
export function contentProblem(
  text: string,
  photoCount: number,
): ContentProblem | null {
  if (countCharacters(text) > LIMITS.messageCharacters) return 'text_too_long';
  if (photoCount > LIMITS.photosPerMessage) return 'too_many_photos';
  return photoCount === 0 && isBlank(text) ? 'empty' : null;
}

type Content = MessageContent<MediaChoice>;

/** The text and photos as a request gives them, without the photos' sizes. */
export const contentOf = ({ text, media }: Content): Content => ({
  text,
  media: media.map(({ path, isCollage = false, covers }) => ({
    path,
    isCollage,
    covers,
  })),
});

/** The fields in which `after` differs from `before`: what an edit sends. */
export function contentChanges(
  before: Content,
  after: Content,
): Partial<Content> {
  const old = contentOf(before);
  return Object.fromEntries(
    Object.entries(contentOf(after)).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(old[field as keyof Content]),
    ),
  );
}
