import type { Resident, StaffMessage } from '@care/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { describeFailure } from '../i18n';
import type { Draft } from '../services/outbox/draft';
import type { OutboxItem } from '../services/outbox/item';
import { targetFor } from '../services/recipients';
import { showToast } from '../stores/overlays';
import type { ComposerRoutes } from '../types/composer-routes';
import { useChosenMembership, useSession } from './useSignedIn';

/** Every way into the composer. Each says in a toast why it failed, and never throws. */
export function useOpenComposer() {
  const navigation = useNavigation<NavigationProp<ComposerRoutes>>();
  const { outbox } = useSession();
  const { settingId = '', settingName = '' } = useChosenMembership() ?? {};

  return useMemo(() => {
    async function open(find: () => Draft | Promise<Draft>): Promise<void> {
      try {
        const { item } = await find();
        navigation.navigate('Composer', { target: item } as never);
      } catch (error) {
        showToast(describeFailure(error), 'bad');
      }
    }
    const stored = (id: string) => () => {
      const item = outbox.view().items.find(candidate => candidate.id === id);
      if (!item) throw new Error('No such draft');
      return outbox.drafts.open(item);
    };

    return {
      /** To a resident's family or, without one, to all. */
      write: (resident?: Resident) =>
        open(() =>
          outbox.drafts.open(targetFor({ settingId, settingName }, resident)),
        ),
      openDraft: (id: string) => open(stored(id)),
      editQueued: (item: OutboxItem) => open(stored(item.id)),
      editAndResend: (original: StaffMessage | OutboxItem) =>
        open(() =>
          'version' in original
            ? outbox.drafts.resendRejected(original, settingName)
            : outbox.drafts.resendRefused(original),
        ),
      sendToAnotherFamily: (message: StaffMessage) =>
        navigation.navigate('RecipientPicker', { copyOf: message }),
    };
  }, [navigation, outbox, settingId, settingName]);
}
