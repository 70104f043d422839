import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../components/layout/GroupRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { APP_VERSION } from '../../config/version';
import { useLeaving } from '../../hooks/useLeaving';
import { useSignedIn } from '../../stores/signed-in';
import { LANGUAGE_NAMES, showLanguage, type Language } from '../../i18n';

const LANGUAGE_CHOICES = [
  undefined,
  ...(Object.keys(LANGUAGE_NAMES) as Language[]),
];

export function Preferences() {
  const { t } = useTranslation();
  const { user, session } = useSignedIn();
  const { switchUser, signOut } = useLeaving();
  const [language, setLanguage] = useState(session.preferences.get().language);

  return (
    <ScreenFrame title={t('preferences.title')}>
      <Scroller>
        <RowGroup title={t('preferences.account')}>
          <GroupRow
            icon="account-heart-outline"
            tone="good"
            label={user.displayName}
            // A long address may break after the @.
            detail={user.email.replace('@', '@\u200b')}
          />
          <GroupRow
            icon="account-switch-outline"
            label={t('preferences.switchUser')}
            detail={t('preferences.switchUserHint')}
            guarded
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
              key={choice ?? 'device'}
              icon="translate"
              label={
                choice ? LANGUAGE_NAMES[choice] : t('preferences.followDevice')
              }
              chosen={choice === language}
              onPress={() => {
                setLanguage(choice);
                showLanguage(choice);
                return session.preferences.set({ language: choice });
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
