// The JSON of the HTTP API. Times are ISO 8601 in UTC; a value that is not set is null.

export const SETTING_HEADER = 'X-Setting-Id';

export const ROLES = ['admin', 'regular', 'contributor'] as const;
export type Role = (typeof ROLES)[number];

export const RESIDENT_STATUSES = ['active', 'deactivated'] as const;
export type ResidentStatus = (typeof RESIDENT_STATUSES)[number];

export const MESSAGE_KINDS = ['all', 'personal'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The statuses that the server stores. The ones before them live in the app's outbox. */
export const MESSAGE_STATUSES = [
  'pending_review',
  'published',
  'rejected',
  'removed',
] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export interface Membership {
  userId: string;
  settingId: string;
  settingName: string;
  role: Role;
  active: boolean;
  /** The review queue for an administrator; the user's own part of it for others. */
  pendingCount: number;
  /** The user's rejected messages whose rejection they have not seen yet. */
  unseenRejections: number;
}

export interface StaffUser {
  id: string;
  email: string;
  displayName: string;
  /** Active ones only, by setting name. */
  memberships: Membership[];
}

export interface SignInReply {
  accessToken: string;
  refreshToken: string;
  user: StaffUser;
}

export interface CareSetting {
  id: string;
  name: string;
  photoUrl: string | null;
  description: string;
  visitingHours: string;
  familyContact: string;
  contributorSeesCodes: boolean;
}

export interface Resident {
  id: string;
  settingId: string;
  firstName: string;
  lastName: string;
  room: string | null;
  /** A calendar day, `YYYY-MM-DD`. */
  birthDate: string | null;
  photoUrl: string | null;
  status: ResidentStatus;
  /** Absent for a caller who may not see codes. */
  familyCode?: string;
  familyId: string | null;
  memberNames: string[];
}

export interface UploadedPhoto {
  path: string;
  width: number;
  height: number;
}

export interface MediaRef extends UploadedPhoto {
  isCollage: boolean;
}

/** What a request says of a photo. The server knows its size. */
export interface MediaChoice {
  path: string;
  isCollage?: boolean;
}

/** The resident whose family a personal message goes to, as they are now. */
export interface Recipient {
  id: string;
  name: string;
  room: string | null;
  status: ResidentStatus;
}

export interface StaffMessage {
  id: string;
  settingId: string;
  authorId: string;
  authorName: string;
  kind: MessageKind;
  familyId: string | null;
  /** Personal messages only. */
  recipient?: Recipient;
  text: string;
  media: MediaRef[];
  status: MessageStatus;
  rejectReason: string | null;
  /** From 1; each edit raises it. */
  version: number;
  createdAt: string;
  submittedAt: string;
  publishedAt: string | null;
  editedBy: string | null;
  editedAt: string | null;
  /** The administrator who last approved, rejected or removed it. */
  handledBy: string | null;
  /** Whether its author has seen that it was rejected. */
  rejectionSeen: boolean;
}

export interface NewMessage {
  id: string;
  settingId: string;
  authorId: string;
  kind: MessageKind;
  familyId?: string | null;
  text: string;
  media: MediaChoice[];
  createdAt: string;
}

/** All that a replayed `POST /messages` tells an author who has since left the setting. */
export type MessageReceipt = Pick<StaffMessage, 'id' | 'status'>;

export interface MessageEdit {
  text?: string;
  media?: MediaChoice[];
  version?: number;
}

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page; null at the end. */
  next: string | null;
}

export const photoUrlOf = (path: string): string => `/media/${path}`;
