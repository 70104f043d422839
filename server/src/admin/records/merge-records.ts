// Sets a JSON file's records against those stored: what stops the import, what stays ours, and what changes.
import { fullName } from '@care/contract';
import type { Queries } from '../../database/engine';
import { Problems } from '../problems';
import { selectByKeys } from './batches';
import type { Checked, CheckedRecords } from './check-records';
import { checkResidentIdentities, sameName } from './identity';
import { difference, shown, type ImportReport } from './import-report';
import {
  guardedValues,
  residentDetails,
  residentDifferences,
} from './merge-resident';
import {
  guardedMembership,
  membershipIn,
  standingOf,
  userDifferences,
  type UserRecord,
} from './merge-user';
import { membershipKey, type Safeguards } from './safeguards';
import { storedResidents, storedSettings, storedUsers } from './stored';
import { withoutErased } from './without-erased';

interface Merge {
  tx: Queries;
  records: CheckedRecords;
  safeguards: Safeguards;
  report: ImportReport;
  problems: Problems;
}

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));
const idsOf = (rows: { id: string }[]): string[] => rows.map(row => row.id);

const SETTING_FIELDS = [
  'name',
  'description',
  'visitingHours',
  'familyContact',
  'contributorSeesCodes',
] as const;

async function mergeSettings({
  tx,
  records,
  safeguards,
  report,
}: Merge): Promise<Checked<'settings'>[]> {
  const earlier = byId(await storedSettings(tx));
  return records.settings.map(inFile => {
    const stored = earlier.get(inFile.id);
    const name = `the setting ${inFile.id}`;
    if (!stored) {
      report.list('Add', `${name}, ${inFile.name}`);
      return inFile;
    }
    const setting = {
      ...inFile,
      contributorSeesCodes: safeguards.choose(
        'contributorSeesCodes',
        { id: stored.id, name },
        stored.contributorSeesCodes,
        inFile.contributorSeesCodes,
      ),
    };
    report.listChange(
      name,
      SETTING_FIELDS.flatMap(field =>
        difference(field, stored[field], setting[field]),
      ),
    );
    return setting;
  });
}

/** A marked membership that the file leaves out ends, but stays stored, so that an older file cannot bring back what it was. */
function mergeMemberships(
  safeguards: Safeguards,
  stored: UserRecord,
  inFile: UserRecord,
) {
  const listed = inFile.memberships.map(membership => {
    const earlier = membershipIn(stored, membership.settingId);
    return earlier
      ? guardedMembership(safeguards, stored, earlier, membership)
      : membership;
  });
  const ended = stored.memberships.filter(({ settingId }) => {
    const key = membershipKey(stored.id, settingId);
    return (
      !membershipIn(inFile, settingId) &&
      (safeguards.has('active', key) || safeguards.has('role', key))
    );
  });
  return [...listed, ...ended.map(entry => ({ ...entry, active: false }))];
}

async function mergeUsers({
  tx,
  records,
  safeguards,
  report,
  problems,
}: Merge): Promise<UserRecord[]> {
  const earlier = byId(await storedUsers(tx, 'id', idsOf(records.users)));
  return records.users.map((inFile, index) => {
    const stored = earlier.get(inFile.id);
    if (!stored) {
      const roles = inFile.memberships.map(
        entry => `${standingOf(entry)} in ${entry.settingId}`,
      );
      report.list(
        'Add',
        [`the user ${inFile.displayName}`, inFile.email, ...roles].join(', '),
      );
      return inFile;
    }
    const name = `the user ${stored.displayName} (id ${stored.id})`;
    if (
      inFile.email !== stored.email &&
      !sameName(inFile.displayName, stored.displayName)
    )
      problems.add(
        records.locate('users', index),
        `it stands for ${name}, but describes someone else: both the name and the e-mail address would change. ` +
          `Give a new person a new id. To correct this one, use "user set --email ${stored.email}" first.`,
      );
    const user = {
      ...inFile,
      email: safeguards.choose(
        'email',
        { id: stored.id, name },
        stored.email,
        inFile.email,
      ),
      memberships: mergeMemberships(safeguards, stored, inFile),
    };
    report.listChange(name, userDifferences(stored, user));
    return user;
  });
}

async function mergeResidents({
  tx,
  records,
  safeguards,
  report,
  problems,
}: Merge): Promise<Checked<'residents'>[]> {
  const neighbours = await storedResidents(
    tx,
    'settingId',
    records.residents.map(resident => resident.settingId),
  );
  const earlier = byId(neighbours);
  checkResidentIdentities(
    records.residents.map(
      ({ id, settingId, firstName, lastName, birthDate }, index) => ({
        place: records.locate('residents', index),
        settingId,
        firstName,
        lastName,
        birthDate,
        stored: earlier.get(id),
      }),
    ),
    neighbours,
    problems,
  );
  return records.residents.map(({ memberNames: _unread, ...inFile }) => {
    const stored = earlier.get(inFile.id);
    const name = `the resident ${fullName(stored ?? inFile)} (id ${inFile.id})`;
    if (!stored) {
      const resident = {
        ...inFile,
        photoConsent: inFile.photoConsent ?? 'all',
      };
      report.list('Add', [name, ...residentDetails(resident)].join(', '));
      return resident;
    }
    const resident = {
      ...inFile,
      knownAs: inFile.knownAs ?? stored.knownAs,
      unit: inFile.unit ?? stored.unit,
      ...guardedValues(safeguards, stored, inFile),
    };
    report.listChange(name, [
      ...residentDifferences(stored, resident),
      ...difference('family', stored.familyId, resident.familyId),
    ]);
    return resident;
  });
}

async function listFamilies({ tx, records, report }: Merge): Promise<void> {
  const earlier = byId(
    await selectByKeys(idsOf(records.families), ids =>
      tx
        .selectFrom('families')
        .select(['id', 'memberNames'])
        .where('id', 'in', ids),
    ),
  );
  for (const { id, memberNames } of records.families) {
    const stored = earlier.get(id);
    if (stored)
      report.listChange(
        `the family ${id}`,
        difference(
          'members',
          JSON.parse(stored.memberNames) as string[],
          memberNames,
        ),
      );
    else
      report.list(
        'Add',
        `the family ${id}, ${shown(memberNames) || 'without members'}`,
      );
  }
}

/** Returns the records to write, or refuses. */
export async function mergeRecords(
  tx: Queries,
  inFile: CheckedRecords,
  safeguards: Safeguards,
  report: ImportReport,
): Promise<CheckedRecords> {
  const records = await withoutErased(tx, inFile, report);
  const merge = { tx, records, safeguards, report, problems: new Problems() };
  const merged = {
    ...records,
    settings: await mergeSettings(merge),
    users: await mergeUsers(merge),
    residents: await mergeResidents(merge),
  };
  merge.problems.refuseIfAny();
  await listFamilies(merge);
  return merged;
}
