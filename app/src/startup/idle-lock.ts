import { AppState } from 'react-native';
import { device } from '../services/device';
import { thisPhone } from '../services/account/this-phone';

/** Locks the phone when its idle time is up. Returns the function that stops watching. */
export function lockWhenIdle(): () => void {
  let cancel = () => {};

  // Touches do not restart the timer. When it fires early, it is set anew for the time that is left.
  function check() {
    cancel();
    if (thisPhone.lockIfIdle()) return;
    const timeLeft = thisPhone.timeUntilLock();
    if (timeLeft !== Infinity) cancel = device.clock.after(timeLeft, check);
  }

  check();
  // Timers stand still while the phone sleeps.
  const appState = AppState.addEventListener('change', check);
  // Outside the change itself, which the other listeners must hear of first.
  const unwatch = thisPhone.changed.listen(() => queueMicrotask(check));
  return () => {
    unwatch();
    appState.remove();
    cancel();
  };
}
