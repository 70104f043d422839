import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { EmailField } from '../../components/basics/EmailField';
import { Notice } from '../../components/basics/Notice';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { accessRoutes } from '../../services/api/access';
import { device } from '../../services/device';

export function AskForReset({
  navigation,
  route,
}: SignedOutScreenProps<'AskForReset'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [stage, setStage] = useState<'new' | 'tried' | 'asked'>('new');
  const { busy, error, submit } = useSubmission();
  const isAddress = email.includes('@');

  function askForLink() {
    setStage('tried');
    if (!isAddress) return;
    void submit(async () => {
      await accessRoutes(device).askForResetLink(email);
      setStage('asked');
    });
  }

  return (
    <WelcomeFrame title={t('reset.askTitle')} subtitle={t('reset.askBody')}>
      <EmailField
        value={email}
        onChangeText={setEmail}
        missing={stage === 'tried' && !isAddress}
        enterKeyHint="send"
        onSubmitEditing={askForLink}
      />
      {!!error && <Notice tone="bad" text={describeFailure(error)} />}
      {stage === 'asked' && <Notice tone="good" text={t('reset.asked')} />}
      <ActionButton
        label={t('reset.askAction')}
        busy={busy}
        onPress={askForLink}
      />
      <ActionButton
        look="link"
        label={t('reset.backToSignIn')}
        onPress={navigation.goBack}
      />
    </WelcomeFrame>
  );
}
