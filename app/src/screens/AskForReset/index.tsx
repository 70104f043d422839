import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import type { LockedScreenProps } from '../../navigation/routes';
import { ResetLinkForm } from './ResetLinkForm';

export function AskForReset({
  navigation,
  route,
}: LockedScreenProps<'AskForReset'>) {
  const { t } = useTranslation();
  return (
    <WelcomeFrame title={t('reset.askTitle')} subtitle={t('reset.askBody')}>
      <ResetLinkForm initialEmail={route.params.email} />
      <ActionButton
        look="link"
        label={t('reset.backToSignIn')}
        onPress={navigation.goBack}
      />
    </WelcomeFrame>
  );
}
