import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { TypedSecret } from '../../services/account/encryption';
import {
  NeedsServerError,
  WrongSecretError,
} from '../../services/account/unlock-errors';
import { failureCode } from '../../services/failure';
import { ActionButton } from '../basics/ActionButton';
import { AppText } from '../basics/AppText';
import { LabelledField } from '../basics/LabelledField';
import { PinPad } from './PinPad';

interface SecretFormProps {
  hasPin: boolean;
  /** The label of the password's button. */
  action: string;
  onSecret(secret: TypedSecret): Promise<unknown>;
}

function describeProblem(error: unknown): string {
  const { t } = i18next;
  if (error instanceof NeedsServerError) return t('lock.needsNetwork');
  if (failureCode(error) === 'bad_credentials') return t('lock.wrongPassword');
  if (!(error instanceof WrongSecretError)) return describeFailure(error);
  const { kind, triesLeft: count } = error;
  return count > 0
    ? t(`lock.${kind}.wrong`, { count })
    : t(`lock.${kind}.ended`);
}

/** Asks a person for their PIN or their password. */
export function SecretForm({ hasPin, action, onSecret }: SecretFormProps) {
  const { t } = useTranslation();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [password, setPassword] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const { busy, error, submit, clearError } = useSubmission();
  const problem = error ? describeProblem(error) : undefined;

  function sendPassword() {
    setIsMissing(!password);
    if (password)
      void submit(() => onSecret({ kind: 'password', text: password }));
  }

  if (hasPin && !prefersPassword)
    return (
      <>
        <AppText centered>{t('lock.pin.ask')}</AppText>
        <PinPad
          problem={problem}
          onPin={text => submit(() => onSecret({ kind: 'pin', text }))}
        />
        <ActionButton
          look="link"
          label={t('lock.usePassword')}
          onPress={() => {
            clearError();
            setPrefersPassword(true);
          }}
        />
      </>
    );

  return (
    <>
      <LabelledField
        secret
        label={t('signIn.password')}
        problem={isMissing ? t('signIn.passwordNeeded') : problem}
        value={password}
        onChangeText={setPassword}
        // A password that a shared phone fills in by itself would let anyone unlock.
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={sendPassword}
      />
      <ActionButton label={action} busy={busy} onPress={sendPassword} />
    </>
  );
}
