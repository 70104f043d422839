import {
  queryOptions,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import type { ListCache } from '../services/cache/lists';
import {
  cacheKnownMessages,
  readKnownMessages,
  type KnownMessages,
} from '../services/messages/known-messages';
import { useSession } from '../stores/signed-in';

/** Read from the device once, and from then on changed only by `changeKnown`. */
const knownOptions = (lists: ListCache, settingId: string) =>
  queryOptions({
    queryKey: ['known-messages', settingId],
    queryFn: () => readKnownMessages(lists, settingId),
    staleTime: 'static',
    gcTime: Infinity,
  });

/** Undefined until the device has been read. */
export const useKnownMessages = (settingId: string) =>
  useQuery(knownOptions(useSession().lists, settingId)).data;

/** Takes in what the server has said, on screen and on the device. */
export async function changeKnown(
  client: QueryClient,
  lists: ListCache,
  settingId: string,
  change: (known: KnownMessages) => KnownMessages,
): Promise<void> {
  const options = knownOptions(lists, settingId);
  await client.query(options);
  const known = client.setQueryData(
    options.queryKey,
    before => before && change(before),
  );
  if (known) void cacheKnownMessages(lists, settingId, known);
}
