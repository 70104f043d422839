// A row is the user with its e-mail address. Where the name casts doubt on that, the import stops.
import { nameKeys, spellings } from '@care/contract';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../database/engine';
import { Problems } from '../problems';
import { checkRecords, type CheckedRecords } from '../records/check-records';
import { indexBy } from '../records/identity';
import type { ImportReport } from '../records/import-report';
import {
  guardedMembership,
  membershipIn,
  userDifferences,
  type UserRecord,
} from '../records/merge-user';
import type { Safeguards } from '../records/safeguards';
import { storedMembers, storedUsers } from '../records/stored';
import { tally } from '../sheets/tally';
import type { StaffRow } from './read-staff';

const COLUMN_NAMES: Record<string, string> = {
  displayName: 'name',
  email: 'e-mail',
};

const keysOf = ({ displayName }: { displayName: string }): string[] =>
  nameKeys({ firstName: displayName, lastName: '' });

function shareAWord(one: string, other: string): boolean {
  if (one === other) return true;
  const words = new Set(spellings(one).flat());
  return spellings(other)
    .flat()
    .some(word => words.has(word));
}

/** The user after a row. Undefined for a new member without a role. */
function userAfter(
  { email, displayName, role, active }: StaffRow,
  settingId: string,
  stored: UserRecord | undefined,
  safeguards: Safeguards,
): UserRecord | undefined {
  const earlier = membershipIn(stored, settingId);
  const membership =
    stored && earlier
      ? guardedMembership(safeguards, stored, earlier, { role, active })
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

/** What a staff list would change in a setting. It refuses if any row is wrong or in doubt. */
export async function planStaff(
  tx: Queries,
  rows: StaffRow[],
  settingId: string,
  safeguards: Safeguards,
  report: ImportReport,
): Promise<{ records: CheckedRecords; summary: string }> {
  const problems = new Problems();
  const firstRowWith = new Map(rows.toReversed().map(row => [row.email, row]));
  const users = await storedUsers(tx, 'email', [...firstRowWith.keys()]);
  const byEmail = new Map(users.map(user => [user.email, user]));
  const absent = (await storedMembers(tx, settingId)).filter(
    ({ email }) => !firstRowWith.has(email),
  );
  const absentNamesakes = indexBy(absent, keysOf);

  function causeOfDoubt(
    row: StaffRow,
    stored: UserRecord | undefined,
  ): string | undefined {
    const first = firstRowWith.get(row.email);
    if (!row.email)
      return 'it has no e-mail address. Each colleague needs one of their own.';
    if (first !== row)
      return `${first?.place} also has the address ${row.email}. Each colleague needs one of their own.`;
    if (stored && !shareAWord(row.displayName, stored.displayName))
      return `${row.email} is the address of ${stored.displayName}, but the row describes someone else. Give a new person another address. To correct the name, use "user set" first.`;
    const [namesake] = stored ? [] : absentNamesakes(row);
    return (
      namesake &&
      `it may or may not be the ${namesake.displayName} with the address ${namesake.email}. If it is, correct the row or use "user set --new-email". If not, add the new account with "user add" first.`
    );
  }

  const entries: { place: string; user: UserRecord }[] = [];
  let added = 0;
  for (const row of rows) {
    const { place, displayName, email } = row;
    const stored = byEmail.get(email);
    const earlier = membershipIn(stored, settingId);
    if (row.active === false && !earlier) {
      report.list('Skip', `${place}, ${displayName}, who has left`);
      continue;
    }
    const doubt = causeOfDoubt(row, stored);
    const user = userAfter(row, settingId, stored, safeguards);
    if (doubt || !user) {
      problems.add(
        place,
        doubt ?? 'a new member needs a role: admin, regular or contributor.',
      );
      continue;
    }
    if (!stored) {
      added += 1;
      report.list('Add', `${displayName}, ${email}, ${row.role}`);
    }
    if (
      !stored ||
      report.listChange(stored.displayName, userDifferences(stored, user))
    )
      entries.push({ place, user });
    if (earlier?.active === false && row.active === undefined)
      report.list('Keep', `${displayName} deactivated`);
  }
  for (const { displayName, email, active } of absent)
    if (active)
      report.list('Keep', `${displayName}, ${email}, who is not in the file`);

  const records = checkRecords(
    { users: entries.map(entry => entry.user) },
    (_kind, index, field = '') =>
      [entries[index]?.place, COLUMN_NAMES[field]].filter(Boolean).join(', '),
    problems,
  );
  const counts = {
    rows: rows.length,
    added,
    changed: entries.length - added,
    absent: absent.filter(member => member.active).length,
  };
  const next =
    added > 0
      ? '\nNew colleagues set their passwords through "Forgot password".'
      : '';
  return { records, summary: tally(counts, 'member') + next };
}
