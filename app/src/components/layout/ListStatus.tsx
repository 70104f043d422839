import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsFresh } from '../../hooks/useIsFresh';
import { describeFailure } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import type { ServerStatus } from '../../queries/server-data';
import { ActionButton } from '../basics/ActionButton';
import { Notice } from '../basics/Notice';
import { Spinner } from '../basics/Spinner';
import { AppText } from '../basics/AppText';
import { RoundButton } from '../basics/RoundButton';
import { Placeholder } from './Placeholder';

interface ListStatusProps {
  list: ServerStatus;
}

/** What a list says about itself: that it is loading, has failed, or is old. */
export function ListStatus({ list }: ListStatusProps) {
  const { t } = useTranslation();
  const { error, updatedAt, busy, reload } = list;

  if (updatedAt === undefined)
    return error ? (
      <Placeholder
        icon="wifi-off"
        title={t('common.notLoaded')}
        hint={describeFailure(error)}
      >
        <ActionButton
          label={t('common.retry')}
          look="soft"
          busy={busy}
          onPress={reload}
        />
      </Placeholder>
    ) : (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );

  return (
    <View style={styles.status}>
      {!!error && (
        <Notice tone="waiting" icon="wifi-off" text={describeFailure(error)} />
      )}
      <View style={styles.line}>
        <View style={styles.age}>
          <LastUpdated list={list} />
        </View>
        <RefreshButton list={list} />
      </View>
    </View>
  );
}

/** Nothing while the list is fresh and online. */
export function LastUpdated({
  list,
  inBar,
}: ListStatusProps & { inBar?: boolean }) {
  const { t } = useTranslation();
  const { updatedAt } = list;
  if (useIsFresh(list) || updatedAt === undefined) return null;
  return (
    <AppText face="detail" inBar={inBar}>
      {t('common.lastUpdated', { time: formatMoment(updatedAt) })}
    </AppText>
  );
}

export function RefreshButton({ list }: ListStatusProps) {
  const { t } = useTranslation();
  return (
    <RoundButton
      bare
      icon="refresh"
      label={t('common.refresh')}
      onPress={list.reload}
    />
  );
}

const styles = StyleSheet.create({
  loading: { padding: 48 },
  status: { gap: 4 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -4,
    paddingLeft: 4,
  },
  age: { flex: 1 },
});
