import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { ToastSlot } from '../../../components/overlays/ToastSlot';
import {
  colors,
  radii,
  shadows,
  sizes,
  tones,
  type Tone,
} from '../../../theme';

interface ActionFooterProps extends PropsWithChildren {
  /** Stands above the children, and scrolls if large text leaves no room. The children are always in view. */
  above?: ReactNode;
}

/** The foot of the composer, which stays above the keyboard. */
export function ActionFooter({ above, children }: ActionFooterProps) {
  return (
    <>
      <ToastSlot />
      <View style={styles.upper}>
        {!!above && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.above}
          >
            {above}
          </ScrollView>
        )}
      </View>
      <View style={styles.lower}>{children}</View>
    </>
  );
}

/** One short sentence above the button. */
export function FooterLine({ text, tone }: { text: string; tone: Tone }) {
  return (
    <AppText
      inBar
      role={tone === 'bad' ? 'alert' : undefined}
      face="small"
      color={tones[tone].text}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  upper: {
    maxHeight: '37%',
    flexShrink: 1,
    paddingHorizontal: sizes.edge,
    paddingTop: 12,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  lower: {
    gap: 8,
    paddingHorizontal: sizes.edge,
    paddingTop: 6,
    paddingBottom: 12,
    backgroundColor: colors.card,
  },
  above: { flexGrow: 0 },
});
