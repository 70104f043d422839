import i18next from 'i18next';
import { useMemo } from 'react';
import { useOpenComposer } from '../../../hooks/useOpenComposer';
import { useSession } from '../../../stores/signed-in';
import { describeFailure } from '../../../i18n';
import {
  deletionWarning,
  offerToSendFirst,
} from '../../../hooks/outbox-questions';
import { device } from '../../../services/device';
import { confirm, showToast } from '../../../stores/overlays';

export type OutboxActions = ReturnType<typeof useOutboxActions>;

const showFailure = (error: unknown) =>
  showToast(describeFailure(error), 'bad');

export function useOutboxActions() {
  const { outbox } = useSession();
  const composer = useOpenComposer();

  return useMemo(() => {
    const { t } = i18next;

    /** Null once the item has gone. */
    function warningFor(id: string): string | null {
      const { items, unreadable } = outbox.view();
      if (unreadable.some(record => record.id === id))
        return t('outbox.deleteUnreadable');
      const item = items.find(candidate => candidate.id === id);
      return item ? (deletionWarning(item) ?? t('outbox.deleteBody')) : null;
    }

    async function remove(id: string): Promise<void> {
      const body = warningFor(id);
      if (body === null) return;
      const question = {
        title: t('outbox.deleteQuestion'),
        body,
        action: t('common.delete'),
      };
      if (!(await confirm(question))) return;

      // Sending goes on while the question is open.
      const now = warningFor(id);
      if (now === null) return showToast(t('outbox.alreadySent'), 'bad');
      if (now !== body) return remove(id);
      await outbox.delete(id).catch(showFailure);
    }

    async function retry(id: string): Promise<void> {
      const connection = await device.reachability.checkConnection();
      if (connection === 'none')
        return showToast(t('outbox.noNetwork'), 'waiting');
      const onMobileData = connection === 'mobile';
      const passesOthers = outbox.view().heldBackIds.has(id);
      const question = {
        title: t('outbox.mobileQuestion'),
        body: t(passesOthers ? 'outbox.mobileFirstBody' : 'outbox.mobileBody'),
        action: t('outbox.send'),
        harmless: true,
      };
      if (onMobileData && !(await confirm(question))) return;
      await outbox.retry(id, { onMobileData }).catch(showFailure);
      const { outage } = device.reachability;
      if (outage) showToast(t(`errors.${outage}`), 'waiting');
    }

    const sendFirst = (id: string) => offerToSendFirst(outbox, id);

    return { remove, retry, edit: composer.edit, sendFirst };
  }, [composer, outbox]);
}
