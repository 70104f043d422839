import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { colors, radii, tones } from '../../../theme';

/** It lies on its card's upper edge and takes no room, so a mark that arrives later moves nothing. */
export function UrgentLabel() {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <AppText inBar face="small" color={colors.onDark}>
        {t('urgent.label')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: -8,
    right: 14,
    paddingHorizontal: 12,
    paddingVertical: 1,
    borderRadius: radii.field,
    backgroundColor: tones.bad.text,
  },
});
