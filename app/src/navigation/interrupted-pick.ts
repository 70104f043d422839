import type { Session } from '../services/account/session';

/** The composer whose photos were being picked or prepared when the system ended the app. */
export function interruptedPick({
  preferences,
  outbox,
}: Session): { name: string; params: object } | undefined {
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
