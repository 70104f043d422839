// Which families have a message that is being copied: those that the server names, and those for whom the outbox holds a copy.
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Session } from '../services/account/session';
import type { OutboxItem } from '../services/outbox/item';
import { useOutboxStore } from '../stores/outbox';
import { useSession } from '../stores/signed-in';
import { useRefetchOnFocus } from './screen-focus';
import { fetchWithCache } from './server-data';

const listName = (firstId: string) => `copies/${firstId}`;
const keyOf = (settingId: string, firstId: string) =>
  ['copies', settingId, firstId] as const;

const union = (...lists: string[][]) => [...new Set(lists.flat())];

const familiesWithCopy = (
  items: readonly OutboxItem[],
  firstId: string,
  status: OutboxItem['status'],
): string[] =>
  items
    .filter(item => item.status === status && item.copyOf?.id === firstId)
    .flatMap(item => item.recipient?.familyId ?? []);

const copiesOptions = (
  { api, lists, outbox }: Session,
  settingId: string,
  firstId: string,
) =>
  queryOptions({
    queryKey: keyOf(settingId, firstId),
    queryFn: context =>
      fetchWithCache<string[], string>(context, {
        async fetch() {
          // These may leave the outbox before the server is next asked.
          const queued = familiesWithCopy(
            outbox.view().items,
            firstId,
            'queued',
          );
          const reply = await api.messages.copies({ id: firstId, settingId });
          return union(reply.familyIds, queued);
        },
        readCache: () => lists.read(settingId, listName(firstId)),
        fromCache: familyIds => familyIds,
        writeCache: familyIds =>
          lists.write(settingId, listName(firstId), familyIds),
      }),
  });

/** `firstId` is the id that the copies share. Without it, no family has one. */
export function useCopies(settingId: string, firstId = '') {
  const client = useQueryClient();
  const options = copiesOptions(useSession(), settingId, firstId);
  const { data = [] } = useQuery({ ...options, enabled: firstId !== '' });
  useRefetchOnFocus(
    useMemo(() => keyOf(settingId, firstId), [settingId, firstId]),
  );
  const useInOutbox = (status: OutboxItem['status']) =>
    useOutboxStore(
      useShallow(({ items }) => familiesWithCopy(items, firstId, status)),
    );
  const queued = useInOutbox('queued');

  return {
    sentFamilyIds: union(data, queued),
    draftFamilyIds: useInOutbox('draft_local'),

    /** If nothing is known yet, it waits for the server's answer. */
    async isSentTo(familyId: string): Promise<boolean> {
      if (firstId === '') return false;
      await client.ensureQueryData(options).catch(() => undefined);
      const known = client.getQueryData(options.queryKey) ?? [];
      return union(known, queued).includes(familyId);
    },
  };
}

/** Returns the function that remembers a copy which has just been sent or queued, for when the server cannot be asked. */
export function useNoteCopy() {
  const client = useQueryClient();
  const { lists } = useSession();
  return async ({ settingId, copyOf, recipient }: OutboxItem) => {
    if (!copyOf || !recipient) return;
    const queryKey = keyOf(settingId, copyOf.id);
    const name = listName(copyOf.id);
    const cached = await lists.read<string>(settingId, name);
    const known = client.getQueryData<string[]>(queryKey) ?? cached?.items;
    const familyIds = union(known ?? [], [recipient.familyId]);
    client.setQueryData(queryKey, familyIds);
    await lists.write(settingId, name, familyIds);
  };
}
