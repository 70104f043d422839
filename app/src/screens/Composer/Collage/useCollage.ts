import { LIMITS } from '@care/contract';
import { useState } from 'react';
import { photoUri } from '../../../queries/photos';
import { useSession } from '../../../stores/signed-in';
import { useSubmission } from '../../../hooks/useSubmission';
import { Failure } from '../../../services/failure';
import {
  collagePlan,
  withCollage,
  withCollageLayout,
  withCollageTakenApart,
  withoutUnfinishedCollage,
  withPhotoInCollage,
  withPhotosSwapped,
  type Content,
  type ContentChange,
  type ContentPhoto,
} from '../../../services/outbox/content';
import {
  arrange,
  type CollageLayout,
} from '../../../services/photos/collage-layouts';
import type { DrawScene } from '../../../services/photos/geometry';
import type { Composition } from '../Form/types';
import type { PhotoIntake } from '../Photos/usePhotoIntake';
import type { PhotoRemoval } from '../Photos/usePhotoRemoval';

export type CollageState = ReturnType<typeof useCollage>;

/**
 * The collage editor works on the message's own photos, so each change in it is saved as any other is.
 * A finished collage that is opened again is taken apart by the first change.
 */
export function useCollage(
  composition: Composition,
  intake: PhotoIntake,
  removal: PhotoRemoval,
  drawScene: DrawScene,
) {
  const session = useSession();
  const { sourceOf } = composition;
  const [editor, setEditor] = useState<{ reopened?: string } | null>(null);
  const { busy, error, submit } = useSubmission();

  const reopened = editor?.reopened;
  const asEdited = (content: Content) =>
    reopened ? withCollageTakenApart(content, reopened) : content;
  const content = asEdited(composition.content);
  const plan = collagePlan(content);
  const { photos } = plan;
  const room = LIMITS.photosPerMessage - photos.length;
  const hasEnough = photos.length >= LIMITS.photosPerCollageMin;
  const isComplete = hasEnough && room >= 0;
  const isUntouched = content !== composition.content;
  const lastCollage = content.photos.filter(photo => photo.madeFrom).at(-1);

  function change(edit: ContentChange): void {
    if (busy) return;
    composition.change(before => {
      const begun = asEdited(before);
      return edit(withCollageLayout(begun, collagePlan(begun).layout));
    });
  }

  const addFromGallery = () => intake.pick('gallery', { room, change });
  const reopen = (file: string) => setEditor({ reopened: file });
  const close = () => setEditor(null);

  async function draw(): Promise<void> {
    const images = await Promise.all(
      photos.map(async photo => {
        const uri = await photoUri(session, sourceOf(photo), 'full');
        if (!uri) throw new Failure('photo_lost');
        return { uri, width: photo.width, height: photo.height };
      }),
    );
    const image = await drawScene(
      arrange(images, plan.layout, LIMITS.photoEdge),
    );
    const { width, height } = image;
    const file = await composition.keepPhoto(image);
    composition.change(before =>
      withCollage(before, plan, { file, width, height }),
    );
    close();
  }

  const finish = async () => (isUntouched ? close() : submit(draw));

  return {
    ...plan,
    sourceOf,
    isOpen: editor !== null,
    canOpen:
      photos.length > 0 ||
      !!lastCollage ||
      content.photos.length < LIMITS.photosPerMessage,
    /** It was begun and left, so its photos would be sent one by one. */
    isUnfinished: hasEnough && !!content.unfinishedCollage,
    isComplete,
    hasRoom: room > 0,
    busy,
    error,
    addFromGallery,
    reopen,
    finish,

    async open() {
      if (!hasEnough && lastCollage) reopen(lastCollage.file);
      else if (hasEnough || (await addFromGallery())) setEditor({});
    },

    setLayout: (layout: CollageLayout) =>
      change(before => withCollageLayout(before, layout)),
    include: ({ file }: ContentPhoto) =>
      change(before => withPhotoInCollage(before, file)),
    remove: (photo: ContentPhoto) =>
      removal.remove([photo], { photos: content.photos, change }),

    swap(oneIndex: number, otherIndex: number) {
      const [one, other] = [photos[oneIndex], photos[otherIndex]];
      if (one && other && one !== other)
        change(before => withPhotosSwapped(before, one.file, other.file));
    },

    takeApart() {
      change(withoutUnfinishedCollage);
      close();
    },

    /** What was a collage stays one, with its changes. A new one stays unfinished. */
    async goBack() {
      if (busy) return;
      const canFinish = isComplete && intake.preparing === 0 && !error;
      if (reopened && canFinish) await finish();
      else close();
    },
  };
}
