// The composer or editor that is open, so that it can be opened again when the screens begin anew.
import type { NavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Session } from '../services/account/session';

type WritingRoute = { name: string; params?: object };

export function useWritingRoute() {
  const [writingRoute, setWritingRoute] = useState<WritingRoute>();
  const listeners = useMemo(
    () => ({
      state({ data }: { data: { state: NavigationState } }) {
        const top = data.state.routes.at(-1);
        const isWriting =
          top?.name === 'Composer' || top?.name === 'EditMessage';
        setWritingRoute(isWriting ? top : undefined);
      },
    }),
    [],
  );
  return { writingRoute, listeners };
}

/** The composer whose camera or gallery was open when the system ended the app. */
export function interruptedPick({
  preferences,
  outbox,
}: Session): WritingRoute | undefined {
  const { picking } = preferences.get();
  if (!picking) return undefined;
  // A draft that was still blank had not been stored.
  const draft =
    outbox.drafts.get(picking.draftId) ?? outbox.drafts.open(picking.target);
  return {
    name: 'Composer',
    params: { draftId: draft.item.id, recovering: true },
  };
}
