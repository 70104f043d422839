import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, tones, radii, shadows, sizes } from '../../theme';
import type { ToastNote } from '../../types/overlays';
import { AppIcon } from '../basics/AppIcon';
import { TONE_ICONS } from '../basics/Notice';
import { AppText } from '../basics/AppText';

const SHOWN_FOR = 4500;
/** Above the tab bar and the composer's button. */
const LIFT = 84;

interface ToastProps {
  toast: ToastNote | null;
  onDone(): void;
}

export function Toast({ toast, onDone }: ToastProps) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    // Phones speak this; a browser reads the live region.
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(onDone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View role="status" style={[styles.strip, { bottom: bottom + LIFT }]}>
      {toast && (
        <View style={styles.toast}>
          <AppIcon
            name={TONE_ICONS[toast.tone]}
            color={tones[toast.tone].icon}
          />
          <AppText inBar face="label" color={colors.onDark} style={styles.text}>
            {toast.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: sizes.edge,
    right: sizes.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
