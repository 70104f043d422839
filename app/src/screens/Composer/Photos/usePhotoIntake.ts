import { useRef, useState } from 'react';
import { releaseImage } from '../../../services/device/jpeg';
import {
  pickPhotos,
  recoverPickedPhotos,
} from '../../../services/device/photo-picker';
import { withPhoto } from '../../../services/outbox/content';
import type { DrawScene } from '../../../services/photos/geometry';
import type { PhotoOrigin, PickedFile } from '../../../services/photos/picked';
import { preparePhoto } from '../../../services/photos/prepare';
import { logProblem } from '../../../utils/log';
import { SerialQueue } from '../../../utils/serial-queue';
import type { SkippedFile } from './skipped-files';
import type { Composition } from '../Form/types';

/** Where prepared photos go: into the message, or into its collage. */
export interface PhotoTarget extends Pick<Composition, 'change'> {
  /** How many more it takes. */
  room: number;
}

/** What went wrong with the latest pick. */
export type IntakeProblem =
  | { kind: 'skipped'; skipped: SkippedFile[] }
  | { kind: 'denied'; origin: PhotoOrigin }
  | { kind: 'failed' | 'lost' };

export type PhotoIntake = ReturnType<typeof usePhotoIntake>;

/** Picks photos and prepares them one at a time. A bad file is refused and costs nothing else. */
export function usePhotoIntake(
  { keepPhoto, notePicking }: Composition,
  drawScene: DrawScene,
) {
  const [queue] = useState(() => new SerialQueue());
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState<IntakeProblem | null>(null);
  const isDiscarded = useRef(Promise.resolve(false));
  const openPickers = useRef(0);

  async function takeOne(
    file: PickedFile,
    { change }: PhotoTarget,
  ): Promise<SkippedFile['fault'] | null> {
    if (await isDiscarded.current) return null;
    const image = await preparePhoto(file, drawScene);
    if (typeof image === 'string') return image;
    if (await isDiscarded.current) {
      releaseImage(image.uri);
      return null;
    }
    const { width, height } = image;
    const photo = { file: await keepPhoto(image), width, height };
    if (!(await isDiscarded.current))
      change(content =>
        withPhoto(content, { ...photo, isCollage: false, path: null }),
      );
    return null;
  }

  async function takeIn(
    files: PickedFile[],
    target: PhotoTarget,
  ): Promise<void> {
    let { room } = target;
    const skipped: SkippedFile[] = [];
    setPreparing(count => count + files.length);
    for (const file of files) {
      const fault =
        room > 0
          ? await queue
              .run(() => takeOne(file, target))
              .catch(() => 'not_kept' as const)
          : 'too_many';
      if (fault) skipped.push({ name: file.name, fault });
      else room--;
      releaseImage(file.uri);
      setPreparing(count => count - 1);
    }
    if (skipped.length > 0) setProblem({ kind: 'skipped', skipped });
  }

  return {
    preparing,
    problem,
    dismiss: () => setProblem(null),

    /** Resolves once the picker has closed, to whether anything was picked. The photos follow. */
    async pick(origin: PhotoOrigin, target: PhotoTarget): Promise<boolean> {
      setProblem(null);
      openPickers.current++;
      await notePicking?.(true);
      const files = await pickPhotos(origin, target.room).catch(cause => {
        logProblem('Picking photos', cause);
        setProblem({ kind: 'failed' });
        return [];
      });
      // The second tap of a double tap returns at once, while the first one's picker is still open.
      if (--openPickers.current === 0) void notePicking?.(false);
      if (files === 'denied') {
        setProblem({ kind: 'denied', origin });
        return false;
      }
      void takeIn(files, target);
      return files.length > 0;
    },

    /** Takes in what was picked while the system had ended the app. */
    async recover(startedAt: number, target: PhotoTarget): Promise<void> {
      const files = await recoverPickedPhotos(startedAt).catch(
        () => 'lost' as const,
      );
      await notePicking?.(false);
      if (files === 'lost') setProblem({ kind: 'lost' });
      else await takeIn(files, target);
    },

    /** No photo is added until the answer has come, and none after a yes. */
    discardIf(answer: Promise<boolean>): Promise<boolean> {
      isDiscarded.current = answer;
      return answer;
    },
  };
}
