import { useOutboxStore } from './outbox';

export const useOnline = (): boolean =>
  useOutboxStore(state => state.connection !== 'none' && state.reachable);
