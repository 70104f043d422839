import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../../components/basics/AppIcon';
import { AppText } from '../../../components/basics/AppText';
import { Tappable } from '../../../components/basics/Tappable';
import { restartTapGuards } from '../../../hooks/tap-guard/tap-guard';
import { colors, radii, sizes, tones } from '../../../theme';

interface ShortcutProps {
  label: string;
  onPress(): void;
}

/** A button beneath a steady list that brings the cards which need attention to its top. */
export function Shortcut({ label, onPress }: ShortcutProps) {
  // When it goes, a card's buttons may show in its place.
  useLayoutEffect(() => restartTapGuards, []);
  return (
    <Tappable guarded onPress={onPress} style={styles.button}>
      <AppIcon name="arrow-up" size={20} color={colors.onDark} />
      <AppText inBar face="label" color={colors.onDark} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.bar,
    backgroundColor: tones.bad.text,
  },
  label: { flexShrink: 1 },
});
