import { AppState } from 'react-native';
import type { Clock } from './ports';

/** For each running timer, the function that starts it anew with the time that it has left. */
const running = new Set<() => void>();

// iOS schedules timers by the wall clock, so a clock that is set back would delay them by as much.
AppState.addEventListener('change', () => running.forEach(start => start()));

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),

  after(milliseconds, action) {
    const began = { now: clock.now(), uptime: clock.uptime() };
    let timer: ReturnType<typeof setTimeout>;

    function startAnew() {
      const elapsed = Math.max(
        clock.now() - began.now,
        clock.uptime() - began.uptime,
      );
      clearTimeout(timer);
      timer = setTimeout(finish, Math.max(0, milliseconds - elapsed));
    }
    function finish() {
      cancel();
      action();
    }
    function cancel() {
      clearTimeout(timer);
      running.delete(startAnew);
    }

    timer = setTimeout(finish, milliseconds);
    running.add(startAnew);
    return cancel;
  },
};
