import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { GroupRow } from '../../components/layout/GroupRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { APP_VERSION } from '../../config/version';
import { useLeaving } from '../../hooks/useLeaving';
import type { StaffScreenProps } from '../../navigation/routes';
import { serverUrl } from '../../services/device/server-url';
import { usePerson } from '../../stores/account';
import { useSignedIn } from '../../stores/signed-in';
import { LANGUAGE_NAMES, showLanguage, type Language } from '../../i18n';
import { tolerate } from '../../utils/log';

const NOTICES = `${serverUrl}/app/notices.txt`;

const LANGUAGE_CHOICES = [
  undefined,
  ...(Object.keys(LANGUAGE_NAMES) as Language[]),
];

export function Preferences({ navigation }: StaffScreenProps<'Preferences'>) {
  const { t } = useTranslation();
  const { user, session } = useSignedIn();
  const hasPin = usePerson(user.id)?.hasPin;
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
            detail={user.email}
          />
          <GroupRow
            icon="lock-outline"
            label={t(hasPin ? 'pin.change' : 'pin.set')}
            detail={t('pin.hint')}
            onPress={() => navigation.navigate('SetPin')}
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
          <GroupRow
            icon="file-document-outline"
            tone="quiet"
            label={t('preferences.licences')}
            onPress={() =>
              tolerate('Opening the licences', Linking.openURL(NOTICES))
            }
          />
        </RowGroup>
      </Scroller>
    </ScreenFrame>
  );
}
