import { LIMITS } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n';
import { releaseImage } from '../../services/device/jpeg';
import {
  pickPhotos,
  recoverPickedPhotos,
} from '../../services/device/photo-picker';
import type { LocalImage } from '../../services/device/ports';
import type { PhotoOrigin, PickedFile } from '../../services/photos/picked';
import { preparePhoto } from '../../services/photos/prepare';
import { SerialQueue } from '../../utils/serial-queue';
import type { Composition } from './types';
import type { Scene } from './useOffscreenCapture';

/** Where prepared photos go: into the message, or into a collage. */
export interface PhotoTarget {
  /** How many more it takes. */
  room: number;
  /** It owns the temporary image from then on. */
  accept(image: LocalImage): Promise<void> | void;
}

export type PhotoIntake = ReturnType<typeof usePhotoIntake>;

const FIGURES = {
  max: LIMITS.photosPerMessage,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
};

/** Picks photos and prepares them one at a time. A bad file is refused by name and costs nothing else. */
export function usePhotoIntake(
  capture: (scene: Scene) => Promise<string>,
  notePicking: Composition['notePicking'],
) {
  const { t } = useTranslation();
  const [queue] = useState(() => new SerialQueue());
  const [preparing, setPreparing] = useState(0);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [denied, setDenied] = useState<PhotoOrigin | null>(null);

  const refuse = (text: string) => setRefusals(before => [...before, text]);

  const putOnWhite = (image: LocalImage) => {
    const size = { width: image.width, height: image.height };
    return capture({
      size,
      cells: [{ item: image, box: { ...size, left: 0, top: 0 } }],
    });
  };

  async function takeIn(
    files: PickedFile[],
    target: PhotoTarget,
  ): Promise<void> {
    let { room } = target;

    async function takeOne(file: PickedFile): Promise<void> {
      const result =
        room > 0 ? await preparePhoto(file, putOnWhite) : 'too_many';
      if (typeof result === 'string')
        return refuse(
          t(`composer.refused.${result}`, { ...FIGURES, name: file.name }),
        );
      await target.accept(result);
      room--;
    }

    setPreparing(count => count + files.length);
    for (const file of files) {
      await queue
        .run(() => takeOne(file))
        .catch(error =>
          refuse(
            t('composer.refused.failed', {
              name: file.name,
              reason: describeFailure(error),
            }),
          ),
        );
      releaseImage(file.uri);
      setPreparing(count => count - 1);
    }
  }

  /** Resolves once the picker has closed, to whether anything was picked. The photos follow. */
  async function pick(
    origin: PhotoOrigin,
    target: PhotoTarget,
  ): Promise<boolean> {
    setRefusals([]);
    setDenied(null);
    await notePicking?.(true);
    const files = await pickPhotos(origin, target.room).catch(error => {
      refuse(describeFailure(error));
      return [];
    });
    void notePicking?.(false);
    if (files === 'denied') {
      setDenied(origin);
      return false;
    }
    void takeIn(files, target);
    return files.length > 0;
  }

  async function recover(target: PhotoTarget): Promise<void> {
    await notePicking?.(false);
    await takeIn(await recoverPickedPhotos().catch(() => []), target);
  }

  return { pick, recover, preparing, refusals, denied };
}
