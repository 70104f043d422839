import { photoUrlOf, type Resident } from '@care/contract';
import type { ResidentRow } from '../database/tables';

/** With the family code. Whoever may not see it must have it taken out. */
export const toResident = (
  row: ResidentRow & { memberNames: string | null },
): Required<Resident> => ({
  id: row.id,
  settingId: row.settingId,
  firstName: row.firstName,
  lastName: row.lastName,
  knownAs: row.knownAs,
  room: row.room,
  unit: row.unit,
  photoConsent: row.photoConsent,
  birthDate: row.birthDate,
  photoUrl: row.photoPath && photoUrlOf(row.photoPath),
  status: row.status,
  familyCode: row.familyCode,
  familyId: row.familyId,
  memberNames: JSON.parse(row.memberNames ?? '[]') as string[],
});
