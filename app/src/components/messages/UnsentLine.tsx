import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnsentCounts } from '../../hooks/useCounts';
import { moods, radii, sizes } from '../../theme';
import { Glyph } from '../basics/Glyph';
import { MOOD_ICONS } from '../basics/Notice';
import { Tappable } from '../basics/Tappable';
import { Words } from '../basics/Words';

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

  const mood = undelivered > 0 ? 'bad' : 'waiting';
  const { wash, text: ink } = moods[mood];
  const parts = [
    unsent > 0 && t('dashboard.unsent', { count: unsent }),
    undelivered > 0 && t('dashboard.notDelivered', { count: undelivered }),
  ];
  return (
    <Tappable
      onPress={() => onOpen(unsent + refused > 0 ? 'Outbox' : 'Mine')}
      style={[styles.line, { backgroundColor: wash }]}
    >
      <Glyph name={MOOD_ICONS[mood]} size={20} color={ink} />
      <Words face="label" color={ink} style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </Words>
      <Glyph name="chevron-right" color={ink} />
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
