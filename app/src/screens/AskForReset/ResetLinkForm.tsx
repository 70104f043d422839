import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { EmailField } from '../../components/basics/EmailField';
import { Notice } from '../../components/basics/Notice';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import { accessRoutes } from '../../services/api/access';
import { device } from '../../services/device';

interface ResetLinkFormProps {
  initialEmail?: string;
}

export function ResetLinkForm({ initialEmail = '' }: ResetLinkFormProps) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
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
    <>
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
    </>
  );
}
