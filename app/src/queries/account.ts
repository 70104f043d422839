// The user's memberships and counts. The session manager holds them, since the background task needs them too.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { sessions } from '../services/sessions';
import { useOutboxStore } from '../stores/outbox';
import { POLL_INTERVAL, RETRY_INTERVAL } from './client';
import { useRefetchOnFocus } from './screen-focus';

export const accountKeys = { all: ['account'] as const };

/** Polls on every screen, and faster while the server does not answer, so that one lost reply does not leave the app offline. */
export function useAccountPoll(): void {
  const isCutOff = useOutboxStore(
    ({ connection, reachable }) => connection !== 'none' && !reachable,
  );
  useQuery({
    queryKey: accountKeys.all,
    queryFn: () => sessions.refreshUser().then(() => null),
    refetchInterval: isCutOff ? RETRY_INTERVAL : POLL_INTERVAL,
    notifyOnChangeProps: [],
  });
}

/** Returns the function that reads the counts again. Offline, the old ones stay. */
export function useRefreshCounts(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    () => client.invalidateQueries({ queryKey: accountKeys.all }),
    [client],
  );
}

/** For a screen that shows counts. */
export function useCountsOnFocus(): void {
  useRefetchOnFocus(accountKeys.all);
}
