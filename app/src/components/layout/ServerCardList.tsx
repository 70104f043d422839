import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '../../i18n';
import type { ServerList } from '../../queries/messages';
import type { ServerStatus } from '../../queries/server-data';
import { ActionButton } from '../basics/ActionButton';
import { AppText } from '../basics/AppText';
import { CardList, type CardListProps } from './CardList';
import { ListStatus, RefreshButton } from './ListStatus';
import { Placeholder, type PlaceholderProps } from './Placeholder';

type WholeList<Item> = ServerStatus & Pick<ServerList<Item>, 'items'>;

export interface ServerCardListProps<Item> extends Omit<
  CardListProps<Item>,
  'data'
> {
  list: ServerList<Item> | WholeList<Item>;
  /** Null where the footer says why the list is empty. */
  empty: PlaceholderProps | null;
  /** It scrolls with the list, so that large text leaves the cards room. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A list from the server with its loading, empty, error and offline states, refresh and paging. */
export function ServerCardList<Item extends { id: string }>({
  list,
  empty,
  header,
  footer,
  renderItem,
  ...rest
}: ServerCardListProps<Item>) {
  const [pulled, setPulled] = useState(false);
  const unfinished = 'hasMore' in list && list.hasMore ? list : null;
  const last = list.items?.at(-1);

  return (
    <CardList
      data={list.items}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void list.reload().finally(() => setPulled(false));
      }}
      renderItem={info => (
        <>
          {renderItem?.(info)}
          {unfinished && info.item === last && <EndOfList list={unfinished} />}
        </>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ListStatus list={list} />
        </View>
      }
      ListEmptyComponent={
        unfinished ? (
          <EndOfList list={unfinished} />
        ) : (
          <>{list.items && empty && <Placeholder {...empty} />}</>
        )
      }
      ListFooterComponent={
        <>
          {unfinished && <ShowMore list={unfinished} />}
          {footer}
          {/* The foot of a list with pages is far away, so its screen places Refresh. */}
          {list.items && !('hasMore' in list) && <RefreshButton list={list} />}
        </>
      }
      {...rest}
    />
  );
}

interface PagingProps {
  list: ServerList<unknown>;
}

/**
 * Mounted with the last card, as that nears the screen. It asks for the next page whenever the list is idle and has not failed,
 * so paging goes on after a refresh or an outage. FlatList's `onEndReached` reports only once.
 */
function EndOfList({ list }: PagingProps) {
  const { busy, error, updatedAt } = list;
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => {
    if (!busy && !error) void loadMore();
  }, [busy, error, updatedAt]);
  return null;
}

function ShowMore({ list: { busy, error, loadMore } }: PagingProps) {
  const { t } = useTranslation();
  return (
    <>
      {!!error && (
        <AppText face="detail" centered style={styles.failure}>
          {describeFailure(error)}
        </AppText>
      )}
      <ActionButton
        look="link"
        label={t('common.loadMore')}
        busy={busy}
        onPress={loadMore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  failure: { paddingTop: 12 },
});
