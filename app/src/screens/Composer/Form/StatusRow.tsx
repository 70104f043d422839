import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';

interface StatusRowProps {
  text: string;
  action: string;
  onPress(): unknown;
  paused?: boolean;
  /** In the footer, which does not scroll. */
  inBar?: boolean;
}

/** A quiet line, with the one thing to do about it. */
export function StatusRow({ text, action, inBar, ...button }: StatusRowProps) {
  return (
    <View style={styles.row}>
      <AppText inBar={inBar} face="detail" style={styles.text}>
        {text}
      </AppText>
      <ActionButton look="link" label={action} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
});
