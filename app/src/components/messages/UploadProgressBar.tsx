import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TryState } from '../../services/outbox/try';
import { colors } from '../../theme';
import { AppText } from '../basics/AppText';

interface UploadProgressBarProps {
  underWay: TryState;
}

/** "Photo 2 of 6", and a bar for all six. It shows nothing for a try that uploads nothing. */
export function UploadProgressBar({ underWay }: UploadProgressBarProps) {
  const { t } = useTranslation();
  if (!underWay.upload) return null;
  const { photo, photos, fraction } = underWay.upload;
  const label = t('outbox.photoProgress', { photo, photos });
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.progress}>
      <AppText face="detail">{label}</AppText>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      {underWay.isStalled && (
        <AppText face="detail">{t('outbox.stalled')}</AppText>
      )}
    </View>
  );
}

const BAR_HEIGHT = 6;

const styles = StyleSheet.create({
  progress: { gap: 4 },
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  done: { height: BAR_HEIGHT, backgroundColor: colors.brand },
});
