// What the queries that are cached on the device have in common.
import type { QueryFunctionContext } from '@tanstack/react-query';
import type { SavedList } from '../services/cache/lists';
import { failureCode, isRefusal } from '../services/failure';

export interface ServerStatus {
  /** Undefined while there is nothing to show. */
  updatedAt: number | undefined;
  /** Why the last request failed, or null. */
  error: unknown;
  busy: boolean;
  /** What Refresh does. If it fails, what is shown stays. */
  reload(): Promise<unknown>;
}

export interface ServerData<Data> extends ServerStatus {
  data: Data | undefined;
}

interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
}

/** What a screen shows of a query. After a refusal by the server, that is nothing of the older data. */
export function serverData<Data>(
  query: QueryState<Data>,
  reload: ServerStatus['reload'],
): ServerData<Data> {
  const data = isRefusal(failureCode(query.error)) ? undefined : query.data;
  return {
    data,
    updatedAt: data === undefined ? undefined : query.dataUpdatedAt,
    error: query.error,
    busy: query.isFetching,
    reload,
  };
}

interface CachedSource<Reply, Item> {
  fetch(): Promise<Reply>;
  readCache(): Promise<SavedList<Item> | null>;
  /** The query's data, made of the cached items. */
  fromCache(items: Item[]): unknown;
  writeCache(reply: Reply): Promise<unknown>;
}

/** For a `queryFn`: an empty query shows the device's copy until the server answers, and the answer replaces that copy. */
export async function fetchWithCache<Reply, Item>(
  {
    client,
    queryKey,
    signal,
  }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
  source: CachedSource<Reply, Item>,
): Promise<Reply> {
  const isEmpty = () => client.getQueryData(queryKey) === undefined;
  async function restore() {
    const saved = isEmpty() ? await source.readCache() : null;
    if (saved && isEmpty() && !signal.aborted)
      client.setQueryData(queryKey, source.fromCache(saved.items), {
        updatedAt: saved.savedAt,
      });
  }

  const restoring = restore();
  try {
    const reply = await source.fetch();
    if (!signal.aborted) void source.writeCache(reply);
    return reply;
  } catch (error) {
    // Data that was set after the failure would clear it.
    await restoring;
    throw error;
  }
}
