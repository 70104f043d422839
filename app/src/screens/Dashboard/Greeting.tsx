import type { Membership } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/basics/Glyph';
import { panelStyles } from '../../components/basics/Panel';
import { RoundButton } from '../../components/basics/RoundButton';
import { Tappable } from '../../components/basics/Tappable';
import { Words } from '../../components/basics/Words';
import { Portrait } from '../../components/photos/Portrait';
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
  const { settingName, role } = membership;
  return (
    <>
      <View style={styles.row}>
        <Portrait name={name} size={50} />
        <View style={styles.text}>
          <Words face="detail">{t('dashboard.greeting')}</Words>
          <Words face="heading" color={colors.brand} role="heading">
            {name}
          </Words>
        </View>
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
        <Glyph name="home-heart" size={28} />
        <View style={styles.text}>
          <Words face="label">{settingName}</Words>
          <Words face="detail">{t(`roles.${role}`)}</Words>
        </View>
        <Glyph name="chevron-down" color={colors.secondary} />
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
