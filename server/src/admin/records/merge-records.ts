// Sets a JSON file's records against those stored: what stops the import, what stays, and what changes.
import { fullName } from '@care/contract';
import type { Queries } from '../../database/engine';
import { selectByKeys } from '../../database/batches';
import type { Checked, CheckedRecords } from './check-records';
import { checkSameUser, indexByTraits, mayBeResident } from './identity';
import { difference, shown, type ImportReport } from './import-report';
import {
  allowedChanges,
  residentDetails,
  residentDifferences,
} from './merge-resident';
import {
  allowedMembership,
  membershipIn,
  standingOf,
  userDifferences,
  type UserRecord,
} from './merge-user';
import { narrowed } from './narrowing';
import { storedResidents, storedSettings, storedUsers } from './stored';
import { withoutErased } from './without-erased';

interface Merge {
  tx: Queries;
  records: CheckedRecords;
  report: ImportReport;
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
      contributorSeesCodes: narrowed(
        report,
        name,
        'contributorSeesCodes',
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

/** A membership that the file leaves out ends. It stays stored, so that an older file cannot bring it back. */
function mergeMemberships(
  stored: UserRecord,
  inFile: UserRecord,
  report: ImportReport,
) {
  const listed = inFile.memberships.map(membership => {
    const earlier = membershipIn(stored, membership.settingId);
    return earlier
      ? allowedMembership(stored, earlier, membership, report)
      : membership;
  });
  const ended = stored.memberships.filter(
    ({ settingId }) => !membershipIn(inFile, settingId),
  );
  return [...listed, ...ended.map(entry => ({ ...entry, active: false }))];
}

async function mergeUsers({
  tx,
  records,
  report,
}: Merge): Promise<UserRecord[]> {
  const earlier = byId(await storedUsers(tx, 'id', idsOf(records.users)));
  return records.users.map(inFile => {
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
    const place = records.placeOf('users', inFile.id);
    checkSameUser(stored, inFile, place, report.problems);
    const user = {
      ...inFile,
      email: stored.email,
      memberships: mergeMemberships(stored, inFile, report),
    };
    report.listChange(
      `the user ${stored.displayName} (id ${stored.id})`,
      userDifferences(stored, user),
    );
    return user;
  });
}

async function mergeResidents({
  tx,
  records,
  report,
}: Merge): Promise<Checked<'residents'>[]> {
  const neighbours = await storedResidents(
    tx,
    'settingId',
    records.residents.map(resident => resident.settingId),
  );
  const earlier = byId(neighbours);
  const idsInFile = new Set(idsOf(records.residents));
  const absentWithTraits = indexByTraits(
    neighbours.filter(({ id }) => !idsInFile.has(id)),
  );
  const families = byId(records.families);

  return records.residents.map(record => {
    const { id, settingId, familyId } = record;
    const place = records.placeOf('residents', id);
    const inFile = {
      ...record,
      photoConsent: record.photoConsent ?? undefined,
    };
    const stored = earlier.get(id);
    const name = `the resident ${fullName(stored ?? inFile)} (id ${id})`;
    if (!stored) {
      const { memberNames } = families.get(familyId ?? '') ?? {};
      const alike = absentWithTraits({ ...inFile, memberNames }).find(
        other => other.settingId === settingId,
      );
      if (alike) report.problems.add(place, mayBeResident(alike));
      report.list('Add', [name, ...residentDetails(inFile)].join(', '));
      return record;
    }
    const resident = {
      ...allowedChanges(stored, { ...inFile, place }, name, report),
      id,
      settingId,
      familyId: familyId ?? stored.familyId,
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
  report: ImportReport,
): Promise<CheckedRecords> {
  const records = await withoutErased(tx, inFile, report);
  const merge = { tx, records, report };
  const merged = {
    ...records,
    settings: await mergeSettings(merge),
    users: await mergeUsers(merge),
    residents: await mergeResidents(merge),
  };
  report.problems.refuseIfAny();
  await listFamilies(merge);
  return merged;
}
