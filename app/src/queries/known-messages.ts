import {
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ListCache } from '../services/cache/lists';
import {
  cacheKnownMessages,
  readKnownMessages,
  type KnownMessages,
} from '../services/messages/known-messages';
import { useSession } from '../stores/signed-in';

/** Read from the device when the first list opens. Invalidating does not read it again. */
const knownOptions = (lists: ListCache, settingId: string) =>
  queryOptions({
    queryKey: ['known-messages', settingId],
    queryFn: () => readKnownMessages(lists, settingId),
    staleTime: 'static',
  });

/** Undefined until the device has been read. */
export function useKnownMessages(settingId: string) {
  const { lists } = useSession();
  const client = useQueryClient();
  useEffect(
    () =>
      lists.forgotten.listen(id =>
        client.setQueryData(
          knownOptions(lists, id).queryKey,
          known => known && { ...known, firstPages: {} },
        ),
      ),
    [client, lists],
  );
  return useQuery(knownOptions(lists, settingId)).data;
}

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
