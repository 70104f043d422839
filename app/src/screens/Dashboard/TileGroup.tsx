import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/basics/AppText';
import { colors } from '../../theme';
import { TILE_COLUMN } from './Tile';

interface TileGroupProps extends PropsWithChildren {
  title: string;
}

export function TileGroup({ title, children }: TileGroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <View style={styles.rule} />
        <AppText
          face="label"
          color={colors.secondary}
          role="heading"
          aria-level={2}
        >
          {title}
        </AppText>
        <View style={styles.rule} />
      </View>
      <View style={styles.tiles}>
        {children}
        {/* Empty columns keep the tiles of a short last row as wide as the others. */}
        <View style={TILE_COLUMN} />
        <View style={TILE_COLUMN} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
