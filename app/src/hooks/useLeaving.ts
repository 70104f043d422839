import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n';
import { countItems } from '../services/outbox/counts';
import {
  anyVersionMayHaveArrived,
  isCorrection,
} from '../services/outbox/item';
import { thisPhone } from '../services/account/this-phone';
import { usePerson } from '../stores/account';
import { useOutboxStore } from '../stores/outbox';
import { confirm, showToast } from '../stores/overlays';
import { useUserId } from '../stores/signed-in';
import { useOnline } from '../stores/useOnline';

/** The two ways to hand the phone on, each after any warning that it needs. */
export function useLeaving() {
  const { t } = useTranslation();
  const online = useOnline();
  const person = usePerson(useUserId());

  const leave = (how: 'switch_user' | 'sign_out') =>
    thisPhone.leave(how).catch((error: unknown) => {
      const reason = describeFailure(error);
      showToast(t('preferences.notLeft', { reason }), 'bad');
    });

  async function switchUser() {
    const count = useOutboxStore.getState().items.filter(isCorrection).length;
    const needsServer = !person?.hasPassword && !person?.hasPin;
    const body = sentences(
      count > 0 && t('preferences.staysBehind', { count }),
      needsServer && !online && t('preferences.offlineWarning'),
    );
    const question = {
      title: t('preferences.switchQuestion'),
      body,
      action: t('preferences.switchUser'),
      harmless: true,
    };
    if (!body || (await confirm(question))) await leave('switch_user');
  }

  async function signOut() {
    const { items, unreadable } = useOutboxStore.getState();
    const { queued, needsAuthor, drafts } = countItems(
      items,
      unreadable.length,
    );
    const messages = queued + needsAuthor;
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
    if (await confirm(question)) await leave('sign_out');
  }

  return { switchUser, signOut };
}

const sentences = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' ');
