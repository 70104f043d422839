import { create } from 'zustand';
import type { Presence } from '../services/account/front-desk';
import { desk } from '../services/desk';

interface AccountState {
  presence: Presence;
  /** Why the app is not running: storage could not be read, or another tab has taken over. */
  halted: 'unreadable' | 'displaced' | null;
  /** From a password-reset link that was opened. */
  resetToken: string | null;
  /** Messages awaiting review, by setting. */
  reviewCounts: Record<string, number>;
}

export const useAccountStore = create<AccountState>(() => ({
  presence: desk.presence,
  halted: null,
  resetToken: null,
  reviewCounts: {},
}));
