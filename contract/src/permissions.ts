import { ROLES, type Role } from './wire';

const ADMINS = ['admin'] as const;

const ALLOWED_ROLES = {
  /** Send messages, upload photos, and read walls, residents and one's own messages. */
  take_part: ROLES,
  publish_without_review: ADMINS,
  /** Read the review queue and all photos; edit, approve, reject and remove. */
  moderate: ADMINS,
  view_community_profile: ADMINS,
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof ALLOWED_ROLES;

export function can(role: Role, ability: Ability): boolean {
  const allowed: readonly Role[] = ALLOWED_ROLES[ability];
  return allowed.includes(role);
}

export function seesFamilyCodes(
  role: Role,
  contributorSeesCodes: boolean,
): boolean {
  return role !== 'contributor' || contributorSeesCodes;
}
