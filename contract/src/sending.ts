import type { Recipient, Resident } from './wire';
import { fullName } from './residents';

type RecipientSource = Pick<Resident, 'firstName' | 'lastName'> &
  Omit<Recipient, 'name' | 'familyId'>;

export const recipientOf = (
  resident: RecipientSource,
  familyId: string,
): Recipient => ({
  id: resident.id,
  familyId,
  name: fullName(resident),
  knownAs: resident.knownAs,
  room: resident.room,
  status: resident.status,
  photoConsent: resident.photoConsent,
});

/** Each is also the error code with which the server refuses. */
export type SendProblem = 'resident_deactivated' | 'photos_not_allowed';

/** Why content with this many photos may not go to this recipient, or null. Without a recipient it goes to all families. */
export function sendProblem(
  photoCount: number,
  recipient: Pick<Recipient, 'status' | 'photoConsent'> | null | undefined,
): SendProblem | null {
  if (!recipient) return null;
  if (recipient.status !== 'active') return 'resident_deactivated';
  return photoCount > 0 && recipient.photoConsent === 'none'
    ? 'photos_not_allowed'
    : null;
}
