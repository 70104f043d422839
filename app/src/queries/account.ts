// The user's memberships and counts. `thisPhone` keeps them, since the background task needs them too.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { thisPhone } from '../services/account/this-phone';
import { POLL_INTERVAL } from './client';
import { useRefetchOnFocus } from './screen-focus';

export const accountKeys = { all: ['account'] as const };

/** Polls on every screen, and calls `onAnswer` after each poll that succeeds. */
export function useAccountPoll(onAnswer: () => void): void {
  useQuery({
    queryKey: accountKeys.all,
    async queryFn() {
      await thisPhone.refreshUser();
      onAnswer();
      return null;
    },
    refetchInterval: POLL_INTERVAL,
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
