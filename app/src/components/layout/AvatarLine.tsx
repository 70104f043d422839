import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textLength } from '../../theme';

interface AvatarLineProps extends ViewProps {
  avatar: ReactNode;
}

/** Lines of text beside an avatar. Large text on a narrow screen goes below it, where long names have room. */
export function AvatarLine({ avatar, children, style }: AvatarLineProps) {
  return (
    <View style={[styles.line, style]}>
      {avatar}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  text: { flexBasis: textLength(125), flexGrow: 1, flexShrink: 1, gap: 2 },
});
