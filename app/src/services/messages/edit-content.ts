// A stored message as content that the composer's form can edit. A photo on the server has its path as its `file`.
import type { MessageContent } from '@care/contract';
import {
  partsOf,
  uncovered,
  type Content,
  type ContentPhoto,
} from '../outbox/content';

export const editableContent = ({ text, media }: MessageContent): Content => ({
  text,
  photos: media.map(photo => ({ ...photo, file: photo.path })),
});

/** Carries the changes made to `before` over to `after`, which a colleague has saved meanwhile. If both changed the text, the user's stays. */
export function rebased(
  edited: Content,
  before: MessageContent,
  after: MessageContent,
): Content {
  const theirs = editableContent(after);
  const isIn = ({ media }: MessageContent, path: string | null) =>
    media.some(photo => photo.path === path);
  // A new collage or a newly covered photo would bring back what the colleague has taken out.
  const showsRemoved = (photo: ContentPhoto): boolean => {
    const { path, madeFrom } = uncovered(photo);
    return (
      (isIn(before, path) && !isIn(after, path)) ||
      !!madeFrom?.photos.some(showsRemoved)
    );
  };
  const kept = edited.photos
    .flatMap(photo =>
      showsRemoved(photo) ? (partsOf(photo)?.photos ?? []) : [photo],
    )
    .filter(photo => !showsRemoved(photo));
  const added = theirs.photos.filter(
    ({ path }) => !isIn(before, path) && !kept.some(one => one.path === path),
  );
  const paths = (photos: { path: string | null }[]) =>
    JSON.stringify(photos.map(photo => photo.path));
  return {
    text: edited.text === before.text ? after.text : edited.text,
    photos:
      paths(edited.photos) === paths(before.media)
        ? theirs.photos
        : [...kept, ...added],
  };
}
