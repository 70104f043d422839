import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { moods, radii, type Mood } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Glyph } from './Glyph';
import { Words } from './Words';

export const MOOD_ICONS: Record<Mood, IconName> = {
  info: 'information-outline',
  quiet: 'information-outline',
  good: 'check-circle-outline',
  waiting: 'clock-outline',
  bad: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  text: string;
  mood: Mood;
  icon?: IconName;
}

export function Notice({ text, mood, icon, children }: NoticeProps) {
  const { wash, text: ink } = moods[mood];
  return (
    <View style={[styles.notice, { backgroundColor: wash }]}>
      <Glyph name={icon ?? MOOD_ICONS[mood]} size={20} color={ink} />
      <View style={styles.content}>
        <Words
          face="link"
          color={ink}
          role={mood === 'bad' ? 'alert' : undefined}
        >
          {text}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 8,
    padding: 12,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: 4 },
});
