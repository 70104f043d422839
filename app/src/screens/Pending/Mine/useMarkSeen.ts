import type { StaffMessage } from '@care/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useShowCurrent } from '../../../queries/messages';
import { useSession } from '../../../stores/signed-in';
import { useOnline } from '../../../stores/useOnline';
import { tolerate } from '../../../utils/log';

const TIME_TO_READ = 2000;

/** Tells the server that an author has seen why a message was turned down, so that no phone's dashboard reports it again. */
export function useMarkSeen(message: StaffMessage, isBeingSeen: boolean): void {
  const { api } = useSession();
  const showCurrent = useShowCurrent();
  const isScreenShown = useIsFocused();
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const online = useOnline();
  const isReading = isBeingSeen && isScreenShown && isAppInFront && online;

  const markSeen = useEffectEvent(async () => {
    await api.messages.markRejectionSeen(message);
    await showCurrent({ ...message, rejectionSeen: true });
  });
  useEffect(() => {
    if (!isReading) return undefined;
    const timer = setTimeout(
      () => void tolerate('Marking a message as seen', markSeen()),
      TIME_TO_READ,
    );
    return () => clearTimeout(timer);
  }, [isReading]);
}
