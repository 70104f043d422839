import { fullName, type Membership, type Resident } from '@care/contract';
import type { Addressee, DraftTarget } from './outbox/item';

/** It throws for a resident without a family, whose message must not become one to all. */
export function addresseeOf(resident: Resident): Addressee {
  const { id, familyId, room } = resident;
  if (familyId === null) throw new Error('The resident has no family');
  return { residentId: id, familyId, name: fullName(resident), room };
}

/** A new message to one resident's family or, without a resident, to all. */
export const targetFor = (
  { settingId, settingName }: Membership,
  resident?: Resident,
): DraftTarget => ({
  settingId,
  settingName,
  addressee: resident ? addresseeOf(resident) : null,
  resendOf: null,
});
