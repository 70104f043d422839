import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { sessions } from '../services/sessions';
import { tolerate } from '../utils/log';

const POLL_INTERVAL = 30_000;

/** Calls `refresh` when the screen gains focus and, with `poll`, every 30 s while it is shown. */
export function useWhileShown(refresh: () => unknown, poll = false): void {
  const latest = useRef(refresh);
  useEffect(() => {
    latest.current = refresh;
  });
  useFocusEffect(
    useCallback(() => {
      latest.current();
      if (!poll) return undefined;
      const timer = setInterval(() => {
        if (AppState.currentState === 'active') latest.current();
      }, POLL_INTERVAL);
      return () => clearInterval(timer);
    }, [poll]),
  );
}

/** Reads the user's roles and counts again. Offline, the old ones stay. */
export const refreshCounts = (): Promise<void> =>
  tolerate('Reading the account', sessions.refreshUser());
