import type { Membership } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/basics/AppIcon';
import { panelStyles } from '../../components/basics/Panel';
import { RoundButton } from '../../components/basics/RoundButton';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { useLeaving } from '../../hooks/useLeaving';
import { useAccountStore } from '../../stores/account';
import { colors } from '../../theme';

interface GreetingProps {
  name: string;
  membership: Membership;
  onSwitchSetting(): void;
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
  const sendingForOthers = useAccountStore(({ leftBehind }) =>
    leftBehind.reduce((sum, { sending }) => sum + sending, 0),
  );
  const { settingName, role } = membership;
  return (
    <>
      <View style={styles.row}>
        <Tappable
          guarded
          aria-label={`${name}, ${t('preferences.switchUser')}`}
          onPress={switchUser}
          style={[styles.row, styles.text]}
        >
          <ProfileAvatar name={name} size={50} />
          <View style={styles.text}>
            <AppText face="heading" color={colors.brand} role="heading">
              {name}
            </AppText>
            <AppText face="detail">{t('preferences.switchUser')}</AppText>
          </View>
        </Tappable>
        <RoundButton
          icon="cog-outline"
          label={t('preferences.title')}
          onPress={onPreferences}
        />
      </View>
      <Tappable
        aria-label={`${settingName}, ${t(`roles.${role}`)}, ${t('dashboard.switchSetting')}`}
        onPress={onSwitchSetting}
        style={[panelStyles.panel, styles.row]}
      >
        <AppIcon name="home-heart" size={28} />
        <View style={styles.text}>
          <AppText face="label">{settingName}</AppText>
          <AppText face="detail">{t(`roles.${role}`)}</AppText>
        </View>
        <AppIcon name="chevron-down" color={colors.secondary} />
      </Tappable>
      {sendingForOthers > 0 && (
        <AppText face="detail">
          {t('leftBehind.colleagues', { count: sendingForOthers })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
