import type { Recipient, Resident, StaffMessage } from './wire';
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

type Restrictions =
  Pick<Recipient, 'status' | 'photoConsent'> | null | undefined;

/** Why content with this many photos may not go to this recipient, or null. Without a recipient it goes to all families. */
export function sendProblem(
  photoCount: number,
  recipient: Restrictions,
): SendProblem | null {
  if (recipient && recipient.status !== 'active') return 'resident_deactivated';
  return editProblem(photoCount, recipient);
}

/** The same for an edit, which stays possible after the resident is deactivated. */
export function editProblem(
  photoCount: number,
  recipient: Restrictions,
): 'photos_not_allowed' | null {
  return photoCount > 0 && recipient?.photoConsent === 'none'
    ? 'photos_not_allowed'
    : null;
}

/** Whether the family feed leaves out this message's photos, because its family has withdrawn consent. */
export const arePhotosWithheld = ({
  status,
  media,
  recipient,
}: Pick<StaffMessage, 'status' | 'media' | 'recipient'>): boolean =>
  status === 'published' && editProblem(media.length, recipient) !== null;
