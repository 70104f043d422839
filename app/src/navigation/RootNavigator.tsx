import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBackground } from '../components/layout/ScreenBackground';
import { FullNotice } from '../components/layout/FullNotice';
import { ChoosePassword } from '../screens/ChoosePassword';
import { takeNewReleasesWhen } from '../services/device/releases';
import { useAccountStore } from '../stores/account';
import { startUp } from '../startup/wiring';
import { SignedOutNavigator } from './SignedOutNavigator';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  const { t } = useTranslation();
  const { sessionState, halted, resetToken } = useAccountStore();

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
  if (sessionState.phase === 'signed_out') return <SignedOutNavigator />;
  return <SignedInNavigator key={sessionState.session.id} />;
}
