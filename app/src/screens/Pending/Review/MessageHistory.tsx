import type { HistoryEntry, StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { Spinner } from '../../../components/basics/Spinner';
import { describeFailure } from '../../../i18n';
import { formatMoment } from '../../../i18n/dates';
import { useMessageHistory } from '../../../queries/message';
import { colors, radii } from '../../../theme';

const ACTION_WORDS = {
  submit: 'outcome.sent',
  edit: 'outcome.edited',
  approve: 'outcome.published',
  reject: 'outcome.rejected',
  remove: 'outcome.removed',
  withdraw: 'outcome.withdrawn',
} as const;

/** Who did what to a message, and the id by which the operator's commands know it. */
export function MessageHistory({ message }: { message: StaffMessage }) {
  const { t } = useTranslation();
  const { data, error, isPending, isFetching, refetch } =
    useMessageHistory(message);
  const textAfter = (index: number) =>
    data?.slice(index + 1).find(({ action }) => action === 'edit')
      ?.textBefore ?? message.text;

  return (
    <View style={styles.box}>
      {isPending && <Spinner />}
      {data?.map((entry, index) => (
        <Step key={index} {...entry} textAfter={textAfter(index)} />
      ))}
      {error && (
        <>
          <AppText face="detail" role="alert">
            {describeFailure(error)}
          </AppText>
          <ActionButton
            look="soft"
            label={t('common.retry')}
            busy={isFetching}
            onPress={refetch}
          />
        </>
      )}
      <View>
        <AppText face="link">{t('history.id')}</AppText>
        <AppText face="detail" selectable>
          {message.id}
        </AppText>
      </View>
    </View>
  );
}

function Step({
  action,
  actorName,
  at,
  textBefore,
  photosRemoved,
  photosAdded,
  textAfter,
}: HistoryEntry & { textAfter: string }) {
  const { t } = useTranslation();
  const changed = Math.min(photosRemoved, photosAdded);
  const photoChanges = [
    changed > 0 && t('history.photosChanged', { count: changed }),
    photosRemoved > changed &&
      t('history.photosRemoved', { count: photosRemoved - changed }),
    photosAdded > changed &&
      t('history.photosAdded', { count: photosAdded - changed }),
  ];
  return (
    <View>
      <AppText face="link">
        {t(ACTION_WORDS[action], { name: actorName })}
      </AppText>
      <AppText face="detail">
        {[formatMoment(at), ...photoChanges].filter(Boolean).join(' · ')}
      </AppText>
      {!!textBefore && textBefore !== textAfter && (
        <AppText face="detail" selectable>
          {t('history.textBefore', { text: textBefore })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 10,
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
