import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBackground } from '../components/layout/ScreenBackground';
import { FullNotice } from '../components/layout/FullNotice';
import { ChoosePassword } from '../screens/ChoosePassword';
import { takeNewReleasesWhen } from '../services/device/releases';
import { useAccountStore } from '../stores/account';
import { startUp } from '../startup/wiring';
import { LockedNavigator } from './LockedNavigator';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  const { t } = useTranslation();
  const sessionState = useAccountStore(state => state.sessionState);
  const halted = useAccountStore(state => state.halted);
  const resetToken = useAccountStore(state => state.resetToken);

  // No navigator is there to let a browser take the newer release.
  useEffect(
    () => (halted === 'outdated' ? takeNewReleasesWhen(() => true) : undefined),
    [halted],
  );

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
  if (halted)
    return (
      <FullNotice
        icon="alert-circle-outline"
        title={t(halted === 'outdated' ? 'outdated.title' : 'trouble.title')}
        hint={halted === 'outdated' ? t('outdated.hint') : undefined}
        action={t('common.retry')}
        onAction={startUp}
      />
    );
  if (sessionState.phase === 'starting') return <ScreenBackground />;
  if (resetToken !== null)
    return <ChoosePassword key={resetToken} token={resetToken} />;
  if (sessionState.phase === 'locked') return <LockedNavigator />;
  // The lock unmounts these screens, so that nothing of them is left to see, read out or go back to.
  return <SignedInNavigator key={sessionState.session.id} />;
}
