import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ToastSlot } from '../../components/overlays/ToastSlot';
import { colors, radii, shadows, sizes } from '../../theme';

interface ActionFooterProps extends PropsWithChildren {
  /** Stands above the children, and scrolls if large text leaves no room. They never scroll. */
  above?: ReactNode;
}

/** The foot of the composer, which stays above the keyboard. */
export function ActionFooter({ above, children }: ActionFooterProps) {
  return (
    <>
      <ToastSlot />
      <View style={styles.footer}>
        {!!above && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.above}
          >
            {above}
          </ScrollView>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '55%',
    gap: 8,
    paddingHorizontal: sizes.edge,
    paddingVertical: 12,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  above: { flexGrow: 0 },
});
