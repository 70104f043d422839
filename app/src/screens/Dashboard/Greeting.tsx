import type { Membership } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/basics/AppIcon';
import { Panel, panelStyles } from '../../components/basics/Panel';
import { RoundButton } from '../../components/basics/RoundButton';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { AvatarLine } from '../../components/layout/AvatarLine';
import { NameRow } from '../../components/layout/NameRow';
import { useLeaving } from '../../hooks/useLeaving';
import { colors, sizes } from '../../theme';

interface GreetingProps {
  name: string;
  membership: Membership;
  /** Absent for someone with only one setting. */
  onSwitchSetting?(): void;
  onPreferences(): void;
}

export function Greeting({
  name,
  membership,
  onSwitchSetting,
  onPreferences,
}: GreetingProps) {
  const { t } = useTranslation();
  const { switchUser } = useLeaving();
  const { settingName, role } = membership;
  const setting = (
    <AvatarLine
      avatar={<AppIcon name="home-heart" size={28} />}
      style={styles.text}
    >
      <AppText face="label">{settingName}</AppText>
      <AppText face="detail">{t(`roles.${role}`)}</AppText>
    </AvatarLine>
  );
  return (
    <>
      <NameRow
        button={
          <RoundButton
            icon="cog-outline"
            label={t('preferences.title')}
            onPress={onPreferences}
          />
        }
      >
        {/* The avatar is not part of the button: other screens have Back in its place. */}
        <AvatarLine avatar={<ProfileAvatar name={name} size={50} />}>
          <Tappable
            guarded
            aria-label={`${name}, ${t('preferences.switchUser')}`}
            onPress={switchUser}
            style={styles.name}
          >
            <AppText face="heading" color={colors.brand} role="heading">
              {name}
            </AppText>
            <AppText face="detail">{t('preferences.switchUser')}</AppText>
          </Tappable>
        </AvatarLine>
      </NameRow>
      {onSwitchSetting ? (
        <Tappable
          aria-label={`${settingName}, ${t(`roles.${role}`)}, ${t('dashboard.switchSetting')}`}
          onPress={onSwitchSetting}
          style={[panelStyles.panel, styles.row]}
        >
          {setting}
          <AppIcon name="chevron-down" color={colors.secondary} />
        </Tappable>
      ) : (
        <Panel style={styles.row}>{setting}</Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: sizes.target, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
