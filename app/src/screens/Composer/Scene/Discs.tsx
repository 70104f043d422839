import { StyleSheet, View } from 'react-native';
import type { Disc } from '../../../services/photos/geometry';

interface DiscsProps {
  discs: readonly Disc[];
  /** Points for each pixel of the picture. */
  scale: number;
}

export function Discs({ discs, scale }: DiscsProps) {
  return discs.map(({ x, y, radius, color }, index) => (
    <View
      key={index}
      style={[
        styles.disc,
        {
          left: (x - radius) * scale,
          top: (y - radius) * scale,
          width: 2 * radius * scale,
          height: 2 * radius * scale,
          borderRadius: radius * scale,
          backgroundColor: color,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', pointerEvents: 'none' },
});
