import type { ComponentProps, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/basics/Notice';
import { ListStatus } from '../../../components/layout/ListStatus';
import { ServerCardList } from '../../../components/layout/ServerCardList';
import { useOnline } from '../../../stores/useOnline';
import { describeFailure } from '../../../i18n';
import type { SteadyMessage } from './steady-list';
import { sizes } from '../../../theme';

interface SteadyCardListProps extends ComponentProps<
  typeof ServerCardList<SteadyMessage>
> {
  /** The view that the list fills. */
  frameRef?: Ref<View>;
  header?: ReactNode;
  /** Its cards have an administrator's buttons. */
  moderated?: boolean;
}

/** Trouble with the connection is shown beneath the cards, where its coming and going does not move them. */
export function SteadyCardList({
  frameRef,
  header,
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
      <View ref={frameRef} collapsable={false} style={styles.frame}>
        <ServerCardList
          list={list}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              <ListStatus list={items ? { ...list, error: null } : list} />
            </View>
          }
          {...rest}
        />
      </View>
      {trouble && (
        <View style={styles.trouble}>
          <Notice tone="waiting" icon="wifi-off" text={trouble} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { gap: 4 },
  trouble: { paddingHorizontal: sizes.edge, paddingVertical: 4 },
});
