import type { Resident } from '@care/contract';
import { randomUUID } from 'node:crypto';

/** What a roster row or a command's flags say of a resident. Undefined leaves a value as it is. */
export interface ResidentChanges {
  firstName?: string;
  lastName?: string;
  room?: string | null;
  birthDate?: string | null;
  status?: string;
  familyCode?: string;
  memberNames?: string[];
}

/** A resident about to be added. They get a family at once, so that staff can write to it. */
export const newcomer = (
  settingId: string,
  id: string = randomUUID(),
): Resident => ({
  id,
  settingId,
  firstName: '',
  lastName: '',
  knownAs: null,
  room: null,
  unit: null,
  photoConsent: 'all',
  birthDate: null,
  photoUrl: null,
  status: 'active',
  familyId: randomUUID(),
  memberNames: [],
});

/** The whole records of a resident and their family after the changes. */
export function applyChanges(before: Resident, changes: ResidentChanges) {
  const given = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const { memberNames, ...resident }: Resident = {
    ...before,
    ...Object.fromEntries(given),
  };
  const familyId =
    before.familyId ?? (memberNames.length > 0 ? randomUUID() : null);
  return {
    resident: { ...resident, familyId },
    family:
      familyId === null
        ? null
        : { id: familyId, residentId: before.id, memberNames },
  };
}
