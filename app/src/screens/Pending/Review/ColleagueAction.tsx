import type { StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { describeOutcome } from '../../../i18n/outcomes';
import { radii, sizes, textLength, tones } from '../../../theme';

interface ColleagueActionProps {
  message: StaffMessage;
  hasUnreadEdit: boolean;
  online: boolean;
  removing: boolean;
  onShowChanges(): void;
  onRemove(): unknown;
}

/** Takes the place of a waiting card's buttons, and says what someone else has done with it. */
export function ColleagueAction({
  message,
  hasUnreadEdit,
  online,
  removing,
  onShowChanges,
  onRemove,
}: ColleagueActionProps) {
  const { t } = useTranslation();
  const isLive = message.status === 'published';

  function describe(): string {
    if (message.status !== 'pending_review') return describeOutcome(message);
    return hasUnreadEdit
      ? t('outcome.edited', { name: message.editedByName ?? '' })
      : t('errors.already_handled');
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText face="link" color={tones.waiting.text}>
          {describe()}
        </AppText>
        {isLive && <AppText face="detail">{t('outcome.live')}</AppText>}
      </View>
      {/* A post that has been corrected is read before it can be removed. */}
      {hasUnreadEdit ? (
        <ActionButton
          key="show"
          guarded
          look="filled"
          label={t('review.showChanges')}
          onPress={onShowChanges}
        />
      ) : (
        isLive && (
          <ActionButton
            guarded
            look="danger"
            label={t('review.remove')}
            disabled={!online}
            busy={removing}
            onPress={onRemove}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.input,
    backgroundColor: tones.waiting.background,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(150),
    paddingHorizontal: 10,
  },
});
