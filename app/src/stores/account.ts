import { create } from 'zustand';
import type { PersonSummary } from '../services/account/person-summary';
import type {
  PeopleView,
  SessionState,
} from '../services/account/shared-phone';
import { thisPhone } from '../services/account/this-phone';

interface AccountState extends PeopleView {
  sessionState: SessionState;
  /** Why the app is not running: storage could not be read or is from a later release, or another tab has taken over. */
  halted: 'unreadable' | 'outdated' | 'displaced' | null;
  /** From a password-reset link that was opened. */
  resetToken: string | null;
  /** A password was changed through that link, and nobody has unlocked since. */
  hasNewPassword: boolean;
  /** Chosen on the lock or sign-in screen since the last lock. */
  lockLanguage: string | undefined;
  /** Messages awaiting review, by setting. */
  reviewCounts: Record<string, number>;
}

export const useAccountStore = create<AccountState>(() => ({
  ...thisPhone.peopleView,
  sessionState: thisPhone.sessionState,
  halted: null,
  resetToken: null,
  hasNewPassword: false,
  lockLanguage: undefined,
  reviewCounts: {},
}));

export const usePerson = (userId: string): PersonSummary | undefined =>
  useAccountStore(({ people }) => people.find(({ id }) => id === userId));
