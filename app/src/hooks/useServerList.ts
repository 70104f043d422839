import type { Page } from '@care/contract';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { failureCode, isRefusal } from '../services/failure';
import { useSession } from './useSignedIn';

export interface ListSource<Item> {
  settingId: string;
  /** Lists of one group hold the same kind of item, and are refreshed together. */
  group?: 'messages';
  /** Names the list within its setting, in memory and in the cache. */
  name: string;
  fetchPage(cursor?: string): Promise<Page<Item>>;
  /** Stores the first page, where that takes more than a plain write. */
  keep?(items: Item[]): Promise<unknown>;
  /** Stays in memory when no screen shows it. */
  lasting?: boolean;
}

export interface ServerList<Item> {
  /** Undefined while there is nothing to show yet. */
  items: Item[] | undefined;
  updatedAt: number | undefined;
  /** Why the last request failed, or null. */
  error: unknown;
  busy: boolean;
  hasMore: boolean;
  loadMore(): Promise<void>;
  /** Reads the loaded pages again. */
  refetch(): Promise<unknown>;
  /** Starts again from the first page. */
  reload(): Promise<unknown>;
}

export type LoadedPages<Item> = InfiniteData<Page<Item>, string | undefined>;

/**
 * A list from the server, with its last first page from the cache until the server answers.
 * Lists are held by setting, so a late reply for one is never shown under another.
 */
export function useServerList<Item>(
  source: ListSource<Item>,
): ServerList<Item> {
  const { settingId, name } = source;
  const { lists } = useSession();
  const client = useQueryClient();
  const queryKey = ['list', source.group, settingId, name];
  const gcTime = source.lasting ? Infinity : 0;

  const live = useInfiniteQuery({
    queryKey,
    gcTime,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.next,
    async queryFn({ pageParam, signal }) {
      const page = await source.fetchPage(pageParam);
      if (pageParam === undefined && !signal.aborted)
        void (
          source.keep?.(page.items) ?? lists.write(settingId, name, page.items)
        );
      return page;
    },
  });
  const { data: saved, isPending: readingCache } = useQuery({
    queryKey: ['saved', settingId, name],
    gcTime,
    enabled: !live.data,
    queryFn: () => lists.read<Item>(settingId, name),
  });

  const pages = live.data?.pages;
  const liveItems = useMemo(
    // A single page keeps its identity, by which the roster's index is shared.
    () =>
      pages?.length === 1 ? pages[0]?.items : pages?.flatMap(p => p.items),
    [pages],
  );
  const refused = isRefusal(failureCode(live.error));
  const refetch = () => live.refetch({ cancelRefetch: false });

  return {
    items: refused ? undefined : (liveItems ?? saved?.items),
    updatedAt: live.data ? live.dataUpdatedAt : saved?.savedAt,
    error: !live.data && readingCache ? null : live.error,
    busy: live.isFetching,
    hasMore: live.hasNextPage,
    async loadMore() {
      // A list reports its end only once, so a request made during another one must wait rather than be dropped.
      if (live.isFetching) await refetch();
      await live.fetchNextPage({ cancelRefetch: false });
    },
    refetch,
    reload() {
      client.setQueryData<LoadedPages<Item>>(
        queryKey,
        data =>
          data && { pages: data.pages.slice(0, 1), pageParams: [undefined] },
        { updatedAt: live.dataUpdatedAt },
      );
      return live.refetch();
    },
  };
}
