import { useState } from 'react';
import {
  withoutPhoto,
  withPhoto,
  type ContentPhoto,
} from '../../services/outbox/content';
import type { Composition } from './types';

export type PhotoRemoval = ReturnType<typeof usePhotoRemoval>;

type Removed = { photo: ContentPhoto; index: number }[];
type Editable = Pick<Composition, 'content' | 'change'>;

/** Removes photos, and can bring them back, latest first, for as long as the screen is open. */
export function usePhotoRemoval(composition: Editable) {
  const [removals, setRemovals] = useState<Removed[]>([]);
  const latest = removals.at(-1);

  return {
    /** What Undo would bring back. */
    latest,

    remove(photos: ContentPhoto[], { content, change } = composition) {
      if (photos.length === 0) return;
      const removed = photos.map(photo => ({
        photo,
        index: content.photos.indexOf(photo),
      }));
      setRemovals(before => [...before, removed]);
      change(before =>
        photos.reduce((rest, { file }) => withoutPhoto(rest, file), before),
      );
    },

    undo() {
      if (!latest) return;
      setRemovals(before => before.filter(removed => removed !== latest));
      composition.change(before =>
        latest.reduce(
          (content, { photo, index }) => withPhoto(content, photo, index),
          before,
        ),
      );
    },
  };
}
