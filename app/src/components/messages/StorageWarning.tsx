import { useTranslation } from 'react-i18next';
import { storageMayExpire } from '../../services/device/page';
import { Notice } from '../basics/Notice';

/** For a screen that shows unsent messages. It appears only in a browser that may delete them. */
export function StorageWarning() {
  const { t } = useTranslation();
  return storageMayExpire ? (
    <Notice
      tone="waiting"
      icon="alert-circle-outline"
      text={t('common.storageMayExpire')}
    />
  ) : null;
}
