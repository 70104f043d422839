import { useState } from 'react';
import type { ServerStatus } from '../queries/server-data';
import { useOnline } from '../stores/useOnline';

/** A list that is older than this when it is opened is not fresh until the server has answered. */
const FRESH_FOR = 5 * 60_000;

/** Whether a list needs no "Last updated". */
export function useIsFresh({ updatedAt = 0, error }: ServerStatus): boolean {
  const online = useOnline();
  const [openedAt] = useState(Date.now);
  return online && !error && updatedAt > openedAt - FRESH_FOR;
}
