import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Panel } from '../basics/Panel';
import { AppText } from '../basics/AppText';

interface RowGroupProps extends PropsWithChildren {
  title: string;
}

export function RowGroup({ title, children }: RowGroupProps) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText face="group" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <Panel style={styles.rows}>
        {rows.map((row, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { paddingHorizontal: 4 },
  rows: { padding: 0, gap: 0 },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
});
