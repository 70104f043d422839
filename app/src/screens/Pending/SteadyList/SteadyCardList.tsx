import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/basics/Notice';
import {
  LastUpdated,
  ListStatus,
  RefreshButton,
} from '../../../components/layout/ListStatus';
import {
  ServerCardList,
  type ServerCardListProps,
} from '../../../components/layout/ServerCardList';
import { describeFailure } from '../../../i18n';
import { useOnline } from '../../../stores/useOnline';
import { sizes } from '../../../theme';
import type { SteadyMessage } from './useSteadyList';

interface SteadyCardListProps extends ServerCardListProps<SteadyMessage> {
  /** The view that the list fills. */
  frameRef?: Ref<View>;
  /** They stand above `header`, with Refresh beside them. Without them, Refresh is at the foot. */
  chips?: ReactNode;
  shortcut?: ReactNode;
  /** Its cards have an administrator's buttons. */
  moderated?: boolean;
}

/** Whatever comes and goes is shown beneath the cards, where it does not move them. */
export function SteadyCardList({
  frameRef,
  chips,
  header,
  shortcut,
  moderated,
  list,
  ...rest
}: SteadyCardListProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { items, error } = list;
  const trouble =
    moderated && !online
      ? t('review.connect')
      : !!items && !!error && describeFailure(error);

  return (
    <>
      <View ref={frameRef} collapsable={false} style={styles.fill}>
        <ServerCardList
          list={list}
          ListHeaderComponent={
            <View style={!!chips && styles.header}>
              {chips && (
                <View style={styles.line}>
                  <View style={styles.fill}>{chips}</View>
                  <RefreshButton list={list} />
                </View>
              )}
              {header}
              {!items && <ListStatus list={list} />}
            </View>
          }
          footer={!chips && items && <RefreshButton list={list} />}
          {...rest}
        />
      </View>
      <View style={styles.beneath}>
        {shortcut}
        {trouble && <Notice tone="waiting" icon="wifi-off" text={trouble} />}
        <LastUpdated list={list} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 8, paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  beneath: { paddingHorizontal: sizes.edge, gap: 4 },
});
