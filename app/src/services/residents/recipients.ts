import {
  recipientOf,
  type Membership,
  type Recipient,
  type Resident,
} from '@care/contract';
import type { DraftTarget } from '../outbox/item';

/** It throws for a resident without a family, whose message must not become one to all. */
export function familyOf(resident: Resident): Recipient {
  const { familyId } = resident;
  if (familyId === null) throw new Error('The resident has no family');
  return recipientOf(resident, familyId);
}

/** A new message to one resident's family or, without a resident, to all. */
export const targetFor = (
  { settingId, settingName }: Pick<Membership, 'settingId' | 'settingName'>,
  resident?: Resident,
): DraftTarget => ({
  settingId,
  settingName,
  recipient: resident ? familyOf(resident) : null,
});
