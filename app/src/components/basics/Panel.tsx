import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows } from '../../theme';

export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[panelStyles.panel, style]} {...rest} />;
}

export const panelStyles = StyleSheet.create({
  panel: {
    padding: 14,
    gap: 12,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
