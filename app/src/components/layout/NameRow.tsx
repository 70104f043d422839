import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textLength } from '../../theme';

interface NameRowProps extends PropsWithChildren {
  button: ReactNode;
}

/** A person's name with a round button at its right. Large text needs the whole width, and the button then goes above it. */
export function NameRow({ button, children }: NameRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.name}>{children}</View>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  name: { flexBasis: textLength(150), flexGrow: 1, flexShrink: 1 },
});
