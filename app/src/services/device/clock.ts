import { AppState } from 'react-native';
import type { Clock } from './ports';

/** For each running timer, the function that starts it anew with the time that it has left. */
const running = new Set<() => void>();

// iOS schedules timers by the wall clock, so a clock that is set back would delay them by as much.
AppState.addEventListener('change', () => running.forEach(start => start()));

export const clock: Clock = {
  now: () => Date.now(),

  after(milliseconds, action) {
    const began = { wall: Date.now(), awake: performance.now() };
    let timer: ReturnType<typeof setTimeout>;

    function startAnew() {
      // `performance.now()` stands still while the device sleeps.
      const elapsed = Math.max(
        Date.now() - began.wall,
        performance.now() - began.awake,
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
