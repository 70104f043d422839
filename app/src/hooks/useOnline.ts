import { useOutboxStore } from '../stores/outbox';

export const useOnline = (): boolean =>
  useOutboxStore(state => state.connection !== 'none' && state.reachable);
