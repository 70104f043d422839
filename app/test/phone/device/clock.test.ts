import { AppState } from 'react-native';
import { clock } from '../../../src/services/device/clock';

const [[, changeAppState]] = jest.mocked(AppState.addEventListener).mock.calls;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['set back an hour', -3_600_000, 20_000],
  ['moved on by 15 s of sleep', 15_000, 5000],
])(
  'with the clock %s, a timer starts anew with the time that it has left',
  (_, change, left) => {
    const action = jest.fn();
    clock.after(30_000, action);
    jest.advanceTimersByTime(10_000);
    jest.setSystemTime(Date.now() + change);
    const start = jest.spyOn(globalThis, 'setTimeout');
    changeAppState('active');
    expect(start).toHaveBeenCalledWith(expect.any(Function), left);

    jest.advanceTimersByTime(60_000);
    changeAppState('active');
    jest.advanceTimersByTime(60_000);
    expect(action).toHaveBeenCalledTimes(1);
  },
);
