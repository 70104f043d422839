import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, moods, radii, shadows, sizes } from '../../theme';
import type { ToastNote } from '../../types/overlays';
import { Glyph } from '../basics/Glyph';
import { MOOD_ICONS } from '../basics/Notice';
import { Words } from '../basics/Words';

const SHOWN_FOR = 4500;
/** Above the tab bar and the composer's button. */
const LIFT = 84;

interface ToastStripProps {
  toast: ToastNote | null;
  onDone(): void;
}

export function ToastStrip({ toast, onDone }: ToastStripProps) {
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
          <Glyph name={MOOD_ICONS[toast.mood]} color={moods[toast.mood].icon} />
          <Words inBar face="label" color={colors.onDark} style={styles.text}>
            {toast.text}
          </Words>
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
