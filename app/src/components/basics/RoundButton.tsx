import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { Tappable, type TappableProps } from './Tappable';

interface RoundButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  /** Without the grey disc. */
  bare?: boolean;
}

export function RoundButton({
  icon,
  label,
  bare,
  style,
  ...rest
}: RoundButtonProps) {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, !bare && styles.disc, style]}
      {...rest}
    >
      <AppIcon
        name={icon}
        size={24}
        color={rest.disabled ? colors.outline : colors.brand}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: colors.searchField },
});
