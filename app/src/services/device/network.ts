import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connection, NetworkWatch } from './ports';

// The library's own probe would call a third party. Our requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

function connectionOf({
  type,
  isConnected,
  details,
}: NetInfoState): Connection {
  if (!isConnected) return 'none';
  if (type === 'wifi' || type === 'ethernet') return 'wifi';
  // Safari and Firefox report every connection as 'other' and not expensive, so there mobile data counts as Wi-Fi.
  const isMetered = type === 'cellular' || details?.isConnectionExpensive;
  return isMetered ? 'mobile' : 'wifi';
}

/** How long the system gets to report a change that happened while the app was suspended. */
const REPORT_TIME = 300;

let reported = Promise.resolve();

/** Call it when the app runs again after being suspended. Until the system has reported, netinfo may still say Wi-Fi on mobile data. */
export function noteResumed(): void {
  reported = new Promise(resolve => setTimeout(resolve, REPORT_TIME));
}

AppState.addEventListener('change', state => {
  if (state === 'active') noteResumed();
});

export const network: NetworkWatch = {
  async refresh() {
    await reported;
    // This reads the native side's last state, which can be newer than the last event that reached JavaScript.
    await NetInfo.refresh();
  },
  listen: listener =>
    NetInfo.addEventListener(state => listener(connectionOf(state))),
};
