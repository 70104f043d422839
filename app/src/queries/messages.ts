import {
  photoUrlOf,
  type MessageStatus,
  type Page,
  type StaffMessage,
} from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  idsOf,
  messagesOf,
  withFirstPage,
  withMessages,
} from '../services/messages/known-messages';
import { useSession } from '../stores/signed-in';
import { accountKeys } from './account';
import { POLL_INTERVAL } from './client';
import { changeKnown, useKnownMessages } from './known-messages';
import { residentKeys } from './residents';
import { serverData, type ServerStatus } from './server-data';

export const messageKeys = {
  all: ['messages'] as const,
  lists: (settingId: string) => ['messages', settingId, 'list'] as const,
};

export interface ServerList<Item> extends ServerStatus {
  /** Undefined while there is nothing to show yet. */
  items: Item[] | undefined;
  hasMore: boolean;
  /** It does nothing while another request of the list is under way. */
  loadMore(): Promise<unknown>;
}

export interface MessageList extends ServerList<StaffMessage> {
  name: string;
  /** The server has not answered since the list was opened. */
  isCached: boolean;
}

interface ListSource {
  name: string;
  fetchPage(cursor?: string): Promise<Page<StaffMessage>>;
  /** A message leaves the list as soon as it is known to have another status. */
  status?: MessageStatus;
  /** It is read again every 30 s. */
  poll?: boolean;
  /** False for a list that is not worth reading offline. */
  cache?: boolean;
}

const photoUrlsOf = (messages: StaffMessage[]): string[] =>
  messages.flatMap(({ media }) => media.map(({ path }) => photoUrlOf(path)));

/** A wall or a queue, read again whenever its screen is shown. Until the server answers, it is the cached first page. */
export function useMessageList(
  settingId: string,
  { name, fetchPage, status, poll = false, cache = true }: ListSource,
): MessageList {
  const { lists, photos } = useSession();
  const client = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey: [...messageKeys.lists(settingId), name],
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<string>) => page.next,
    async queryFn({ pageParam, signal }) {
      const { items: messages, next } = await fetchPage(pageParam);
      const isToCache = cache && pageParam === undefined;
      if (!signal.aborted) {
        await changeKnown(client, lists, settingId, known =>
          isToCache
            ? withFirstPage(known, { name, messages, readAt: Date.now() })
            : withMessages(known, messages),
        );
        if (isToCache)
          void photos.keepThumbnails(settingId, photoUrlsOf(messages));
      }
      return { items: idsOf(messages), next };
    },
  });
  const query = useInfiniteQuery({
    ...options,
    enabled: useIsFocused(),
    refetchInterval: poll && POLL_INTERVAL,
  });

  // The later pages go only once the first has arrived anew.
  async function reload() {
    await client.cancelQueries({ queryKey: options.queryKey });
    await client.infiniteQuery({ ...options, pages: 1 }).catch(() => undefined);
  }

  const known = useKnownMessages(settingId);
  const firstPage = known?.firstPages[name];
  const pages = query.data?.pages;
  const listed = useMemo(() => {
    const ids = pages?.flatMap(page => page.items) ?? firstPage?.ids;
    if (!known || !ids) return undefined;
    return messagesOf(known, ids).filter(
      message => !status || message.status === status,
    );
  }, [firstPage, known, pages, status]);
  const { data: items, ...state } = serverData(
    {
      data: listed,
      dataUpdatedAt: firstPage?.readAt ?? query.dataUpdatedAt,
      error: query.error,
      isFetching: query.isFetching,
    },
    reload,
  );

  return {
    ...state,
    name,
    items,
    isCached: !pages,
    hasMore: !!items && query.hasNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Returns the function that shows a message's new state everywhere, and then reads the lists and counts again. */
export function useShowCurrent() {
  const { lists } = useSession();
  const client = useQueryClient();
  return useCallback(
    async (current: StaffMessage) => {
      const { settingId, id, version } = current;
      // A reply that is on its way would bring the old state back.
      await client.cancelQueries({ queryKey: messageKeys.all });
      await changeKnown(client, lists, settingId, known =>
        version < (known.byId[id]?.version ?? 0)
          ? known
          : withMessages(known, [current]),
      );
      for (const queryKey of [
        messageKeys.all,
        accountKeys.all,
        residentKeys.profiles(settingId),
      ])
        void client.invalidateQueries({ queryKey });
    },
    [client, lists],
  );
}
