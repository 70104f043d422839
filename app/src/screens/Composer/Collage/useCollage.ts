import { LIMITS } from '@care/contract';
import { useSession } from '../../../stores/signed-in';
import { useSubmission } from '../../../hooks/useSubmission';
import { drawScene } from '../../../services/device/jpeg';
import {
  collagePlan,
  withCollage,
  withCollageBegun,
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
import type { PhotoIntake } from '../../../services/photos/intake';
import type { Composition } from '../Form/types';
import { useOwnBack } from '../Form/useLeaveGuard';
import type { PhotoRemoval } from '../Photos/usePhotoRemoval';
import { fullImage } from '../Scene/full-image';

export interface CollageEditorProps {
  composition: Composition;
  intake: PhotoIntake;
  removal: PhotoRemoval;
  /** The file of a finished collage that is opened again. */
  reopened?: string;
  onClose(): void;
}

export type CollageState = ReturnType<typeof useCollage>;

/**
 * The collage editor works on the message's own photos, so each change in it is saved as any other is.
 * A finished collage that is opened again is taken apart by the first change.
 */
export function useCollage({
  composition,
  intake,
  removal,
  reopened,
  onClose,
}: CollageEditorProps) {
  const session = useSession();
  const { sourceOf } = composition;
  const { busy, error, submit } = useSubmission();

  const asEdited = (content: Content) =>
    reopened ? withCollageTakenApart(content, reopened) : content;
  const content = asEdited(composition.content);
  const plan = collagePlan(content);
  const { photos } = plan;
  const room = LIMITS.photosPerMessage - photos.length;
  const hasEnough = photos.length >= LIMITS.photosPerCollageMin;
  const isComplete = hasEnough && room >= 0;
  const isUntouched = content !== composition.content;

  function change(edit: ContentChange): void {
    if (busy) return;
    composition.change(before => edit(withCollageBegun(asEdited(before))));
  }

  async function draw(): Promise<void> {
    const images = await Promise.all(
      photos.map(photo => fullImage(session, composition, photo)),
    );
    const image = await drawScene(
      arrange(images, plan.layout, LIMITS.photoEdge),
    );
    const { width, height } = image;
    const file = await composition.keepPhoto(image);
    composition.change(before =>
      withCollage(before, plan, { file, width, height }),
    );
    onClose();
  }

  const finish = async () => (isUntouched ? onClose() : submit(draw));

  // What was a collage stays one, with its changes. A new one stays unfinished.
  useOwnBack(async () => {
    if (busy) return;
    const canFinish = isComplete && intake.state().preparing === 0 && !error;
    if (reopened && canFinish) await finish();
    else onClose();
  });

  return {
    ...plan,
    sourceOf,
    isComplete,
    hasRoom: room > 0,
    busy,
    error,
    finish,

    addFromGallery: () => intake.pick('gallery', { room, change }),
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
      onClose();
    },
  };
}
