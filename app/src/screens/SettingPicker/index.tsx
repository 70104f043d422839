import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { RoundButton } from '../../components/basics/RoundButton';
import { Placeholder } from '../../components/layout/Placeholder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { UnsentLine } from '../../components/messages/UnsentLine';
import { useUnsentCounts } from '../../hooks/useCounts';
import { useChosenMembership, useSignedIn } from '../../stores/signed-in';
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
  const hasNone = user.memberships.length === 0;
  const { drafts } = useUnsentCounts();
  const openPending = () => navigation.navigate('Pending');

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
        {/* Otherwise each setting's row has its count, and the dashboard leads to them. */}
        {hasNone && <UnsentLine onOpen={openPending} />}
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
        {hasNone && (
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
            {drafts > 0 && (
              <ActionButton
                look="link"
                label={t('settingPicker.drafts')}
                onPress={openPending}
              />
            )}
          </Placeholder>
        )}
      </Scroller>
    </ScreenFrame>
  );
}
