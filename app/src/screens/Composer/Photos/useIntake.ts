import { LIMITS } from '@care/contract';
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { onPastedPhotos } from '../../../services/device/photo-picker';
import { PhotoIntake, type PhotoTarget } from '../../../services/photos/intake';
import type { PickedFile } from '../../../services/photos/picked';
import type { Composition } from '../Form/types';

interface IntakeOptions {
  blockedBy: PhotoTarget['blockedBy'];
  locked: boolean;
  /** When the camera or gallery was opened, if the system ended the app meanwhile. */
  pickStartedAt?: number;
}

/** The form's intake and its state. It also takes in the photos that come without a button: pasted, dropped or recovered. */
export function useIntake(
  composition: Composition,
  { blockedBy, locked, pickStartedAt }: IntakeOptions,
) {
  const [intake] = useState(
    () => composition.intake ?? new PhotoIntake(composition),
  );
  const state = useSyncExternalStore(intake.changed.listen, intake.state);
  const { content, change } = composition;
  const room = LIMITS.photosPerMessage - content.photos.length;

  const add = useEffectEvent((files: PickedFile[]) => {
    if (!locked) intake.add(files, { room, blockedBy, change });
  });
  useEffect(() => onPastedPhotos(files => add(files)), []);

  const recover = useEffectEvent((startedAt: number) =>
    intake.recover(startedAt, { room, change }),
  );
  useEffect(() => {
    if (pickStartedAt !== undefined) recover(pickStartedAt);
  }, [pickStartedAt]);

  return [intake, state] as const;
}
