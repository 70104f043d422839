// What any import does to one user.
import type { Checked } from './check-records';
import { difference } from './import-report';
import { membershipKey, type Safeguards } from './safeguards';

export type UserRecord = Checked<'users'>;
export type MembershipRecord = UserRecord['memberships'][number];

export const membershipIn = (user: UserRecord | undefined, settingId: string) =>
  user?.memberships.find(entry => entry.settingId === settingId);

/** A stored membership with the file's values, except those that a safeguard keeps. */
export function guardedMembership(
  safeguards: Safeguards,
  user: UserRecord,
  { settingId, role, active }: MembershipRecord,
  inFile: Partial<MembershipRecord>,
): MembershipRecord {
  const who = {
    id: membershipKey(user.id, settingId),
    name: `${user.email} in ${settingId}`,
  };
  return {
    settingId,
    role: safeguards.choose('role', who, role, inFile.role),
    active: safeguards.choose('active', who, active, inFile.active),
  };
}

export const standingOf = (membership: MembershipRecord | undefined): string =>
  membership
    ? membership.role + (membership.active ? '' : ', deactivated')
    : 'none';

export function userDifferences(
  stored: UserRecord,
  user: UserRecord,
): string[] {
  const settingIds = [...stored.memberships, ...user.memberships].map(
    entry => entry.settingId,
  );
  return [
    ...difference('name', stored.displayName, user.displayName),
    ...difference('e-mail', stored.email, user.email),
    ...[...new Set(settingIds)].flatMap(id =>
      difference(
        `role in ${id}`,
        standingOf(membershipIn(stored, id)),
        standingOf(membershipIn(user, id)),
      ),
    ),
  ];
}
