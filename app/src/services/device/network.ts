import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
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
  const isMetered = type === 'cellular' || details?.isConnectionExpensive;
  return isMetered ? 'mobile' : 'wifi';
}

export const network: NetworkWatch = {
  // `fetch` would answer from the library's memory.
  current: async () => connectionOf(await NetInfo.refresh()),
  listen: listener =>
    NetInfo.addEventListener(state => listener(connectionOf(state))),
};
