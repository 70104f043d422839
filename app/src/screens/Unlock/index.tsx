import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { Notice } from '../../components/basics/Notice';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import { SecretForm } from '../../components/lock/SecretForm';
import type { LockedScreenProps } from '../../navigation/routes';
import { OFFLINE_DAYS } from '../../services/account/person';
import { thisPhone } from '../../services/account/this-phone';
import { usePerson } from '../../stores/account';
import { tolerate } from '../../utils/log';

export function Unlock({ navigation, route }: LockedScreenProps<'Unlock'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const person = usePerson(userId);
  const [isPrepared, setIsPrepared] = useState(false);
  const email = person?.email;
  const mustSignIn = !email || person.signIn === 'ended';

  useEffect(() => {
    void tolerate('Opening a session', thisPhone.prepareUnlock(userId)).then(
      () => setIsPrepared(true),
    );
  }, [userId]);

  useEffect(() => {
    if (mustSignIn) navigation.replace('SignIn', { email, reason: 'expired' });
  }, [email, mustSignIn, navigation]);

  if (mustSignIn) return null;
  return (
    <WelcomeFrame title={person.name} icon={null} fromTop>
      {person.signIn === 'unconfirmed' && (
        <Notice
          tone="waiting"
          text={t('lock.unconfirmed', { days: OFFLINE_DAYS })}
        />
      )}
      {isPrepared && (
        <SecretForm
          hasPin={person.hasPin}
          action={t('lock.unlock')}
          onSecret={secret => thisPhone.unlock(userId, secret)}
        />
      )}
      {isPrepared && !person.hasPin && (
        <ActionButton
          look="link"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('AskForReset', { email })}
        />
      )}
      <ActionButton
        look="link"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
    </WelcomeFrame>
  );
}
