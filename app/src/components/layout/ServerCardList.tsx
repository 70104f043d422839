import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerList } from '../../hooks/useServerList';
import { ActionButton } from '../basics/ActionButton';
import { CardList, type CardListProps } from './CardList';
import { ListStatus } from './ListStatus';
import { Placeholder, type PlaceholderProps } from './Placeholder';

interface ServerCardListProps<Item> extends Omit<CardListProps<Item>, 'data'> {
  list: ServerList<Item>;
  /** The part of the list to show, if not all of it. */
  shown?: Item[];
  empty: PlaceholderProps;
}

/** A list from the server with its loading, empty, error and offline states, refresh and paging. */
export function ServerCardList<Item extends { id: string }>({
  list,
  shown = list.items,
  empty,
  renderItem,
  ...rest
}: ServerCardListProps<Item>) {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const last = shown?.at(-1);

  return (
    <CardList
      data={shown}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void list.reload().finally(() => setPulled(false));
      }}
      renderItem={info => (
        <>
          {renderItem?.(info)}
          {list.hasMore && info.item === last && (
            <EndOfList onReached={list.loadMore} />
          )}
        </>
      )}
      ListHeaderComponent={<ListStatus list={list} />}
      ListEmptyComponent={
        list.items && !list.hasMore ? <Placeholder {...empty} /> : null
      }
      ListFooterComponent={
        list.hasMore ? (
          <ActionButton
            look="link"
            label={t('common.loadMore')}
            busy={list.busy}
            onPress={list.loadMore}
          />
        ) : null
      }
      {...rest}
    />
  );
}

/** Mounts with the last card, as that nears the screen. FlatList's `onEndReached` can miss the end after a fast scroll. */
function EndOfList({ onReached }: { onReached(): unknown }) {
  const report = useEffectEvent(onReached);
  useEffect(() => void report(), []);
  return null;
}
