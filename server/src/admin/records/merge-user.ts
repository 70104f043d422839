// What any import does to one user.
import type { Checked } from './check-records';
import { difference, type ImportReport } from './import-report';
import { narrowed } from './narrowing';

export type UserRecord = Checked<'users'>;
export type MembershipRecord = UserRecord['memberships'][number];

export const membershipIn = (user: UserRecord | undefined, settingId: string) =>
  user?.memberships.find(entry => entry.settingId === settingId);

export const statusOf = (active: boolean) =>
  active ? 'active' : 'deactivated';

/** A stored membership with those of the file's values that an import may apply. */
export function allowedMembership(
  user: UserRecord,
  stored: MembershipRecord,
  { role, active = stored.active }: Partial<MembershipRecord>,
  report: ImportReport,
): MembershipRecord {
  const { settingId } = stored;
  const who = `${user.displayName} in ${settingId}`;
  const [before, inFile] = [statusOf(stored.active), statusOf(active)];
  return {
    settingId,
    role: narrowed(report, who, 'role', stored.role, role),
    active: narrowed(report, who, 'status', before, inFile) === 'active',
  };
}

export const standingOf = (membership: MembershipRecord | undefined): string =>
  membership
    ? membership.role + (membership.active ? '' : ', deactivated')
    : 'none';

export const userDifferences = (
  stored: UserRecord,
  user: UserRecord,
): string[] => [
  ...difference('name', stored.displayName, user.displayName),
  ...user.memberships.flatMap(membership =>
    difference(
      `role in ${membership.settingId}`,
      standingOf(membershipIn(stored, membership.settingId)),
      standingOf(membership),
    ),
  ),
];
