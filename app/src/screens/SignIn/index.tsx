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
import type { LockedScreenProps } from '../../navigation/routes';
import { thisPhone } from '../../services/account/this-phone';
import { LanguageChoice } from '../Lock/LanguageChoice';

export function SignIn({ navigation, route }: LockedScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const reason = route.params?.reason;
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const passwordField = useRef<TextInput>(null);
  const { busy, error, submit } = useSubmission();

  function signIn() {
    setTried(true);
    if (email.trim() && password)
      void submit(() => thisPhone.signIn(email, password));
  }

  function askForReset() {
    // What went wrong with the old password no longer applies afterwards.
    setTried(false);
    navigation.navigate('AskForReset', { email });
  }

  return (
    <WelcomeFrame title={t('appName')} subtitle={t('signIn.subtitle')}>
      {reason === 'expired' && (
        <Notice tone="info" text={t('errors.signed_out')} />
      )}
      {reason === 'new_password' && (
        <Notice tone="good" text={t('reset.done')} />
      )}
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
            onPress={askForReset}
          />
        </View>
      </View>
      {tried && !!error && <Notice tone="bad" text={describeFailure(error)} />}
      <ActionButton label={t('signIn.action')} busy={busy} onPress={signIn} />
      {navigation.canGoBack() && (
        <ActionButton
          look="link"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <LanguageChoice />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { alignItems: 'flex-end', marginBottom: -8 },
});
