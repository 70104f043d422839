import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';
import { AppText } from '../basics/AppText';
import { AvatarLine } from './AvatarLine';

interface GroupRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  onPress?(): unknown;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
  guarded?: boolean;
}

export function GroupRow({
  icon,
  tone = 'info',
  label,
  detail,
  onPress,
  chosen,
  guarded,
}: GroupRowProps) {
  const content = (
    <AvatarLine
      style={styles.text}
      avatar={
        <View style={[styles.square, { backgroundColor: tones[tone].icon }]}>
          <AppIcon name={icon} size={20} color={colors.onDark} />
        </View>
      }
    >
      <AppText face="label">{label}</AppText>
      {!!detail && <AppText color={colors.secondary}>{detail}</AppText>}
    </AvatarLine>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const isChoice = chosen !== undefined;
  return (
    <Tappable
      onPress={onPress}
      guarded={guarded}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      style={styles.row}
    >
      {content}
      {chosen && <AppIcon name="check" />}
      {!isChoice && <AppIcon name="chevron-right" color={colors.outline} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  square: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
