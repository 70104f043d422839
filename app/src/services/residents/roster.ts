// What the screens work out from a setting's residents, once for each roster.
import {
  compareText,
  namesakeIds,
  naturalKey,
  perRoster,
  type RosterEntry,
} from '@care/contract';

/** Stands for a roster that has not been read yet. */
export const NOBODY: RosterEntry[] = [];

function derived<Result>(derive: (residents: RosterEntry[]) => Result) {
  const resultOf = perRoster(derive);
  return (residents = NOBODY): Result => resultOf(residents);
}

export const namesakesOf = derived(namesakeIds);

export const residentsById = derived(
  residents => new Map(residents.map(resident => [resident.id, resident])),
);

export const unitsOf = derived(residents =>
  [...new Set(residents.flatMap(({ unit }) => unit || []))].sort((a, b) =>
    compareText(naturalKey(a), naturalKey(b)),
  ),
);

/** Whether the home has residents, and has recorded the photo consent of none of them. */
export const isConsentUnrecorded = derived(
  residents =>
    residents.length > 0 &&
    residents.every(resident => resident.photoConsentRecorded === false),
);
