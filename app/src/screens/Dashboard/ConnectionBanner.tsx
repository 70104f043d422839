import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { useReachability } from '../../stores/useOnline';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const problem = useReachability(({ connection, outage }) => {
    if (connection === 'none') return 'common.offline';
    if (outage === 'login_page') return 'errors.login_page';
    return outage && 'common.unreachable';
  });
  const isOnMobileData = useReachability(
    state => state.connection === 'mobile',
  );

  if (problem)
    return <Notice tone="waiting" icon="wifi-off" text={t(problem)} />;
  return isOnMobileData ? (
    <Notice tone="info" text={t('common.mobileData')} />
  ) : null;
}
