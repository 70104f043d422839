import type {
  Membership,
  MessageStatus,
  Recipient,
  RosterEntry,
} from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useQueries,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSession, useSignedIn } from '../stores/signed-in';
import type { Session } from '../services/account/session';
import { ROSTER_LIST } from '../services/cache/lists';
import { changeCachedCodes, readRoster } from '../services/cache/roster';
import { Failure } from '../services/failure';
import { useAccountStore } from '../stores/account';
import { afterNextPaint } from '../utils/after-next-paint';
import { POLL_INTERVAL } from './client';
import { useRefetchOnFocus } from './screen-focus';
import { fetchWithCache, serverData, type ServerData } from './server-data';

/** How old the roster of a setting that is not on screen may be, when the app returns to the foreground. */
const BACKGROUND_STALE_TIME = 5 * 60_000;

/** One poll may read this many residents. A larger roster is read at every second poll, and so on. */
const RESIDENTS_PER_POLL = 250;

/** What the user may see of a setting's roster. Undefined without a membership. */
type Access = Pick<Membership, 'role' | 'seesFamilyCodes'> | undefined;

const accessOf = (membership?: Membership): Access =>
  membership && {
    role: membership.role,
    seesFamilyCodes: membership.seesFamilyCodes,
  };

export const residentKeys = {
  rosters: (settingId: string) => ['residents', settingId, 'roster'] as const,
  /** When the access changes, the roster in memory is dropped and a new one is read. */
  roster: (settingId: string, access: Access) =>
    [...residentKeys.rosters(settingId), access] as const,
  profiles: (settingId: string) => ['residents', settingId, 'profile'] as const,
  profile: (settingId: string, id: string) =>
    [...residentKeys.profiles(settingId), id] as const,
};

function rosterOptions(
  { api, lists }: Session,
  settingId: string,
  access: Access,
) {
  return queryOptions({
    queryKey: residentKeys.roster(settingId, access),
    queryFn(context) {
      if (!access) throw new Failure('not_member');
      return fetchWithCache<RosterEntry[], RosterEntry>(context, {
        fetch: () => api.directory.residents(settingId),
        async readCache() {
          // Reading a large roster would delay the app's first screen, which does not need it.
          await afterNextPaint();
          // A change of access always leads here, so this alone removes withheld codes from the device.
          if (!access.seesFamilyCodes)
            await changeCachedCodes(lists, settingId, () => undefined);
          return readRoster(lists, settingId);
        },
        fromCache: residents => residents,
        writeCache: residents => lists.write(settingId, ROSTER_LIST, residents),
      });
    },
  });
}

export function useRosterOptions(settingId: string) {
  const access = useAccountStore(
    useShallow(({ sessionState }) =>
      sessionState.phase === 'signed_in'
        ? accessOf(
            sessionState.user.memberships.find(m => m.settingId === settingId),
          )
        : undefined,
    ),
  );
  return rosterOptions(useSession(), settingId, access);
}

/** Keeps the roster of each of the user's settings in memory and on the device, for the corridor without a signal. */
export function useAllRosters(): void {
  const { session, user } = useSignedIn();
  useQueries({
    queries: user.memberships.map(membership => ({
      ...rosterOptions(session, membership.settingId, accessOf(membership)),
      staleTime: BACKGROUND_STALE_TIME,
    })),
    combine: () => null,
  });
}

/** A setting's residents in room order, read again whenever the screen is shown. */
export function useRoster(settingId: string): ServerData<RosterEntry[]> {
  const query = useQuery(useRosterOptions(settingId));
  useRefetchOnFocus(
    useMemo(() => residentKeys.rosters(settingId), [settingId]),
  );
  return serverData(query, query.refetch);
}

/** The same, and polled while the screen is shown, for a screen that stays open while colleagues write. */
export function usePolledRoster(settingId: string): ServerData<RosterEntry[]> {
  const roster = useRoster(settingId);
  const polls = Math.ceil((roster.data?.length || 1) / RESIDENTS_PER_POLL);
  useQuery({
    ...useRosterOptions(settingId),
    refetchInterval: useIsFocused() && polls * POLL_INTERVAL,
    notifyOnChangeProps: [],
  });
  return roster;
}

/** The roster as it was last read. It asks the server for nothing, so every card of a list can use it. */
export const useResidents = (settingId: string): RosterEntry[] | undefined =>
  useQuery({ ...useRosterOptions(settingId), enabled: false }).data;

/** The roster, read again if it is older than one poll. */
export function useRecentResidents(settingId: string) {
  const { data, isError } = useQuery({
    ...useRosterOptions(settingId),
    staleTime: POLL_INTERVAL,
  });
  return { residents: data, isUnavailable: !data && isError };
}

/** Changes one resident of the roster in memory, which keeps its age. */
export function updateResident(
  client: QueryClient,
  { settingId, id }: Pick<RosterEntry, 'settingId' | 'id'>,
  change: Partial<RosterEntry>,
): void {
  const queryKey = residentKeys.rosters(settingId);
  for (const query of client.getQueryCache().findAll({ queryKey }))
    client.setQueryData<RosterEntry[]>(
      query.queryKey,
      residents =>
        residents?.map(one => (one.id === id ? { ...one, ...change } : one)),
      { updatedAt: query.state.dataUpdatedAt },
    );
}

/** Notes a delivered message in the roster. Reading the whole roster after each delivery would slow the outbox on a weak link. */
export async function showDelivery(
  client: QueryClient,
  { settingId, recipient }: { settingId: string; recipient: Recipient | null },
  status: MessageStatus,
): Promise<void> {
  if (!recipient) return;
  // A roster that is on its way may not have the message yet.
  await client.refetchQueries(
    { queryKey: residentKeys.rosters(settingId), fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  const resident = { settingId, id: recipient.id };
  if (status === 'pending_review')
    updateResident(client, resident, { awaitsReview: true });
  if (status === 'published')
    updateResident(client, resident, {
      lastMessageAt: new Date().toISOString(),
    });
  await client.invalidateQueries({
    queryKey: residentKeys.profile(settingId, recipient.id),
  });
}
