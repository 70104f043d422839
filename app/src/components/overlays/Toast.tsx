import { StyleSheet, View } from 'react-native';
import { colors, tones, radii, sizes } from '../../theme';
import type { ToastNote } from '../../types/overlays';
import { AppIcon } from '../basics/AppIcon';
import { TONE_ICONS } from '../basics/Notice';
import { AppText } from '../basics/AppText';
import { Tappable } from '../basics/Tappable';

interface ToastProps {
  toast: ToastNote;
  onAction(): void;
}

export function Toast({ toast: { text, tone, action }, onAction }: ToastProps) {
  return (
    <View style={styles.toast}>
      <AppIcon name={TONE_ICONS[tone]} color={tones[tone].icon} />
      <AppText inBar face="label" color={colors.onDark} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Tappable guarded onPress={onAction} style={styles.action}>
          <AppText
            inBar
            face="label"
            color={colors.accentBackground}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 10,
    marginHorizontal: sizes.edge,
    marginVertical: 4,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 12 },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
