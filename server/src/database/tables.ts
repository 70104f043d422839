// Times are ISO 8601 text in UTC with milliseconds, which sorts alike on both databases.

import type {
  MessageKind,
  MessageStatus,
  ResidentStatus,
  Role,
  Verdict,
} from '@care/contract';

export type Flag = 0 | 1;

export interface CareSettingRow {
  id: string;
  name: string;
  photoPath: string | null;
  description: string;
  visitingHours: string;
  familyContact: string;
  contributorSeesCodes: Flag;
}

export interface UserRow {
  id: string;
  /** Unique, as `canonicalEmail` spells it. */
  email: string;
  displayName: string;
  /** Null until the user sets a password through a reset link. */
  passwordHash: string | null;
}

export interface MembershipRow {
  userId: string;
  settingId: string;
  role: Role;
  active: Flag;
}

/** Written before its resident, whose `familyId` must name a family that names them back. */
export interface FamilyRow {
  id: string;
  residentId: string;
  /** JSON: `string[]`. */
  memberNames: string;
}

export interface ResidentRow {
  id: string;
  settingId: string;
  firstName: string;
  lastName: string;
  room: string | null;
  birthDate: string | null;
  photoPath: string | null;
  status: ResidentStatus;
  /** Set exactly while the status is `deactivated`. The family feed ends there. */
  deactivatedAt: string | null;
  /** Unique in the setting. */
  familyCode: string;
  familyId: string | null;
}

export interface MessageRow {
  /** A UUID in lower case. */
  id: string;
  settingId: string;
  /** Imported history may name an author who has no account. */
  authorId: string;
  authorName: string;
  kind: MessageKind;
  /** Set exactly when the kind is `personal`. */
  familyId: string | null;
  text: string;
  /** JSON: `MediaRef[]`. `messagePhotos` lists the same paths. */
  media: string;
  status: MessageStatus;
  rejectReason: string | null;
  version: number;
  createdAt: string;
  submittedAt: string;
  /** Required while the status is `published`. */
  publishedAt: string | null;
  editedBy: string | null;
  editedAt: string | null;
  handledBy: string | null;
  rejectionSeen: Flag;
}

/** What an administrator did to a message. Who submitted it, and when, is in the message's own row. */
export interface MessageEventRow {
  messageId: string;
  /** From 1, in the order of events. */
  step: number;
  action: 'edit' | Verdict;
  actorId: string;
  actorName: string;
  at: string;
  /** Edits only. */
  textBefore: string | null;
}

export interface PhotoRow {
  path: string;
  settingId: string;
  width: number;
  height: number;
  /** 1 while its files are whole on disk; 0 before they are written and once the sweep has chosen it. */
  ready: Flag;
  /** When it was last uploaded or attached. */
  touchedAt: string;
}

export interface SignInRow {
  id: string;
  userId: string;
  refreshDigest: string;
  expiresAt: string;
}

/** One failed sign-in or one request for a reset link. */
export interface AttemptRow {
  kind: 'failed_sign_in' | 'reset_request';
  /** A digest, because people also type passwords into the e-mail field. */
  emailDigest: string;
  expiresAt: string;
}

export interface Tables {
  careSettings: CareSettingRow;
  users: UserRow;
  memberships: MembershipRow;
  families: FamilyRow;
  residents: ResidentRow;
  messages: MessageRow;
  messageEvents: MessageEventRow;
  messagePhotos: { messageId: string; path: string };
  photos: PhotoRow;
  photoUploaders: { path: string; userId: string };
  signIns: SignInRow;
  resetLinks: { digest: string; userId: string; expiresAt: string };
  strikes: AttemptRow;
  feedKeys: { digest: string; settingId: string; createdAt: string };
  secrets: { name: 'access_token'; value: string };
  migrations: { version: number; appliedAt: string };
}
