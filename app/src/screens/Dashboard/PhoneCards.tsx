// What the dashboard says about this shared phone.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/basics/AppText';
import { Panel } from '../../components/basics/Panel';
import { GroupRow } from '../../components/layout/GroupRow';
import { SecretForm } from '../../components/lock/SecretForm';
import type { StaffNavigation } from '../../navigation/routes';
import { thisPhone } from '../../services/account/this-phone';
import { useAccountStore, usePerson } from '../../stores/account';
import { useSignedIn, useUserId } from '../../stores/signed-in';

/** Asks for the password of someone whose phone cannot check it without the server, as after an update. */
export function PasswordCard() {
  const { t } = useTranslation();
  const { user, locksWhenIdle } = useSignedIn();
  const person = usePerson(user.id);
  if (!locksWhenIdle || !person || person.hasPassword || person.hasPin)
    return null;
  return (
    <Panel>
      <AppText>{t('lock.askPassword')}</AppText>
      <SecretForm
        hasPin={false}
        action={t('lock.continue')}
        onSecret={({ text }) => thisPhone.signIn(user.email, text)}
      />
    </Panel>
  );
}

export function PhoneCards() {
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const userId = useUserId();
  const person = usePerson(userId);
  const colleagueNames = useAccountStore(({ colleagues }) =>
    colleagues.map(({ name }) => name).join(', '),
  );
  const sendingForOthers = useAccountStore(({ people }) =>
    people
      .filter(({ id, maySend }) => id !== userId && maySend)
      .reduce((sum, { counts }) => sum + counts.queued, 0),
  );

  return (
    <>
      {person?.hasPassword && !person.hasPin && (
        <Panel style={styles.card}>
          <GroupRow
            icon="lock-outline"
            label={t('pin.set')}
            detail={t('pin.hint')}
            onPress={() => navigation.navigate('SetPin')}
          />
        </Panel>
      )}
      {!!colleagueNames && (
        <Panel style={styles.card}>
          <GroupRow
            icon="alert-circle-outline"
            tone="waiting"
            label={t('colleagues.title')}
            detail={colleagueNames}
            onPress={() => navigation.navigate('Colleagues')}
          />
        </Panel>
      )}
      {sendingForOthers > 0 && (
        <AppText face="detail">
          {t('colleagues.sending', { count: sendingForOthers })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
