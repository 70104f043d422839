import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/basics/CountBadge';
import { AppIcon } from '../../components/basics/AppIcon';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { colors, tones, radii, shadows, textLength } from '../../theme';
import type { IconName } from '../../theme/icons';

/** Three to a row, and fewer when large text would break the longest word of a label. */
export const TILE_COLUMN = {
  flexBasis: '33%',
  flexGrow: 1,
  minWidth: textLength(95),
} as const;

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
        <AppIcon name={icon} size={34} />
        <CountBadge count={badge?.count ?? 0} />
      </View>
      <AppText face="link" centered style={styles.label}>
        {label}
      </AppText>
      {!!note && (
        <AppText face="small" color={tones.waiting.text}>
          {note}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...TILE_COLUMN, alignItems: 'center', paddingVertical: 10 },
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
  label: { alignSelf: 'stretch' },
});
