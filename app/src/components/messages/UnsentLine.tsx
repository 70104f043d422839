import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useUnsentLines,
  useUploadIn,
  type OpenPendingTab,
} from '../../hooks/useUnsentLines';
import type { SettingCounts } from '../../services/outbox/counts';
import { tones, radii, sizes } from '../../theme';
import { AppIcon } from '../basics/AppIcon';
import { TONE_ICONS } from '../basics/Notice';
import { Tappable } from '../basics/Tappable';
import { AppText } from '../basics/AppText';
import { StorageWarning } from './StorageWarning';
import { UploadProgressBar } from './UploadProgressBar';

interface UnsentLineProps {
  onOpen: OpenPendingTab;
}

/**
 * "2 unsent · 1 to finish · 1 not delivered". The unsent ones go by themselves, and the others stay
 * until their author has dealt with them. Another setting's counts have a line with its name.
 */
export function UnsentLine({ onOpen }: UnsentLineProps) {
  const { lines, open } = useUnsentLines(onOpen);
  return (
    <>
      {lines.map(counts => (
        <SettingLine
          key={counts.settingId}
          counts={counts}
          onPress={() => open(counts)}
        />
      ))}
      {lines.some(({ queued, needsAuthor }) => queued + needsAuthor > 0) && (
        <StorageWarning />
      )}
    </>
  );
}

interface SettingLineProps {
  counts: SettingCounts;
  onPress(): void;
}

function SettingLine({ counts, onPress }: SettingLineProps) {
  const { t } = useTranslation();
  const { settingId, otherSettingName, queued, unfinished, removed } = counts;
  const upload = useUploadIn(settingId);

  const undelivered = counts.refused + counts.unseenRejections - removed;
  const tone = undelivered + removed > 0 ? 'bad' : 'waiting';
  const { background, text: foreground } = tones[tone];
  const text = [
    queued > 0 && t('dashboard.unsent', { count: queued }),
    unfinished > 0 && t('outbox.toFinish', { count: unfinished }),
    undelivered > 0 && t('dashboard.notDelivered', { count: undelivered }),
    removed > 0 && t('outbox.removed', { count: removed }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Tappable
      onPress={onPress}
      style={[styles.line, { backgroundColor: background }]}
    >
      <AppIcon name={TONE_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.text}>
        <AppText face="label" color={foreground}>
          {text}
        </AppText>
        {!!otherSettingName && (
          <AppText face="detail">{otherSettingName}</AppText>
        )}
        {upload && <UploadProgressBar underWay={upload} />}
      </View>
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
  text: { flex: 1, gap: 2 },
});
