import { openAppAs, runAppForEachTest } from './support/running-app';
import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { device } from '../../../src/services/device';
import { nativeHttp } from '../support/native-http';
import { phoneSystem } from '../support/phone-system';
import { realServer } from './support/real-server';
import { control, see, tap } from './support/user';

/** TanStack Query's intervals, which run only when a test says so. */
const intervals = new Map<number, { run(): void; delay: number }>();
let lastId = 0;
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay),
  clearTimeout: id => clearTimeout(id),
  setInterval: (run, delay) => (
    intervals.set(++lastId, { run, delay }),
    lastId
  ),
  clearInterval: id => void intervals.delete(id),
});

function pass(milliseconds: number) {
  for (const { run, delay } of [...intervals.values()])
    if (delay <= milliseconds) run();
}

const listeners = new Set<(state: string) => void>();
const moveApp = (state: 'active' | 'background') =>
  listeners.forEach(listener => listener(state));

let paths: string[];
let underWay: number;
let isServerDown: boolean;

/** Resolves when every reply has reached the screen, and forgets the requests so far. */
async function settled() {
  let seen;
  await waitFor(() => {
    const before = seen;
    seen = underWay === 0 ? paths.length : undefined;
    expect(before).toBe(paths.length);
  });
  paths = [];
}

runAppForEachTest();
beforeEach(() => {
  [paths, underWay, isServerDown] = [[], 0, false];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  nativeHttp.serve = async request => {
    paths.push(new URL(request.url).pathname);
    if (isServerDown) throw new Error('No route to the server');
    underWay++;
    return realServer.serve(request).finally(() => underWay--);
  };
});

test('returning to the foreground reads the open list, the counts and the roster again', async () => {
  await openAppAs('ada');
  await tap('Community wall');
  await see('No messages yet');
  await settled();

  moveApp('background');
  await realServer.send('ben', 'Posted meanwhile');
  await realServer.send('rita', 'Waits for review');
  moveApp('active');
  await see('Posted meanwhile');
  expect(paths).toContain('/residents');
  await screen.findByLabelText(/1 to review/, { includeHiddenElements: true });
});

test('the badge and the review queue follow the server every 30 s, but not in the background', async () => {
  await openAppAs('ada');
  await settled();
  await realServer.send('rita', 'The first');

  pass(29_000);
  moveApp('background');
  pass(30_000);
  await new Promise(resolve => setTimeout(resolve));
  expect(paths).toEqual([]);

  moveApp('active');
  await control(/1 to review/);
  await settled();
  await realServer.send('rita', 'The second');
  pass(30_000);
  await tap(/2 to review/);

  await see('The second');
  await settled();
  await realServer.send('rita', 'The third');
  pass(30_000);
  await see('The third');
});

test('a list that could not be read loads when the server answers again, with no change of network', async () => {
  await openAppAs('rita');
  await settled();
  isServerDown = true;
  await tap('Community wall');
  await see('This could not be loaded');
  await waitFor(() => expect(device.reachability.outage).toBe('unreachable'));

  isServerDown = false;
  await device.reachability.checkServer();
  await see('No messages yet');
});

test('joining a network reads the open list again', async () => {
  await openAppAs('rita');
  await tap('Community wall');
  await see('No messages yet');
  await settled();
  phoneSystem.connect('none');
  await screen.findByText(/^You are offline/, { includeHiddenElements: true });
  await realServer.send('ada', 'Posted meanwhile');
  phoneSystem.connect('wifi');
  await see('Posted meanwhile');
});
