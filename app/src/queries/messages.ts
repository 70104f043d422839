import { photoUrlOf, type Page, type StaffMessage } from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useSession } from '../stores/signed-in';
import { accountKeys } from './account';
import { POLL_INTERVAL } from './client';
import { residentKeys } from './residents';
import { fetchWithCache, serverData, type ServerStatus } from './server-data';

export const messageKeys = {
  all: ['messages'] as const,
  lists: (settingId: string) => ['messages', settingId, 'list'] as const,
  list: (settingId: string, name: string) =>
    [...messageKeys.lists(settingId), name] as const,
};

export interface ServerList<Item> extends ServerStatus {
  /** Undefined while there is nothing to show yet. */
  items: Item[] | undefined;
  hasMore: boolean;
  /** It does nothing while another request of the list is under way. */
  loadMore(): Promise<unknown>;
}

type LoadedPages = InfiniteData<Page<StaffMessage>, string | undefined>;

const photoUrlsOf = (messages: StaffMessage[]): string[] =>
  messages.flatMap(({ media }) => media.map(({ path }) => photoUrlOf(path)));

/**
 * A wall or a queue, read again whenever its screen is shown and, with `poll`, every 30 s meanwhile.
 * Its first page is cached on the device under `name`, with its thumbnails.
 */
export function useMessageList(
  settingId: string,
  name: string,
  fetchPage: (cursor?: string) => Promise<Page<StaffMessage>>,
  { poll = false } = {},
): ServerList<StaffMessage> {
  const { lists, photos } = useSession();
  const client = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey: messageKeys.list(settingId, name),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<StaffMessage>) => page.next,
    queryFn: context =>
      context.pageParam === undefined
        ? fetchWithCache(context, {
            fetch: () => fetchPage(),
            readCache: () => lists.read<StaffMessage>(settingId, name),
            fromCache: (items): LoadedPages => ({
              pages: [{ items, next: null }],
              pageParams: [undefined],
            }),
            writeCache: ({ items }) =>
              Promise.all([
                lists.write(settingId, name, items),
                photos.keepThumbnails(settingId, photoUrlsOf(items)),
              ]),
          })
        : fetchPage(context.pageParam),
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
  const { data, ...status } = serverData(query, reload);
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  return {
    ...status,
    items,
    hasMore: !!data && query.hasNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}

/**
 * Returns the function that shows a message's new state in every open list, and then reads the lists and counts again.
 * A message whose status has changed leaves the lists until then.
 */
export function useShowCurrent() {
  const client = useQueryClient();
  return useCallback(
    async (current: StaffMessage) => {
      const { settingId } = current;
      const lists = { queryKey: messageKeys.lists(settingId) };
      // A reply that is on its way shows the old state.
      await client.cancelQueries(lists);
      for (const query of client.getQueryCache().findAll(lists))
        client.setQueryData<LoadedPages>(
          query.queryKey,
          data => data && withCurrent(data, current),
          { updatedAt: query.state.dataUpdatedAt },
        );
      for (const queryKey of [
        messageKeys.all,
        accountKeys.all,
        residentKeys.profiles(settingId),
      ])
        void client.invalidateQueries({ queryKey });
    },
    [client],
  );
}

const withCurrent = (data: LoadedPages, current: StaffMessage) => ({
  ...data,
  pages: data.pages.map(page => ({
    ...page,
    items: page.items.flatMap(item => {
      if (item.id !== current.id) return [item];
      return item.status === current.status ? [current] : [];
    }),
  })),
});
