import type { Role } from '@care/contract';

export interface SignedInStaff {
  userId: string;
  displayName: string;
}

/** Signed in and naming a setting. The role is null without an active membership there. */
export interface SettingVisitor extends SignedInStaff {
  settingId: string;
  role: Role | null;
  /** The request comes from a locked phone, which may send but must learn nothing. */
  sendOnly?: boolean;
}

export interface SettingMember extends SettingVisitor {
  role: Role;
}

export const isMember = (visitor: SettingVisitor): visitor is SettingMember =>
  visitor.role !== null;

/** The family product's server. */
export interface FeedReader {
  settingId: string;
}
