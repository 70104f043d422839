import { create } from 'zustand';
import type { SessionState } from '../services/account/session-manager';
import { sessions } from '../services/sessions';

interface AccountState {
  sessionState: SessionState;
  /** Why the app is not running: storage could not be read, or another tab has taken over. */
  halted: 'unreadable' | 'displaced' | null;
  /** From a password-reset link that was opened. */
  resetToken: string | null;
  /** Messages awaiting review, by setting. */
  reviewCounts: Record<string, number>;
}

export const useAccountStore = create<AccountState>(() => ({
  sessionState: sessions.sessionState,
  halted: null,
  resetToken: null,
  reviewCounts: {},
}));
