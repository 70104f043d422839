import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Tappable } from './Tappable';

interface ChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** A few choices side by side, of which one is chosen. */
export function Chips<Value extends string | null>({
  options,
  chosen,
  onChoose,
}: ChipsProps<Value>) {
  return (
    <ButtonRow>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          chosen={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </ButtonRow>
  );
}

interface ChipProps {
  label: string;
  chosen: boolean;
  /** In place of the tick. */
  icon?: IconName;
  onPress(): void;
}

export function Chip({
  label,
  chosen,
  icon = chosen ? 'check' : undefined,
  onPress,
}: ChipProps) {
  const color = chosen ? colors.onDark : colors.brand;
  return (
    <Tappable
      // Browsers read the first, phones the second.
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <AppIcon name={icon} size={18} color={color} />}
      <AppText face="link" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radii.bar,
    backgroundColor: colors.accentBackground,
  },
  chosen: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
