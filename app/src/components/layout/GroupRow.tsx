import { StyleSheet, View } from 'react-native';
import { colors, moods, type Mood } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Glyph } from '../basics/Glyph';
import { Tappable } from '../basics/Tappable';
import { Words } from '../basics/Words';

interface GroupRowProps {
  icon: IconName;
  mood?: Mood;
  label: string;
  detail?: string;
  onPress?(): unknown;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
}

export function GroupRow({
  icon,
  mood = 'info',
  label,
  detail,
  onPress,
  chosen,
}: GroupRowProps) {
  const content = (
    <>
      <View style={[styles.square, { backgroundColor: moods[mood].icon }]}>
        <Glyph name={icon} size={20} color={colors.onDark} />
      </View>
      <View style={styles.text}>
        <Words face="label">{label}</Words>
        {!!detail && <Words color={colors.secondary}>{detail}</Words>}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const isChoice = chosen !== undefined;
  return (
    <Tappable
      onPress={onPress}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      style={styles.row}
    >
      {content}
      {chosen && <Glyph name="check" />}
      {!isChoice && <Glyph name="chevron-right" color={colors.outline} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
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
