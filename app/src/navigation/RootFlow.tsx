import { useTranslation } from 'react-i18next';
import { Backdrop } from '../components/layout/Backdrop';
import { FullNotice } from '../components/layout/FullNotice';
import { ChoosePassword } from '../screens/ChoosePassword';
import { useAccountStore } from '../stores/account';
import { startUp } from '../stores/wiring';
import { EntranceFlow } from './EntranceFlow';
import { StaffFlow } from './StaffFlow';

export function RootFlow() {
  const { t } = useTranslation();
  const { presence, halted, resetToken } = useAccountStore();

  if (halted === 'displaced')
    return (
      <FullNotice
        icon="information-outline"
        title={t('trouble.otherTab')}
        hint={t('trouble.body')}
        action={t('trouble.useHere')}
        onAction={startUp}
      />
    );
  if (halted === 'unreadable')
    return (
      <FullNotice
        icon="alert-circle-outline"
        title={t('trouble.title')}
        action={t('common.retry')}
        onAction={startUp}
      />
    );
  if (presence.phase === 'starting') return <Backdrop />;
  if (resetToken !== null) return <ChoosePassword token={resetToken} />;
  if (presence.phase === 'signed_out') return <EntranceFlow />;
  return <StaffFlow key={presence.shift.id} />;
}
