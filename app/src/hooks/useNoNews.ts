import { useMemo } from 'react';
import { useRoster } from '../queries/residents';
import type { RosterResident } from '../services/cache/roster';
import { withoutRecentNews } from '../services/residents/roster';
import { useNow } from './useNow';
import { useQueuedFamilyIds } from './useQueuedFamilyIds';

/** The residents whose families have had no recent news. Those with a message on its way come last. */
export function useNoNews(settingId: string) {
  const roster = useRoster(settingId);
  const queuedFamilyIds = useQueuedFamilyIds(settingId);
  const now = useNow();
  const { data } = roster;
  const residents = useMemo(() => {
    const isOnItsWay = ({ awaitsReview, familyId }: RosterResident) =>
      !!awaitsReview || queuedFamilyIds.has(familyId ?? '');
    return withoutRecentNews(data ?? [], now).sort(
      (a, b) => +isOnItsWay(a) - +isOnItsWay(b),
    );
  }, [data, now, queuedFamilyIds]);
  return { roster, residents };
}
