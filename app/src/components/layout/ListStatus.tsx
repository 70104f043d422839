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
      <LastUpdated list={list} />
    </View>
  );
}

/** Nothing while the list is fresh and online. */
export function LastUpdated({ list }: ListStatusProps) {
  const { t } = useTranslation();
  const { updatedAt } = list;
  if (useIsFresh(list) || updatedAt === undefined) return null;
  return (
    <AppText face="detail" inBar style={styles.age}>
      {t('common.lastUpdated', { time: formatMoment(updatedAt) })}
    </AppText>
  );
}

/** A browser's list cannot be pulled to refresh it. */
export function RefreshButton({ list }: ListStatusProps) {
  const { t } = useTranslation();
  return (
    <RoundButton
      bare
      icon="refresh"
      label={t('common.refresh')}
      onPress={list.reload}
      style={styles.refresh}
    />
  );
}

const styles = StyleSheet.create({
  loading: { padding: 48 },
  status: { gap: 4 },
  age: { paddingHorizontal: 4, paddingBottom: 4 },
  refresh: { alignSelf: 'center' },
});
