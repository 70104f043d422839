import { recipientOf, type Recipient } from '@care/contract';
import { useMemo } from 'react';
import { useRecentResidents } from '../queries/residents';
import { namesakesOf, residentsById } from '../services/residents/roster';

export interface CurrentRecipient {
  /** Null for all families. */
  recipient: Recipient | null;
  hasNamesake: boolean;
  /** The roster no longer has this family. */
  isGone: boolean;
}

/** A recipient as the roster has them, which is newer than what a draft or message remembers. */
export function useCurrentRecipient(
  settingId: string,
  remembered: Recipient | null = null,
): CurrentRecipient {
  const { residents: roster } = useRecentResidents(settingId);
  return useMemo(() => {
    if (!remembered || !roster)
      return { recipient: remembered, hasNamesake: false, isGone: false };
    const { id, familyId } = remembered;
    const resident = residentsById(roster).get(id);
    return {
      recipient: resident ? recipientOf(resident, familyId) : remembered,
      hasNamesake: namesakesOf(roster).has(id),
      isGone: resident?.familyId !== familyId,
    };
  }, [remembered, roster]);
}
