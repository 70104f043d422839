import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { useOutboxStore } from '../../stores/outbox';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const problem = useOutboxStore(({ connection, reachable, loginPage }) => {
    if (connection === 'none') return 'common.offline';
    if (loginPage) return 'errors.login_page';
    return reachable ? null : 'common.unreachable';
  });
  const isOnMobileData = useOutboxStore(state => state.connection === 'mobile');

  if (problem)
    return <Notice tone="waiting" icon="wifi-off" text={t(problem)} />;
  return isOnMobileData ? (
    <Notice tone="info" text={t('common.mobileData')} />
  ) : null;
}
