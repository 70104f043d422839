import { create } from 'zustand';
import type { OutboxView } from '../services/outbox';

interface OutboxState extends OutboxView {
  /** Whether the last request was answered by our server. */
  reachable: boolean;
}

/** A mirror for the screens. The outbox itself holds the truth. */
export const useOutboxStore = create<OutboxState>(() => ({
  items: [],
  unreadableIds: [],
  sendingId: null,
  connection: null,
  reachable: true,
}));
