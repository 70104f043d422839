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
  room: row.room,
  birthDate: row.birthDate,
  photoUrl: row.photoPath && photoUrlOf(row.photoPath),
  status: row.status,
  familyCode: row.familyCode,
  familyId: row.familyId,
  memberNames: JSON.parse(row.memberNames ?? '[]') as string[],
});
