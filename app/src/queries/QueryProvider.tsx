import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { device } from '../services/device';
import { useSession } from '../stores/signed-in';
import { accountKeys, useAccountPoll } from './account';
import { newQueryClient } from './client';
import { messageKeys } from './messages';
import { showDelivery, useAllRosters } from './residents';

/** A run of deliveries is followed by one reading, not one each. */
const QUIET_TIME = 250;

/** Holds what one sign-in has read from the server, and keeps it current on every screen. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [client] = useState(newQueryClient);
  return (
    <QueryClientProvider client={client}>
      <BackgroundQueries />
      {children}
    </QueryClientProvider>
  );
}

function BackgroundQueries() {
  useRefetchOfFailed();
  useAllRosters();
  useRefetchAfterDeliveries();
  return null;
}

function useRefetchAfterDeliveries(): void {
  const { outbox } = useSession();
  const client = useQueryClient();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = outbox.onTried(({ item, result }) => {
      if (result.outcome !== 'delivered') return;
      void showDelivery(client, item, result.status);
      clearTimeout(timer);
      timer = setTimeout(() => {
        for (const { all } of [accountKeys, messageKeys])
          void client.invalidateQueries({ queryKey: all });
      }, QUIET_TIME);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [client, outbox]);
}

/** A query that has failed runs again when an outage ends, and otherwise with the account's poll. */
function useRefetchOfFailed(): void {
  const client = useQueryClient();
  const refetchFailed = useCallback(
    () =>
      void client.invalidateQueries(
        { predicate: query => query.state.status === 'error' },
        { cancelRefetch: false },
      ),
    [client],
  );
  useAccountPoll(refetchFailed);
  useEffect(
    () => device.reachability.regained.listen(refetchFailed),
    [refetchFailed],
  );
}
