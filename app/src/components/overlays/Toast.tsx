import { StyleSheet, View } from 'react-native';
import { colors, tones, radii, sizes } from '../../theme';
import type { ToastNote } from '../../types/overlays';
import { AppIcon } from '../basics/AppIcon';
import { TONE_ICONS } from '../basics/Notice';
import { AppText } from '../basics/AppText';

interface ToastProps {
  toast: ToastNote;
}

export function Toast({ toast: { text, tone } }: ToastProps) {
  return (
    <View style={styles.toast}>
      <AppIcon name={TONE_ICONS[tone]} color={tones[tone].icon} />
      <AppText inBar face="label" color={colors.onDark} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: sizes.edge,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
