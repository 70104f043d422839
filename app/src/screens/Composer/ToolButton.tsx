import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/basics/Glyph';
import { Tappable } from '../../components/basics/Tappable';
import { Words } from '../../components/basics/Words';
import { colors, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/icons';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): unknown;
}

export function ToolButton({
  icon,
  label,
  disabled,
  onPress,
}: ToolButtonProps) {
  const ink = disabled ? colors.outline : colors.brand;
  return (
    <Tappable disabled={disabled} onPress={onPress} style={styles.tool}>
      <View style={styles.disc}>
        <Glyph name={icon} size={26} color={ink} />
      </View>
      <Words face="small" color={disabled ? colors.secondary : colors.brand}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, alignItems: 'center', gap: 4 },
  disc: {
    width: sizes.target + 8,
    height: sizes.target + 8,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.searchField,
  },
});
