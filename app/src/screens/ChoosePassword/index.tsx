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
import { thisPhone } from '../../services/account/this-phone';
import { device } from '../../services/device';
import { forgetResetLink } from '../../services/device/page';
import { Failure } from '../../services/failure';
import { useAccountStore } from '../../stores/account';
import { tolerate } from '../../utils/log';
import { ResetLinkForm } from '../AskForReset/ResetLinkForm';

const RULE = { min: LIMITS.passwordCharactersMin };

const isBadLink = (error: unknown): boolean =>
  error instanceof Failure && error.field === 'token';

/** Whoever followed the link must not land in a colleague's account. */
async function goToSignIn(hasNewPassword: boolean): Promise<void> {
  await thisPhone.leave('switch_user');
  forgetResetLink();
  useAccountStore.setState({ resetToken: null, hasNewPassword });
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
      await goToSignIn(true);
      // The phone learns that the old password and PIN have ended.
      void tolerate('Sending', thisPhone.wake());
    });
  }

  const back = (
    <ActionButton
      look="link"
      label={t('reset.backToSignIn')}
      onPress={() => submit(() => goToSignIn(false))}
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
