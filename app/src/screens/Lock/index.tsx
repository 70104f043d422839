import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { WelcomeFrame } from '../../components/layout/WelcomeFrame';
import type { LockedScreenProps } from '../../navigation/routes';
import { useAccountStore } from '../../stores/account';
import { LanguageChoice } from './LanguageChoice';
import { PersonCard } from './PersonCard';

/** Below more cards than this, "Someone else" would be out of sight. */
const CARDS_IN_VIEW = 4;

export function Lock({ navigation }: LockedScreenProps<'Lock'>) {
  const { t } = useTranslation();
  const people = useAccountStore(state => state.people);
  const cards = people.map(person => (
    <PersonCard
      key={person.id}
      person={person}
      onPress={() => navigation.navigate('Unlock', { userId: person.id })}
    />
  ));

  return (
    <WelcomeFrame title={t('lock.title')} icon="lock-outline" fromTop>
      {cards.slice(0, CARDS_IN_VIEW)}
      <ActionButton
        look="soft"
        icon="account-plus-outline"
        label={t('lock.someoneElse')}
        onPress={() => navigation.navigate('SignIn')}
      />
      {cards.slice(CARDS_IN_VIEW)}
      <LanguageChoice />
    </WelcomeFrame>
  );
}
