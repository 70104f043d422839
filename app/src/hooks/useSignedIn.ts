import type { Membership } from '@care/contract';
import type { Presence } from '../services/account/front-desk';
import type { Shift } from '../services/account/shift';
import { useAccountStore } from '../stores/account';
import { useActiveSettingStore } from '../stores/active-setting';

export function useSignedIn(): Extract<Presence, { phase: 'signed_in' }> {
  const presence = useAccountStore(state => state.presence);
  if (presence.phase !== 'signed_in') throw new Error('Nobody is signed in');
  return presence;
}

/** Unlike `useSignedIn`, it does not render again when a count changes. */
export function useShift(): Shift {
  const shift = useAccountStore(({ presence }) =>
    presence.phase === 'signed_in' ? presence.shift : null,
  );
  if (!shift) throw new Error('Nobody is signed in');
  return shift;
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
