import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';

interface StatusRowProps {
  text: string;
  action: string;
  onPress(): unknown;
  paused?: boolean;
}

/** A quiet line about the photos, with the one thing to do about it. */
export function StatusRow({ text, action, ...button }: StatusRowProps) {
  return (
    <View style={styles.row}>
      <AppText face="detail" style={styles.text}>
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
