import { useTranslation } from 'react-i18next';
import { countItems } from '../services/outbox/counts';
import { anyVersionMayHaveArrived } from '../services/outbox/item';
import { sessions } from '../services/sessions';
import { useOutboxStore } from '../stores/outbox';
import { confirm } from '../stores/overlays';
import { useOnline } from '../stores/useOnline';

/** The two ways to hand the phone on, each after the warning that it needs. */
export function useLeaving() {
  const { t } = useTranslation();
  const online = useOnline();

  async function switchUser() {
    const { queued } = countItems(useOutboxStore.getState().items);
    const question = {
      title: t('preferences.switchQuestion'),
      body: sentences(
        t('preferences.offlineWarning'),
        queued > 0 && t('preferences.goOnSending', { count: queued }),
      ),
      action: t('preferences.switchUser'),
    };
    if (online || (await confirm(question)))
      await sessions.leave('switch_user');
  }

  async function signOut() {
    const { items, unreadable } = useOutboxStore.getState();
    const { unsent, refused, drafts } = countItems(items, unreadable.length);
    const messages = unsent + refused;
    const uncertain = items.filter(anyVersionMayHaveArrived).length;
    const question = {
      title: t('preferences.signOutQuestion'),
      body: sentences(
        !online && t('preferences.offlineWarning'),
        messages > 0 && t('preferences.unsent', { count: messages }),
        drafts > 0 && t('preferences.drafts', { count: drafts }),
        t(
          messages + drafts > 0
            ? 'preferences.switchInstead'
            : 'preferences.signOutBody',
        ),
        uncertain > 0 && t('preferences.mayHaveArrived', { count: uncertain }),
      ),
      action: t('preferences.signOut'),
    };
    if (await confirm(question)) await sessions.leave('sign_out');
  }

  return { switchUser, signOut };
}

const sentences = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' ');
