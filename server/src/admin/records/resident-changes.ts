import { randomUUID } from 'node:crypto';
import type { ResidentRow } from '../../database/tables';
import type { Consent } from './consent';
import type { ResidentFieldName } from './resident-fields';

/** A resident with their family's members, as the command line reads and changes them. */
export type ResidentRecord = Pick<
  ResidentRow,
  | 'id'
  | 'settingId'
  | 'familyId'
  | Exclude<ResidentFieldName, 'familyCode' | 'memberNames' | 'photoConsent'>
> & {
  /** Null until they are stored. */
  familyCode: string | null;
  memberNames: string[];
  photoConsent: Consent;
};

/** What a roster row or a command's flags say of a resident. Undefined leaves a value as it is. */
export type ResidentChanges = Partial<Pick<ResidentRecord, ResidentFieldName>>;

/** A resident about to be added. They get a family at once, so that staff can write to it. */
export const newcomer = (
  settingId: string,
  id: string = randomUUID(),
): ResidentRecord => ({
  id,
  settingId,
  firstName: '',
  lastName: '',
  knownAs: null,
  room: null,
  unit: null,
  photoConsent: 'not_recorded',
  birthDate: null,
  status: 'active',
  familyCode: null,
  familyId: randomUUID(),
  memberNames: [],
});

/** The whole records of a resident and their family after the changes. */
export function applyChanges(before: ResidentRecord, changes: ResidentChanges) {
  const given = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const { memberNames, ...resident }: ResidentRecord = {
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
