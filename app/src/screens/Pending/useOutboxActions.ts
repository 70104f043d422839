import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useMemo } from 'react';
import { useSession } from '../../hooks/useSignedIn';
import { describeFailure } from '../../i18n';
import type { StaffNavigation } from '../../navigation/routes';
import { targetOf, type OutboxItem } from '../../services/outbox/item';
import { confirm, showToast } from '../../stores/overlays';

export type OutboxActions = ReturnType<typeof useOutboxActions>;

export function useOutboxActions() {
  const { outbox } = useSession();
  const navigation = useNavigation<StaffNavigation>();

  return useMemo(() => {
    const { t } = i18next;

    function deleteWarning(id: string): string | null {
      const { items, unreadableIds } = outbox.view();
      if (unreadableIds.includes(id)) return t('outbox.deleteUnreadable');
      const item = items.find(candidate => candidate.id === id);
      if (!item) return null;
      return t(
        item.mayHaveArrived
          ? 'outbox.deleteMayHaveArrived'
          : 'outbox.deleteBody',
      );
    }

    async function remove(id: string): Promise<void> {
      const body = deleteWarning(id);
      if (body === null) return;
      const question = {
        title: t('outbox.deleteQuestion'),
        body,
        action: t('common.delete'),
      };
      if (!(await confirm(question))) return;

      // Sending goes on while the question is open.
      const now = deleteWarning(id);
      if (now === null) return showToast(t('outbox.alreadySent'), 'waiting');
      if (now !== body) return remove(id);
      await outbox
        .delete(id)
        .catch(error => showToast(describeFailure(error), 'bad'));
    }

    async function retry(id: string): Promise<void> {
      const connection = await outbox.checkConnection();
      if (connection === 'none')
        return showToast(t('outbox.noNetwork'), 'waiting');
      const onMobileData = connection === 'mobile';
      const question = {
        title: t('outbox.mobileQuestion'),
        body: t('outbox.mobileBody'),
        action: t('outbox.send'),
        harmless: true,
      };
      if (!onMobileData || (await confirm(question)))
        await outbox.retry(id, { onMobileData });
    }

    function resend(item: OutboxItem): void {
      const draft = outbox.drafts.resendRefused(item);
      navigation.navigate('Composer', { target: targetOf(draft.item) });
    }

    return { remove, retry, resend };
  }, [navigation, outbox]);
}
