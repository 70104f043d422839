import { useMemo, useSyncExternalStore } from 'react';
import type { Session } from '../../services/account/session';
import { releaseImage } from '../../services/device/jpeg';
import type { Draft } from '../../services/outbox/draft';
import { targetOf } from '../../services/outbox/item';
import { PhotoIntake } from '../../services/photos/intake';
import { useSession } from '../../stores/signed-in';
import type { Composition } from './Form/types';

/** Photos go on arriving while a lock has unmounted the composer. */
const intakes = new WeakMap<Draft, PhotoIntake>();

function compositionOf(
  draft: Draft,
  { preferences }: Session,
): Required<Omit<Composition, 'content'>> {
  const keepPhoto: Composition['keepPhoto'] = ({ uri }) =>
    draft.keepPhoto(uri).finally(() => releaseImage(uri));

  async function notePicking(startedAt?: number): Promise<void> {
    await draft.settled();
    const { item } = draft;
    await preferences.set({
      picking:
        startedAt === undefined
          ? undefined
          : { draftId: item.id, target: targetOf(item), startedAt },
    });
  }

  const intake =
    intakes.get(draft) ?? new PhotoIntake({ keepPhoto, notePicking });
  intakes.set(draft, intake);
  return {
    change: change => void draft.change(change),
    keepPhoto,
    sourceOf: ({ file }) => ({ file }),
    intake,
    close() {
      intake.dismiss();
      if (preferences.get().picking) void notePicking();
      void draft.leave();
    },
  };
}

/** A draft, as something that the form can edit. */
export function useDraft(draft: Draft) {
  const session = useSession();
  const { item, unsaved } = useSyncExternalStore(
    draft.changed.listen,
    draft.state,
  );
  const wouldBeOvertaken = useSyncExternalStore(
    draft.changed.listen,
    () => draft.wouldBeOvertaken,
  );
  const methods = useMemo(
    () => compositionOf(draft, session),
    [draft, session],
  );
  const composition = { ...methods, content: item.content };
  return { item, unsaved, wouldBeOvertaken, composition };
}
