import { StyleSheet, View } from 'react-native';
import { tones, radii, type Tone } from '../../theme';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone: Tone;
}

/** A status, in words as well as colour. */
export function Pill({ label, tone }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      <AppText face="small" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
});
