import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOutboxStore } from '../stores/outbox';
import { tolerate } from '../utils/log';
import { useShift } from './useSignedIn';
import { refreshCounts } from './useWhileShown';

/** Sends and reads again when the app comes to the front, the network changes or a message arrives. */
export function useStayInStep(): void {
  const { outbox } = useShift();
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
    const stops = [
      () => foreground.remove(),
      useOutboxStore.subscribe(({ connection }, before) => {
        const hasChanged =
          before.connection && connection !== before.connection;
        if (hasChanged && connection && connection !== 'none') readAgain();
      }),
      outbox.onTried(({ result }) => {
        if (result.outcome === 'delivered') readAgain(['list', 'messages']);
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [client, outbox]);
}
