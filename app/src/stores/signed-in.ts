import type { Membership } from '@care/contract';
import type { SessionState } from '../services/account/shared-phone';
import type { Session } from '../services/account/session';
import { useAccountStore } from './account';
import { useActiveSettingStore } from './active-setting';

export function useSignedIn(): Extract<SessionState, { phase: 'signed_in' }> {
  const sessionState = useAccountStore(state => state.sessionState);
  if (sessionState.phase !== 'signed_in')
    throw new Error('Nobody is signed in');
  return sessionState;
}

/** Unlike `useSignedIn`, it does not render again when a count changes. */
export function useSession(): Session {
  const session = useAccountStore(({ sessionState }) =>
    sessionState.phase === 'signed_in' ? sessionState.session : null,
  );
  if (!session) throw new Error('Nobody is signed in');
  return session;
}

export function useMembershipOf(settingId?: string): Membership | undefined {
  return useSignedIn().user.memberships.find(m => m.settingId === settingId);
}

/** The chosen membership, or the only one. */
export function useChosenMembership(): Membership | undefined {
  const { memberships } = useSignedIn().user;
  const chosen = useMembershipOf(useActiveSettingStore(s => s.settingId));
  return chosen ?? (memberships.length === 1 ? memberships[0] : undefined);
}

/** For the screens that exist only while a setting is active. */
export function useActiveMembership(): Membership {
  const membership = useChosenMembership();
  if (!membership) throw new Error('No care setting is active');
  return membership;
}

/** Unlike `useSignedIn`, it does not render again when a count changes. */
export const useUserId = (): string =>
  useAccountStore(({ sessionState }) =>
    sessionState.phase === 'signed_in' ? sessionState.user.id : '',
  );
