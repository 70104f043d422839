import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { RoundButton } from '../../components/basics/RoundButton';
import { Placeholder } from '../../components/layout/Placeholder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { UnsentLine } from '../../components/messages/UnsentLine';
import { useChosenMembership, useSignedIn } from '../../hooks/useSignedIn';
import type { StaffScreenProps } from '../../navigation/routes';
import { useCountsOnFocus, useRefreshCounts } from '../../queries/account';
import { activateSetting } from '../../stores/active-setting';
import { SettingChoice } from './SettingChoice';

export function SettingPicker({
  navigation,
}: StaffScreenProps<'SettingPicker'>) {
  const { t } = useTranslation();
  const { user, session } = useSignedIn();
  const activeId = useChosenMembership()?.settingId;
  const markedId = activeId ?? session.preferences.get().lastSettingId;
  const mark = t(activeId ? 'settingPicker.current' : 'settingPicker.lastUsed');
  const refreshCounts = useRefreshCounts();
  useCountsOnFocus();

  return (
    <ScreenFrame
      title={t('settingPicker.title')}
      first={!activeId}
      actions={
        !activeId && (
          <RoundButton
            icon="cog-outline"
            label={t('preferences.title')}
            onPress={() => navigation.navigate('Preferences')}
          />
        )
      }
    >
      <Scroller>
        {!activeId && (
          <UnsentLine onOpen={() => navigation.navigate('Pending')} />
        )}
        {user.memberships.map(membership => (
          <SettingChoice
            key={membership.settingId}
            membership={membership}
            note={membership.settingId === markedId ? mark : undefined}
            onPress={() =>
              membership.settingId === activeId
                ? navigation.goBack()
                : activateSetting(membership.settingId)
            }
          />
        ))}
        {user.memberships.length === 0 && (
          <Placeholder
            icon="home-outline"
            title={t('settingPicker.none')}
            hint={t('settingPicker.noneHint')}
          >
            <ActionButton
              look="soft"
              icon="refresh"
              label={t('common.refresh')}
              onPress={refreshCounts}
            />
          </Placeholder>
        )}
      </Scroller>
    </ScreenFrame>
  );
}
