import { useCallback, useMemo, useState } from 'react';
import {
  withoutPhoto,
  withPhoto,
  type ContentPhoto,
} from '../../../services/outbox/content';
import type { Composition } from '../Form/types';

export type PhotoRemoval = ReturnType<typeof usePhotoRemoval>;

type Removed = { photo: ContentPhoto; index: number }[];

/** The photos as they are on screen, and how to change them. */
interface PhotoList {
  photos: ContentPhoto[];
  change: Composition['change'];
}

/** Removes photos, and can bring them back, latest first, for as long as the screen is open. */
export function usePhotoRemoval({ content, change }: Composition) {
  const [removals, setRemovals] = useState<Removed[]>([]);
  const latest = removals.at(-1);

  const { photos } = content;

  const remove = useCallback(
    (unwanted: ContentPhoto[], from: PhotoList = { photos, change }) => {
      const removed = unwanted.map(photo => ({
        photo,
        index: from.photos.indexOf(photo),
      }));
      setRemovals(before => [...before, removed]);
      from.change(before =>
        unwanted.reduce((rest, { file }) => withoutPhoto(rest, file), before),
      );
    },
    [change, photos],
  );

  return useMemo(
    () => ({
      /** What Undo would bring back. */
      latest,

      remove,

      undo() {
        if (!latest) return;
        setRemovals(before => before.filter(removed => removed !== latest));
        change(before =>
          latest.reduce(
            (restored, { photo, index }) => withPhoto(restored, photo, index),
            before,
          ),
        );
      },
    }),
    [change, latest, remove],
  );
}
