import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, tones, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { Tappable, type GuardProps } from './Tappable';
import { AppText } from './AppText';

const LOOKS = {
  filled: { background: colors.brand, foreground: colors.onDark },
  soft: { background: colors.accentBackground, foreground: colors.brand },
  danger: { background: tones.bad.text, foreground: colors.onDark },
  softDanger: { background: tones.bad.background, foreground: tones.bad.text },
  link: { background: 'transparent', foreground: colors.brand },
  off: { background: colors.hairline, foreground: colors.secondary },
};

interface ActionButtonProps extends GuardProps {
  label: string;
  onPress(): unknown;
  look?: Exclude<keyof typeof LOOKS, 'off'>;
  icon?: IconName;
  disabled?: boolean;
  /** Off while another action is under way, without looking any different. */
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
  ...guard
}: ActionButtonProps) {
  const isLink = look === 'link';
  const { background, foreground } = LOOKS[disabled && !isLink ? 'off' : look];
  return (
    <Tappable
      {...guard}
      onPress={onPress}
      disabled={disabled || paused || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: background },
        isLink && styles.link,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={foreground} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} size={20} color={foreground} />
      )}
      <AppText
        face={isLink ? 'link' : 'label'}
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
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
