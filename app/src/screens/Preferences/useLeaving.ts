import { useTranslation } from 'react-i18next';
import { useUnsentCounts } from '../../hooks/useCounts';
import { useOnline } from '../../hooks/useOnline';
import { sessions } from '../../services/sessions';
import { confirm } from '../../stores/overlays';

/** The two ways to hand the phone on, each after the warning that it needs. */
export function useLeaving() {
  const { t } = useTranslation();
  const online = useOnline();
  const { unsent, refused, drafts } = useUnsentCounts();

  async function switchUser() {
    const question = {
      title: t('preferences.switchQuestion'),
      body: t('preferences.offlineWarning'),
      action: t('preferences.switchUser'),
    };
    if (online || (await confirm(question)))
      await sessions.leave('switch_user');
  }

  async function signOut() {
    const messages = unsent + refused;
    const warnings = [
      !online && t('preferences.offlineWarning'),
      messages > 0 && t('preferences.unsent', { count: messages }),
      drafts > 0 && t('preferences.drafts', { count: drafts }),
      t(
        messages + drafts > 0
          ? 'preferences.switchInstead'
          : 'preferences.signOutBody',
      ),
    ];
    const question = {
      title: t('preferences.signOutQuestion'),
      body: warnings.filter(Boolean).join(' '),
      action: t('preferences.signOut'),
    };
    if (await confirm(question)) await sessions.leave('sign_out');
  }

  return { switchUser, signOut };
}
