// A row is the user with its e-mail address. Where the name casts doubt on that, the import stops.
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../database/engine';
import { checkRecords, type CheckedRecords } from '../records/check-records';
import { checkSameUser, indexBy } from '../records/identity';
import { tally, type ImportReport } from '../records/import-report';
import {
  allowedMembership,
  membershipIn,
  userDifferences,
  type UserRecord,
} from '../records/merge-user';
import { keysOfName } from '../records/names';
import { refuseOtherSettingsFile } from '../records/other-setting';
import { storedMembers, storedUsers } from '../records/stored';
import type { StaffRow } from './read-staff';

const COLUMN_NAMES: Record<string, string> = {
  displayName: 'name',
  email: 'e-mail',
};

/** The user after a row. Undefined for a new member without a role. */
function userAfter(
  { email, displayName, role, active }: StaffRow,
  settingId: string,
  stored: UserRecord | undefined,
  report: ImportReport,
): UserRecord | undefined {
  const earlier = membershipIn(stored, settingId);
  const membership =
    stored && earlier
      ? allowedMembership(stored, earlier, { role, active }, report)
      : role && { settingId, role, active: true };
  const others = stored?.memberships.filter(entry => entry !== earlier) ?? [];
  return (
    membership && {
      id: stored?.id ?? randomUUID(),
      email,
      displayName,
      memberships: [membership, ...others],
    }
  );
}

/** One colleague who joins a second setting is no sign of the wrong file. */
function refuseOtherSettingsStaff(
  rows: StaffRow[],
  byEmail: Map<string, UserRecord>,
  settingId: string,
): void {
  const present = rows.filter(row => row.email && row.active !== false);
  if (present.length < 2) return;
  refuseOtherSettingsFile(
    present.length,
    present
      .flatMap(row => byEmail.get(row.email) ?? [])
      .filter(user => !membershipIn(user, settingId))
      .map(({ memberships }) =>
        memberships.flatMap(entry => (entry.active ? entry.settingId : [])),
      ),
    'If they work in both, use "member set" for each of them first.',
  );
}

/** What a staff list would change in a setting. It refuses if any row is wrong or in doubt. */
export async function planStaff(
  tx: Queries,
  rows: StaffRow[],
  settingId: string,
  report: ImportReport,
): Promise<{ records: CheckedRecords; summary: string }> {
  const { problems } = report;
  const firstRowWith = new Map(rows.toReversed().map(row => [row.email, row]));
  const users = await storedUsers(tx, 'email', [...firstRowWith.keys()]);
  const byEmail = new Map(users.map(user => [user.email, user]));
  refuseOtherSettingsStaff(rows, byEmail, settingId);
  const absent = (await storedMembers(tx, settingId)).filter(
    ({ email }) => !firstRowWith.has(email),
  );
  const absentNamesakes = indexBy(absent, (person: { displayName: string }) =>
    keysOfName(person.displayName),
  );

  function skip(row: StaffRow): void {
    const hasLeft = row.active === false;
    const member = absentNamesakes(row).find(namesake => namesake.active);
    if (hasLeft && member)
      problems.add(
        row.place,
        `it says that ${row.displayName} has left, but does not have their address, ${member.email}. Put that in the row, or delete the row if it is someone else.`,
      );
    report.list(
      'Skip',
      `${row.place}, ${row.displayName}, who has ${hasLeft ? 'left' : 'no e-mail address'}`,
    );
  }

  function checkIdentity(row: StaffRow, stored: UserRecord | undefined): void {
    const first = firstRowWith.get(row.email);
    const [namesake] = absentNamesakes(row);
    if (first !== row)
      problems.add(
        row.place,
        `${first?.place} also has the address ${row.email}. Each colleague needs one of their own.`,
      );
    else if (stored) checkSameUser(stored, row, row.place, problems);
    else if (namesake)
      problems.add(
        row.place,
        `it may or may not be the ${namesake.displayName} with the address ${namesake.email}. If it is, correct the row or use "user set --email ${namesake.email} --new-email". If not, add the new account with "user add" first.`,
      );
  }

  const entries: { place: string; user: UserRecord }[] = [];
  const counts = { rows: 0, added: 0, changed: 0, absent: 0 };
  for (const row of rows) {
    const { place, displayName, email } = row;
    const stored = byEmail.get(email);
    const earlier = membershipIn(stored, settingId);
    if (!email || (row.active === false && !earlier)) {
      skip(row);
      continue;
    }
    counts.rows += 1;
    checkIdentity(row, stored);
    const user = userAfter(row, settingId, stored, report);
    if (!user)
      problems.add(
        place,
        'a new member needs a role: admin, regular or contributor.',
      );
    else if (!stored) {
      counts.added += 1;
      report.list('Add', `${displayName}, ${email}, ${row.role}`);
      entries.push({ place, user });
    } else if (
      report.listChange(stored.displayName, userDifferences(stored, user))
    ) {
      counts.changed += 1;
      entries.push({ place, user });
    }
    if (earlier?.active === false && row.active === undefined)
      report.list('Keep', `${displayName} deactivated`);
  }
  for (const { displayName, email } of absent.filter(({ active }) => active)) {
    counts.absent += 1;
    report.list('Keep', `${displayName}, ${email}, who is not in the file`);
  }

  const records = checkRecords(
    { users: entries.map(entry => entry.user) },
    (_kind, index, field = '') =>
      [entries[index]?.place, COLUMN_NAMES[field]].filter(Boolean).join(', '),
    problems,
  );
  const next =
    counts.added > 0
      ? '\nNew colleagues set their passwords through "Forgot password".'
      : '';
  return { records, summary: tally(counts, 'member') + next };
}
