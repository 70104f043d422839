import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerList } from '../../hooks/useServerList';
import { ActionButton } from '../basics/ActionButton';
import { CardList, type CardListProps } from './CardList';
import { Freshness } from './Freshness';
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
  ...rest
}: ServerCardListProps<Item>) {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);

  return (
    <CardList
      data={shown}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void list.reload().finally(() => setPulled(false));
      }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={<Freshness list={list} />}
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
