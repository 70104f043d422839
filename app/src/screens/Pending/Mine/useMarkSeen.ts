import { isTurnedDown, type StaffMessage } from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSession } from '../../../stores/signed-in';
import { useRefreshCounts } from '../../../queries/account';
import { edgesInView, hostViewOf } from '../../../utils/host-view';
import { tolerate } from '../../../utils/log';

const CHECK_INTERVAL = 250;
/** Two seconds. */
const CHECKS_TO_READ = 8;

/**
 * Tells the server once bad news has been read, so that the dashboard stops reporting it on every phone.
 * It counts as read when both its first and its last line have been on the screen for a while.
 */
export function useMarkSeen(
  message: StaffMessage,
  newsRef: RefObject<View | null>,
  frameRef: RefObject<View | null>,
): void {
  const { api } = useSession();
  const refreshCounts = useRefreshCounts();
  const { id, settingId, rejectionSeen } = message;
  const isWatching = useIsFocused() && isTurnedDown(message) && !rejectionSeen;

  useEffect(() => {
    if (!isWatching) return undefined;
    let checks = { top: 0, bottom: 0 };

    const timer = setInterval(() => {
      const [news, frame] = [hostViewOf(newsRef), hostViewOf(frameRef)];
      if (!news || !frame || !focusManager.isFocused()) return;
      const { top, bottom } = edgesInView(news, frame);
      checks.top += Number(top);
      checks.bottom += Number(bottom);
      if (Math.min(checks.top, checks.bottom) < CHECKS_TO_READ) return;

      // If the request fails, the count begins again.
      checks = { top: 0, bottom: 0 };
      void tolerate('Marking bad news as seen', report());
    }, CHECK_INTERVAL);

    async function report() {
      await api.messages.markRejectionSeen({ id, settingId });
      clearInterval(timer);
      await refreshCounts();
    }
    return () => clearInterval(timer);
  }, [api, frameRef, id, isWatching, newsRef, refreshCounts, settingId]);
}
