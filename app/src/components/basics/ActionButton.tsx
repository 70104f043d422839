import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, moods, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LOOKS = {
  filled: { ground: colors.brand, ink: colors.onDark },
  soft: { ground: colors.accentWash, ink: colors.brand },
  danger: { ground: moods.bad.text, ink: colors.onDark },
  softDanger: { ground: moods.bad.wash, ink: moods.bad.text },
  link: { ground: 'transparent', ink: colors.brand },
  off: { ground: colors.hairline, ink: colors.secondary },
};

interface ActionButtonProps {
  label: string;
  onPress(): unknown;
  look?: Exclude<keyof typeof LOOKS, 'off'>;
  icon?: IconName;
  disabled?: boolean;
  /** Ignores taps for a moment, without looking any different. */
  paused?: boolean;
  busy?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
}

export function ActionButton({
  label,
  onPress,
  look = 'filled',
  icon,
  disabled,
  paused,
  busy,
  grow,
}: ActionButtonProps) {
  const isLink = look === 'link';
  const { ground, ink } = LOOKS[disabled && !isLink ? 'off' : look];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || paused || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: ground },
        isLink && styles.link,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} color={ink} />
      )}
      <Words
        face={isLink ? 'link' : 'label'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  link: { minHeight: sizes.target, paddingHorizontal: 4 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
