import { StyleSheet, View } from 'react-native';
import { CountDot } from '../../components/basics/CountDot';
import { Glyph } from '../../components/basics/Glyph';
import { Tappable } from '../../components/basics/Tappable';
import { Words } from '../../components/basics/Words';
import { colors, moods, radii, shadows, textLength } from '../../theme';
import type { IconName } from '../../theme/icons';

interface TileProps {
  icon: IconName;
  label: string;
  /** A word under the label. */
  note?: string;
  badge?: { count: number; label: string };
  onPress(): void;
}

export function Tile({ icon, label, note, badge, onPress }: TileProps) {
  const name = [label, note, badge?.count && badge.label]
    .filter(Boolean)
    .join(', ');
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.tile}>
      <View style={styles.square}>
        <Glyph name={icon} size={34} />
        <CountDot count={badge?.count ?? 0} />
      </View>
      <Words face="link" centered style={styles.label}>
        {label}
      </Words>
      {!!note && (
        <Words face="small" color={moods.waiting.text}>
          {note}
        </Words>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Three to a row, and fewer when the text is large.
  tile: {
    width: '33.33%',
    minWidth: textLength(72),
    alignItems: 'center',
    paddingVertical: 10,
  },
  square: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
  label: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
