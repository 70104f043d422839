import { useTranslation } from 'react-i18next';
import { useReachability } from '../stores/useOnline';

/** Why no queued message on this phone can go just now, or null. */
export function useWaitReason(): string | null {
  const { t } = useTranslation();
  const { connection, outage } = useReachability();
  if (connection === 'none' || connection === 'mobile')
    return t('outbox.noWifi');
  return outage && t(`errors.${outage}`);
}
