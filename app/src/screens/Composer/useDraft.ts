import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../../stores/signed-in';
import { releaseImage } from '../../services/device/jpeg';
import type { ContentPhoto } from '../../services/outbox/content';
import type { Draft } from '../../services/outbox/draft';
import { targetOf } from '../../services/outbox/item';
import type { Composition } from './Form/types';

const sourceOf = ({ file }: ContentPhoto) => ({ file });

/** A draft, as something that the form can edit. */
export function useDraft(draft: Draft) {
  const { preferences } = useSession();
  const { item, unsaved } = useSyncExternalStore(
    draft.changed.listen,
    draft.state,
  );

  async function notePicking(open: boolean): Promise<void> {
    await draft.settled();
    const picking = {
      draftId: item.id,
      target: targetOf(draft.item),
      startedAt: Date.now(),
    };
    await preferences.set({ picking: open ? picking : undefined });
  }

  const composition: Composition = {
    content: item.content,
    change: useCallback(change => void draft.change(change), [draft]),
    keepPhoto: ({ uri }) =>
      draft.keepPhoto(uri).finally(() => releaseImage(uri)),
    sourceOf,
    notePicking,
    close() {
      if (preferences.get().picking) void notePicking(false);
      void draft.leave();
    },
  };

  return { item, unsaved, composition };
}
