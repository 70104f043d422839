import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../components/layout/GroupRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { APP_VERSION } from '../../config/version';
import { useSignedIn } from '../../hooks/useSignedIn';
import {
  chooseLanguage,
  chosenLanguage,
  LANGUAGE_NAMES,
  type Language,
} from '../../i18n';
import { useLeaving } from './useLeaving';

const LANGUAGE_CHOICES = [null, ...(Object.keys(LANGUAGE_NAMES) as Language[])];

export function Preferences() {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const { switchUser, signOut } = useLeaving();
  const [language, setLanguage] = useState(chosenLanguage);

  return (
    <ScreenFrame title={t('preferences.title')}>
      <Scroller>
        <RowGroup title={t('preferences.account')}>
          <GroupRow
            icon="account-heart-outline"
            tone="good"
            label={user.displayName}
            detail={user.email}
          />
          <GroupRow
            icon="account-switch-outline"
            label={t('preferences.switchUser')}
            detail={t('preferences.switchUserHint')}
            onPress={switchUser}
          />
          <GroupRow
            icon="logout"
            tone="bad"
            label={t('preferences.signOut')}
            detail={t('preferences.signOutHint')}
            onPress={signOut}
          />
        </RowGroup>
        <RowGroup title={t('preferences.language')}>
          {LANGUAGE_CHOICES.map(choice => (
            <GroupRow
              key={choice}
              icon="translate"
              label={
                choice ? LANGUAGE_NAMES[choice] : t('preferences.followDevice')
              }
              chosen={choice === language}
              onPress={() => {
                setLanguage(choice);
                return chooseLanguage(choice);
              }}
            />
          ))}
        </RowGroup>
        <RowGroup title={t('preferences.about')}>
          <GroupRow
            icon="information-outline"
            tone="quiet"
            label={t('preferences.version')}
            detail={APP_VERSION}
          />
        </RowGroup>
      </Scroller>
    </ScreenFrame>
  );
}
