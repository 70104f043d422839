import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnsentCounts } from '../../hooks/useCounts';
import { tones, radii, sizes } from '../../theme';
import { AppIcon } from '../basics/AppIcon';
import { TONE_ICONS } from '../basics/Notice';
import { Tappable } from '../basics/Tappable';
import { AppText } from '../basics/AppText';

interface UnsentLineProps {
  /** Rejections by an administrator that the author has not seen. */
  unseenRejections: number;
  onOpen(tab: 'Outbox' | 'Mine'): void;
}

/** "2 unsent · 1 not delivered", until each is dealt with or seen. */
export function UnsentLine({ unseenRejections, onOpen }: UnsentLineProps) {
  const { t } = useTranslation();
  const { unsent, refused } = useUnsentCounts();
  const undelivered = refused + unseenRejections;
  if (unsent + undelivered === 0) return null;

  const tone = undelivered > 0 ? 'bad' : 'waiting';
  const { background, text: foreground } = tones[tone];
  const parts = [
    unsent > 0 && t('dashboard.unsent', { count: unsent }),
    undelivered > 0 && t('dashboard.notDelivered', { count: undelivered }),
  ];
  return (
    <Tappable
      onPress={() => onOpen(unsent + refused > 0 ? 'Outbox' : 'Mine')}
      style={[styles.line, { backgroundColor: background }]}
    >
      <AppIcon name={TONE_ICONS[tone]} size={20} color={foreground} />
      <AppText face="label" color={foreground} style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
      <AppIcon name="chevron-right" color={foreground} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
