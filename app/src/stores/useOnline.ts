import { create } from 'zustand';
import { device } from '../services/device';

const { reachability } = device;

function currentState() {
  const { connection, outage } = reachability;
  return { connection, outage };
}

/** The phone's connection and whether the server answers, also while nobody is signed in. */
export const useReachability = create(currentState);
reachability.changed.listen(() => useReachability.setState(currentState()));

export const useOnline = (): boolean =>
  useReachability(({ connection, outage }) => connection !== 'none' && !outage);
