import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { sessions } from '../services/sessions';
import { useOutboxStore } from '../stores/outbox';
import { tolerate } from '../utils/log';
import { useSession } from './useSignedIn';
import { refreshCounts } from './useWhileShown';

const PROBE_INTERVAL = 4000;
/** A run of deliveries is followed by one reading, not one each. */
const QUIET_TIME = 250;

/** Sends and reads again when the app comes to the front, the network changes or a message arrives. */
export function useAutoSync(): void {
  const { outbox } = useSession();
  const client = useQueryClient();

  useEffect(() => {
    const send = () => void tolerate('Sending', outbox.wake());
    const readAgain = (queryKey?: string[]) => {
      void refreshCounts();
      void client.invalidateQueries({ queryKey });
    };

    send();
    const foreground = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      send();
      readAgain();
    });
    let afterDeliveries: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      () => clearTimeout(afterDeliveries),
      () => foreground.remove(),
      useOutboxStore.subscribe(({ connection }, before) => {
        const hasChanged =
          before.connection && connection !== before.connection;
        if (hasChanged && connection && connection !== 'none') readAgain();
      }),
      outbox.onTried(({ result }) => {
        if (result.outcome !== 'delivered') return;
        clearTimeout(afterDeliveries);
        afterDeliveries = setTimeout(readAgain, QUIET_TIME, [
          'list',
          'messages',
        ]);
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [client, outbox]);

  // One lost reply on patchy Wi-Fi must not leave the app offline, so keep asking until the server answers.
  const isCutOff = useOutboxStore(
    ({ connection, reachable }) => connection !== 'none' && !reachable,
  );
  useEffect(() => {
    if (!isCutOff) return undefined;
    let isAsking = false;
    const timer = setInterval(() => {
      if (isAsking || AppState.currentState !== 'active') return;
      isAsking = true;
      sessions
        .refreshUser()
        .then(() =>
          client.invalidateQueries({
            predicate: query => query.state.status === 'error',
          }),
        )
        .catch(() => undefined)
        .finally(() => (isAsking = false));
    }, PROBE_INTERVAL);
    return () => clearInterval(timer);
  }, [client, isCutOff]);
}
