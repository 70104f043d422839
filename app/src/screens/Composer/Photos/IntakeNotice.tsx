import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ButtonRow } from '../../../components/basics/ButtonRow';
import { RoundButton } from '../../../components/basics/RoundButton';
import { radii, textLength, tones } from '../../../theme';
import { describeSkipped } from './skipped-files';
import type { IntakeProblem } from '../../../services/photos/intake';

function useWording(problem: IntakeProblem) {
  const { t } = useTranslation();
  if (problem.kind === 'skipped') return describeSkipped(problem.skipped);
  const text =
    problem.kind === 'denied'
      ? t(`composer.denied.${problem.origin}`)
      : t(problem.kind === 'lost' ? 'composer.lost' : 'errors.unexpected');
  return { text, details: [] };
}

interface IntakeNoticeProps {
  problem: IntakeProblem;
  onDismiss(): void;
}

/** The one notice about the latest pick. */
export function IntakeNotice({ problem, onDismiss }: IntakeNoticeProps) {
  const { t } = useTranslation();
  const { text, details } = useWording(problem);
  const isDenied = problem.kind === 'denied';
  const tone = tones[isDenied ? 'waiting' : 'bad'];
  return (
    <View style={[styles.notice, { backgroundColor: tone.background }]}>
      <View role="alert" style={styles.content}>
        <AppText face="link" color={tone.text}>
          {text}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} face="detail" color={tone.text}>
            {detail}
          </AppText>
        ))}
        {isDenied && (
          <ButtonRow>
            <ActionButton
              look="link"
              label={t('composer.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          </ButtonRow>
        )}
      </View>
      <RoundButton
        bare
        icon="close"
        label={t('composer.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radii.field,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(160),
    justifyContent: 'center',
    gap: 2,
    paddingLeft: 12,
    paddingVertical: 8,
  },
});
