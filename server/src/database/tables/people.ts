import type { PhotoConsent, ResidentStatus, Role } from '@care/contract';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface CareSettingRow {
  id: string;
  name: string;
  photoPath: string | null;
  description: string;
  visitingHours: string;
  familyContact: string;
  contributorSeesCodes: Flag;
  /** How long a message may await review before administrators get an e-mail; 0 for never. */
  remindAfterHours: Generated<number>;
  /** How long a phone may go untouched before the app locks. */
  lockAfterMinutes: Generated<number>;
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
  knownAs: string | null;
  room: string | null;
  unit: string | null;
  birthDate: string | null;
  photoPath: string | null;
  photoConsent: PhotoConsent;
  /** 0 when nobody has recorded a value. `photoConsent` is then `family_only`. */
  photoConsentRecorded: Flag;
  /** When the consent got its value. Null if that is not known. */
  photoConsentSince: string | null;
  status: ResidentStatus;
  /** Set exactly while the status is `deactivated`. The family feed ends there. */
  deactivatedAt: string | null;
  /** Unique in the setting. */
  familyCode: string;
  familyId: string | null;
  /** Null for residents who were stored before this was recorded. */
  addedAt: string | null;
  /** Set when the operator erases the resident, of whom only the id stays. */
  erasedAt: string | null;
}

/** Remembers what no import may bring back, without storing it. */
export interface MarkRow {
  kind: 'erased' | 'replaced_code';
  /** Of the setting's id with a family code, or with a name and a birth date. */
  digest: string;
}

export interface PeopleTables {
  careSettings: CareSettingRow;
  users: UserRow;
  memberships: MembershipRow;
  families: FamilyRow;
  residents: ResidentRow;
  marks: MarkRow;
}
