import { LIMITS } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { photoUri } from '../../../hooks/usePhotoUri';
import { useSession } from '../../../hooks/useSignedIn';
import { useSubmission } from '../../../hooks/useSubmission';
import { releaseImage, toJpeg } from '../../../services/device/jpeg';
import { Failure } from '../../../services/failure';
import {
  arrange,
  type CollageLayout,
} from '../../../services/photos/collage-layouts';
import { confirm } from '../../../stores/overlays';
import type { ShownPhoto } from '../../../types/photos';
import type { Composition } from '../types';
import type { PhotoIntake } from '../usePhotoIntake';
import type { Scene } from '../useOffscreenCapture';

export type CollageState = ReturnType<typeof useCollage>;

const SIZE = { width: LIMITS.photoEdge, height: LIMITS.photoEdge };

/** Picked for the collage alone, rather than attached to the message. */
const isLoose = ({ source }: ShownPhoto) => 'uri' in source;

/**
 * The collage being made. It starts from the message's photos when there are enough,
 * and then takes their place; otherwise it starts in the gallery.
 */
export function useCollage(
  composition: Composition,
  intake: PhotoIntake,
  capture: (scene: Scene) => Promise<string>,
) {
  const { t } = useTranslation();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [pieces, setPieces] = useState<ShownPhoto[]>([]);
  const [layout, setLayout] = useState<CollageLayout>('grid');
  const { busy, error, submit } = useSubmission();

  const attached = composition.photos.filter(photo => !photo.isCollage);
  const startsFromAttached = attached.length >= LIMITS.photosPerCollageMin;
  const hasRoom = composition.photos.length < LIMITS.photosPerMessage;

  function drop(dropped: ShownPhoto[]) {
    setPieces(before => before.filter(piece => !dropped.includes(piece)));
    for (const piece of dropped.filter(isLoose)) releaseImage(piece.key);
  }

  function close() {
    setIsOpen(false);
    drop(pieces);
  }

  const addFromGallery = () =>
    intake.pick('gallery', {
      room: LIMITS.photosPerMessage - pieces.length,
      accept: ({ uri, width, height }) =>
        setPieces(before => [
          ...before,
          { key: uri, source: { uri }, width, height, isCollage: false },
        ]),
    });

  async function render() {
    const images = await Promise.all(
      pieces.map(async ({ source, width, height }) => {
        const uri = await photoUri(session, source, 'full');
        if (!uri) throw new Failure('photo_lost');
        return { uri, width, height };
      }),
    );
    const shot = await capture({
      size: SIZE,
      cells: arrange(images, layout, SIZE.width),
    });
    const collage = await toJpeg(shot, { exactly: SIZE }).finally(() =>
      releaseImage(shot),
    );
    const replaced = pieces
      .filter(piece => !isLoose(piece))
      .map(piece => piece.key);
    await composition
      .addPhoto(collage, true, replaced)
      .finally(() => releaseImage(collage.uri));
    close();
  }

  return {
    isOpen,
    canOpen: startsFromAttached || hasRoom,
    pieces,
    layout,
    setLayout,
    busy,
    error,
    /** The message can take the finished collage. */
    fits: hasRoom || !pieces.every(isLoose),
    addFromGallery,
    remove: (piece: ShownPhoto) => drop([piece]),
    finish: () => submit(render),

    async open() {
      if (startsFromAttached) setPieces(attached);
      if (startsFromAttached || (await addFromGallery())) setIsOpen(true);
    },

    swap(one: number, other: number) {
      setPieces(before =>
        before.map((piece, index) => {
          const partner = index === one ? other : index === other ? one : index;
          return before[partner] ?? piece;
        }),
      );
    },

    async cancel() {
      if (busy || intake.preparing > 0) return;
      const question = {
        title: t('collage.discardQuestion'),
        action: t('common.discard'),
        decline: t('composer.keepEditing'),
      };
      if (!pieces.some(isLoose) || (await confirm(question))) close();
    },
  };
}
