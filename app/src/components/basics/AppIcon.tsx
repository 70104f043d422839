// The icons load their font only if this has run before them.
import 'expo-font';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../theme';
import type { IconName } from '../../theme/icons';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever it means is also said in words. */
export function AppIcon({
  name,
  size = 22,
  color = colors.accent,
}: AppIconProps) {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
