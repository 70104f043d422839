import { StyleSheet, View } from 'react-native';
import { colors, tones, radii } from '../../theme';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
}

/** Sits on the corner of an icon. The control's own name says what it counts. */
export function CountBadge({ count }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View style={styles.dot} aria-hidden>
      <AppText
        inBar
        face="small"
        color={colors.onDark}
        centered
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 23,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.bad.text,
  },
});
