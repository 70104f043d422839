import type { StaffMessage } from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import { useSession } from '../../hooks/useSignedIn';
import { refreshCounts } from '../../hooks/useWhileShown';

/**
 * Tells the server when a rejection has been on the screen, so that the dashboard stops
 * reporting it on every phone. Returns the list's `onViewableItemsChanged`.
 */
export function useSeenRejections(messages: StaffMessage[] | undefined) {
  const { api } = useSession();
  const isFocused = useIsFocused();
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const reported = useRef(new Set<string>());

  useEffect(() => {
    for (const message of isFocused && messages ? messages : []) {
      const { id, status, rejectionSeen } = message;
      const isNews =
        status === 'rejected' && !rejectionSeen && !reported.current.has(id);
      if (!isNews || !visibleIds.includes(id)) continue;
      reported.current.add(id);
      api.messages
        .markRejectionSeen(message)
        .then(refreshCounts, () => reported.current.delete(id));
    }
  }, [api, isFocused, messages, visibleIds]);

  return useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<StaffMessage>[] }) =>
      setVisibleIds(viewableItems.map(token => token.key)),
    [],
  );
}
