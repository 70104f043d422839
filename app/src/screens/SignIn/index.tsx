import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { EmailField } from '../../components/basics/EmailField';
import { LabelledField } from '../../components/basics/LabelledField';
import { Notice } from '../../components/basics/Notice';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import { useSubmission } from '../../hooks/useSubmission';
import { describeFailure } from '../../i18n';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { sessions } from '../../services/sessions';
import { useAccountStore } from '../../stores/account';
import { LeftBehindNotices } from './LeftBehindNotices';

export function SignIn({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const expired = useAccountStore(
    ({ sessionState }) =>
      sessionState.phase === 'signed_out' && sessionState.expired,
  );
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordField = useRef<TextInput>(null);
  const { busy, error, submit } = useSubmission();

  function signIn() {
    setTried(true);
    if (email.trim() && password)
      void submit(() => sessions.signIn(email, password));
  }

  return (
    <WelcomeFrame title={t('appName')} subtitle={t('signIn.subtitle')}>
      {expired && <Notice tone="info" text={t('errors.signed_out')} />}
      <LeftBehindNotices />
      <EmailField
        value={email}
        onChangeText={setEmail}
        missing={tried && !email.trim()}
        enterKeyHint="next"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <View>
        <LabelledField
          ref={passwordField}
          secret
          label={t('signIn.password')}
          problem={tried && !password ? t('signIn.passwordNeeded') : undefined}
          value={password}
          onChangeText={setPassword}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={signIn}
        />
        <View style={styles.forgot}>
          <ActionButton
            look="link"
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('AskForReset', { email })}
          />
        </View>
      </View>
      {!!error && <Notice tone="bad" text={describeFailure(error)} />}
      <ActionButton label={t('signIn.action')} busy={busy} onPress={signIn} />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { alignItems: 'flex-end', marginBottom: -8 },
});
