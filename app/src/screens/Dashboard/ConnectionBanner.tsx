import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { useOutboxStore } from '../../stores/outbox';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const connection = useOutboxStore(state => state.connection);
  const reachable = useOutboxStore(state => state.reachable);

  if (connection === 'none' || !reachable) {
    const text = t(
      connection === 'none' ? 'common.offline' : 'common.unreachable',
    );
    return <Notice tone="waiting" icon="wifi-off" text={text} />;
  }
  return connection === 'mobile' ? (
    <Notice tone="info" text={t('common.mobileData')} />
  ) : null;
}
