import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '../../theme';

interface ActionFooterProps extends PropsWithChildren {
  /** Stands above the action, and scrolls if large text leaves no room. */
  above?: ReactNode;
}

/** The foot of the composer, which stays above the keyboard. */
export function ActionFooter({ above, children }: ActionFooterProps) {
  return (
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
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '55%',
    gap: 10,
    paddingHorizontal: sizes.edge,
    paddingVertical: 12,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  above: { flexGrow: 0 },
});
