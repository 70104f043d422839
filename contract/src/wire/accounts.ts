export const ROLES = ['admin', 'regular', 'contributor'] as const;
export type Role = (typeof ROLES)[number];

export interface Membership {
  userId: string;
  settingId: string;
  settingName: string;
  role: Role;
  active: boolean;
  /** The review queue for an administrator; the user's own part of it for others. */
  pendingCount: number;
  /** The user's messages that were rejected, or removed by someone else, and that they have not seen since. */
  unseenRejections: number;
  /** How many of those were removed. */
  unseenRemovals: number;
  /** The setting's administrators, by name. */
  approverNames: string[];
  seesFamilyCodes: boolean;
  /** Families see nothing, from a restore until the operator resumes the feed. */
  feedPaused: boolean;
  /** The app locks after this long without a touch. The shortest of a user's settings counts. */
  lockAfterMinutes: number;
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

/** What a phone may learn of a membership while its user is locked out of the app. */
export type MembershipTerms = Pick<
  Membership,
  'settingId' | 'role' | 'seesFamilyCodes' | 'lockAfterMinutes'
>;

/** A sign-in that still holds. */
export interface LiveSignIn {
  signInId: string;
  /** Active ones only. */
  memberships: MembershipTerms[];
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
