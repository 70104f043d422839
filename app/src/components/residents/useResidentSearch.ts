import {
  prepareSearch,
  searchResidents,
  type Found,
  type ResidentStatus,
  type RosterEntry,
} from '@care/contract';
import { useEffect, useMemo } from 'react';
import { byLongestWait } from '../../services/residents/no-news';

/** Few enough for a slow phone to prepare between two frames. */
const PREPARED_AT_ONCE = 50;

export interface Arrangement {
  order: 'byRoom' | 'byNews';
  /** Null for all units. */
  unit: string | null;
}

interface Search extends Arrangement {
  query: string;
  status: ResidentStatus;
  /** Their residents are listed under either status, so that a draft stays within reach. */
  draftFamilyIds?: readonly (string | null)[];
}

/** Who is listed, and how many more match the query under the other status or in other units. */
export function useResidentSearch(
  residents: RosterEntry[] | undefined,
  { query, status, order, unit, draftFamilyIds }: Search,
) {
  // The list is drawn first, and the search is ready by the first key.
  useEffect(() => {
    if (!residents) return undefined;
    const prepare = () => {
      if (prepareSearch(residents, PREPARED_AT_ONCE))
        timer = setTimeout(prepare);
    };
    let timer = setTimeout(prepare);
    return () => clearTimeout(timer);
  }, [residents]);

  return useMemo(() => {
    const shown: Found<RosterEntry>[] = [];
    const hidden = { otherStatus: 0, otherUnits: 0 };
    for (const found of searchResidents(residents ?? [], query)) {
      const { resident, match } = found;
      const hasDraft =
        !!resident.familyId && draftFamilyIds?.includes(resident.familyId);
      if (resident.status !== status && !hasDraft)
        hidden.otherStatus += match ? 1 : 0;
      else if (unit !== null && resident.unit !== unit)
        hidden.otherUnits += match ? 1 : 0;
      else shown.push(found);
    }
    // Near matches stay last, with the closest first.
    if (order === 'byNews')
      shown.sort((a, b) =>
        a.match?.near || b.match?.near
          ? +!!a.match?.near - +!!b.match?.near
          : byLongestWait(a.resident, b.resident),
      );
    return { shown, ...hidden };
  }, [residents, query, status, order, unit, draftFamilyIds]);
}
