import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/basics/AppIcon';
import { Tappable } from '../../../components/basics/Tappable';
import { AppText } from '../../../components/basics/AppText';
import { colors, radii, sizes } from '../../../theme';
import type { IconName } from '../../../theme/icons';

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
  const foreground = disabled ? colors.outline : colors.brand;
  return (
    <Tappable disabled={disabled} onPress={onPress} style={styles.tool}>
      <View style={styles.disc}>
        <AppIcon name={icon} size={26} color={foreground} />
      </View>
      <AppText face="small" color={disabled ? colors.secondary : colors.brand}>
        {label}
      </AppText>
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
