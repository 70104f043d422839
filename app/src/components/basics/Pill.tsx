import { StyleSheet, View } from 'react-native';
import { moods, radii, type Mood } from '../../theme';
import { Words } from './Words';

interface PillProps {
  label: string;
  mood: Mood;
}

/** A status, in words as well as colour. */
export function Pill({ label, mood }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: moods[mood].wash }]}>
      <Words face="small" color={moods[mood].text}>
        {label}
      </Words>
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
