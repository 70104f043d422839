import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useReachability } from '../stores/useOnline';

export const POLL_INTERVAL = 30_000;

/** Tells TanStack Query when the app is in the foreground and when the device has a connection. */
function connectManagers(): void {
  focusManager.setEventListener(setFocused => {
    const watch = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => watch.remove();
  });
  onlineManager.setEventListener(setOnline =>
    useReachability.subscribe(({ connection }) =>
      setOnline(connection !== 'none'),
    ),
  );
}

export function newQueryClient(): QueryClient {
  connectManagers();
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once instead of waiting, so that its screen can say so.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: 0,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
