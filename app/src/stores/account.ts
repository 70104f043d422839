import { create } from 'zustand';
import type { SessionState } from '../services/account/session-manager';
import type { LeftBehind } from '../services/outbox/left-behind';
import { sessions } from '../services/sessions';

interface AccountState {
  sessionState: SessionState;
  leftBehind: LeftBehind[];
  /** Why the app is not running: storage could not be read or is from a later release, or another tab has taken over. */
  halted: 'unreadable' | 'outdated' | 'displaced' | null;
  /** From a password-reset link that was opened. */
  resetToken: string | null;
  /** Messages awaiting review, by setting. */
  reviewCounts: Record<string, number>;
}

export const useAccountStore = create<AccountState>(() => ({
  sessionState: sessions.sessionState,
  leftBehind: sessions.leftBehind,
  halted: null,
  resetToken: null,
  reviewCounts: {},
}));
