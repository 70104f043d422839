import { LIMITS, passwordProblem } from '@care/contract';
import { useState } from 'react';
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

const RULE = { min: LIMITS.passwordCharactersMin };

const close = () => useAccountStore.setState({ resetToken: null });

interface ChoosePasswordProps {
  token: string;
}

/** The page that a reset link opens. */
export function ChoosePassword({ token }: ChoosePasswordProps) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const { busy, error, submit } = useSubmission();
  const problem = passwordProblem(password);
  const isBadLink = error instanceof Failure && error.field === 'token';

  function save() {
    setTried(true);
    if (problem) return;
    void submit(async () => {
      await accessRoutes(device).choosePassword(token, password);
      // Whoever followed the link must not land in a colleague's account.
      await sessions.leave('switch_user');
      close();
      showToast(t('reset.done'));
    });
  }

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
      {!!error && (
        <Notice
          tone="bad"
          text={isBadLink ? t('reset.badLink') : describeFailure(error)}
        />
      )}
      <ActionButton
        label={t('reset.chooseAction')}
        busy={busy}
        onPress={save}
      />
      <ActionButton
        look="link"
        label={t('reset.backToSignIn')}
        onPress={close}
      />
    </WelcomeFrame>
  );
}
