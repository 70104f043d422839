// The questions about an outbox item that both its card and the composer ask.
import i18next from 'i18next';
import { describeFailure } from '../i18n';
import { device } from '../services/device';
import { suggestsOutage } from '../services/failure';
import type { Outbox, PublishResult } from '../services/outbox';
import type { OutboxItem } from '../services/outbox/item';
import type { Question } from '../types/overlays';
import { confirm, dismissDialogIf, showToast } from '../stores/overlays';

/** For a message that an earlier one holds back. The question goes once that is no longer so. */
export async function offerToSendFirst(
  outbox: Outbox,
  id: string,
): Promise<void> {
  const { t } = i18next;
  const question: Question = {
    title: t('outbox.sendFirstQuestion'),
    body: t('outbox.sendFirstBody'),
    action: t('outbox.sendFirst'),
    decline: t('outbox.keepOrder'),
    harmless: true,
    // The composer closes while it is asked.
    outlastsScreen: true,
  };
  const stopWatching = outbox.onChange(() => {
    if (!outbox.view().heldBackIds.has(id))
      dismissDialogIf(shown => shown === question);
  });
  const agreed = await confirm(question).finally(stopWatching);
  if (agreed)
    outbox
      .sendFirst(id)
      .catch(error => showToast(describeFailure(error), 'bad'));
}

function whyItWaits(outbox: Outbox, id: string): string {
  const { t } = i18next;
  const { connection, outage } = device.reachability;
  if (connection !== 'wifi') return t('sent.waiting');
  const { items, tries } = outbox.view();
  const cause = outage ?? items.find(item => item.id === id)?.lastError;
  if (!cause || tries.has(id)) return t('sent.stillSending');
  if (cause === 'login_page') return t('sent.waitingForLogin');
  return suggestsOutage(cause)
    ? t('sent.waitingForServer')
    : t('sent.waitingBecause', { reason: t(`errors.${cause}`) });
}

/** Tells the author why a message that they have just published waits. The server's answer has its own toast, whenever it comes. */
export function announceWaiting(
  outbox: Outbox,
  id: string,
  { outcome }: PublishResult,
): void {
  if (outcome === 'waiting') showToast(whyItWaits(outbox, id), 'waiting');
  else if (outcome === 'held_back') void offerToSendFirst(outbox, id);
}

/** What deleting this item leaves behind that its author might not expect, or null. */
export function deletionWarning(item: OutboxItem): string | null {
  const { t } = i18next;
  if (item.lastError === 'original_published')
    return t('outbox.deleteOriginalStays');
  if (item.mayHaveArrived) return t('outbox.deleteMayHaveArrived');
  if (item.originalMayHaveArrived) return t('outbox.deleteOriginalMayStay');
  const replacesUnsent =
    item.position !== null || item.attempts > 0 || item.lastError !== null;
  if (replacesUnsent) return t('outbox.deleteBody');
  return item.replaces.length > 0 ? t('outbox.deleteCorrection') : null;
}
