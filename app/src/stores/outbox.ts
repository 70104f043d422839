import { create } from 'zustand';
import type { OutboxView } from '../services/outbox';

interface OutboxState extends OutboxView {
  /** The setting whose My messages opens once it is active. A change of setting builds every screen anew. */
  opensMineIn: string | null;
}

/** A mirror for the screens. The outbox itself holds the truth. */
export const useOutboxStore = create<OutboxState>(() => ({
  items: [],
  unreadable: [],
  tries: new Map(),
  backoffIds: new Set(),
  heldBackIds: new Set(),
  opensMineIn: null,
}));
