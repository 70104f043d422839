import type { RosterEntry } from '@care/contract';
import { useMemo } from 'react';
import { usePolledRoster } from '../queries/residents';
import {
  countWithoutNews,
  inWaitingOrder,
} from '../services/residents/no-news';
import { NOBODY } from '../services/residents/roster';
import { useQueuedFamilyIds } from './useQueuedFamilyIds';

/** The residents whose families had no recent news when the roster was last read. Those with a message on its way come last. */
export function useNoNews(settingId: string) {
  const roster = usePolledRoster(settingId);
  const queuedFamilyIds = useQueuedFamilyIds(settingId);
  const { data = NOBODY, updatedAt = 0 } = roster;
  const count = countWithoutNews(data, updatedAt);
  const residents = useMemo(() => {
    const isOnItsWay = ({ awaitsReview, familyId }: RosterEntry) =>
      awaitsReview || queuedFamilyIds.has(familyId ?? '');
    return inWaitingOrder(data)
      .slice(0, count)
      .sort((a, b) => +isOnItsWay(a) - +isOnItsWay(b));
  }, [data, count, queuedFamilyIds]);
  return { roster, residents };
}
