import { LIMITS, passwordProblem } from '@care/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { LabelledField } from '../../components/basics/LabelledField';
import { Notice } from '../../components/basics/Notice';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import { accessRoutes } from '../../services/api/access';
import { sessions } from '../../services/sessions';
import { device } from '../../services/device';
import { Failure } from '../../services/failure';
import { useAccountStore } from '../../stores/account';
import { showToast } from '../../stores/overlays';
import { ResetLinkForm } from '../AskForReset/ResetLinkForm';

const RULE = { min: LIMITS.passwordCharactersMin };

const isBadLink = (error: unknown): boolean =>
  error instanceof Failure && error.field === 'token';

/** Whoever followed the link must not land in a colleague's account. */
async function goToSignIn(): Promise<void> {
  await sessions.leave('switch_user');
  useAccountStore.setState({ resetToken: null });
}

interface ChoosePasswordProps {
  token: string;
}

/** The page that a reset link opens. */
export function ChoosePassword({ token }: ChoosePasswordProps) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const [checkError, setCheckError] = useState<unknown>(null);
  const { busy, error, submit } = useSubmission();
  const problem = passwordProblem(password);

  useEffect(() => {
    accessRoutes(device).checkResetLink(token).catch(setCheckError);
  }, [token]);

  function save() {
    setTried(true);
    if (problem) return;
    void submit(async () => {
      await accessRoutes(device).choosePassword(token, password);
      await goToSignIn();
      showToast(t('reset.done'));
    });
  }

  const back = (
    <ActionButton
      look="link"
      label={t('reset.backToSignIn')}
      onPress={goToSignIn}
    />
  );

  if (isBadLink(checkError) || isBadLink(error))
    return (
      <WelcomeFrame title={t('reset.askTitle')} subtitle={t('reset.askBody')}>
        <Notice tone="bad" text={t('reset.badLink')} />
        <ResetLinkForm />
        {back}
      </WelcomeFrame>
    );

  return (
    <WelcomeFrame
      title={t('reset.chooseTitle')}
      subtitle={t('reset.chooseBody', RULE)}
    >
      <LabelledField
        secret
        label={t('reset.newPassword')}
        problem={tried && problem ? t(`reset.${problem}`, RULE) : undefined}
        value={password}
        onChangeText={setPassword}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {!!error && <Notice tone="bad" text={describeFailure(error)} />}
      <ActionButton
        label={t('reset.chooseAction')}
        busy={busy}
        onPress={save}
      />
      {back}
    </WelcomeFrame>
  );
}
