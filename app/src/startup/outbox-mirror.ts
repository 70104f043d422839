import i18next from 'i18next';
import { describeFailure } from '../i18n';
import type { Session } from '../services/account/session';
import { Failure } from '../services/failure';
import type { TryResult } from '../services/outbox/sender';
import { useOutboxStore } from '../stores/outbox';
import { showToast } from '../stores/overlays';

/** Copies a session's outbox into the store, and announces what it sends. Returns the function that stops this. */
export function mirrorOutbox({ outbox }: Session): () => void {
  const copy = () => useOutboxStore.setState(outbox.view());
  copy();
  const stops = [
    outbox.onChange(copy),
    outbox.onTried(({ result }) => announce(result)),
  ];
  return () => stops.forEach(stop => stop());
}

function announce(result: TryResult): void {
  if (result.outcome === 'delivered') {
    const { status } = result;
    const isGone = status === 'rejected' || status === 'removed';
    showToast(i18next.t(`sent.${status}`), isGone ? 'bad' : 'good');
  } else if (result.outcome === 'refused') {
    const reason = describeFailure(new Failure(result.reason, result));
    showToast(i18next.t('sent.refused', { reason }), 'bad');
  }
}
