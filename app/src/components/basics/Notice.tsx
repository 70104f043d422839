import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, radii, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  quiet: 'information-outline',
  good: 'check-circle-outline',
  waiting: 'clock-outline',
  bad: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export function Notice({ text, tone, icon, children }: NoticeProps) {
  const { background, text: foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <AppIcon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.content}>
        <AppText
          face="link"
          color={foreground}
          role={tone === 'bad' ? 'alert' : undefined}
        >
          {text}
        </AppText>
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
