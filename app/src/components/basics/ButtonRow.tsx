import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Things side by side, which wrap when the text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
