import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tolerate } from '../utils/log';
import { useSession } from '../stores/signed-in';

/** Wakes the outbox when the app opens and whenever it returns to the foreground. */
export function useAutoSync(): void {
  const { outbox } = useSession();
  useEffect(() => {
    const send = () => void tolerate('Sending', outbox.wake());
    send();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') send();
    });
    return () => foreground.remove();
  }, [outbox]);
}
