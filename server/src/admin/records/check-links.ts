// What records must be in relation to each other and to those already stored.
import type { Queries } from '../../database/engine';
import { Problems, quoted } from '../problems';
import { selectByKeys } from '../../database/batches';
import type { CheckedRecords, RecordKind } from './check-records';
import { markOf, storedMarks } from './marks';

type Report = (
  kind: RecordKind,
  id: string,
  field: string,
  cause: string,
) => void;

async function checkSettingsExist(
  tx: Queries,
  records: CheckedRecords,
  report: Report,
): Promise<void> {
  const stored = await tx.selectFrom('careSettings').select('id').execute();
  const known = new Set([...stored, ...records.settings].map(({ id }) => id));
  const unknown = (id: string): string => `there is no setting ${quoted(id)}.`;
  for (const kind of ['residents', 'messages'] as const)
    for (const { id, settingId } of records[kind])
      if (!known.has(settingId))
        report(kind, id, 'settingId', unknown(settingId));
  for (const { id, memberships } of records.users)
    for (const { settingId } of memberships)
      if (!known.has(settingId))
        report('users', id, 'memberships', unknown(settingId));
}

async function checkEmailsUnique(
  tx: Queries,
  { users }: CheckedRecords,
  report: Report,
): Promise<void> {
  const stored = await selectByKeys(
    users.map(user => user.email),
    emails =>
      tx
        .selectFrom('users')
        .select(['id', 'email'])
        .where('email', 'in', emails),
  );
  const owners = new Map(stored.map(({ id, email }) => [email, id]));
  for (const { id, email } of users) {
    const owner = owners.get(email) ?? id;
    owners.set(email, owner);
    if (owner !== id)
      report(
        'users',
        id,
        'email',
        `${email} already belongs to the user ${quoted(owner)}.`,
      );
  }
}

/** A code is given out once: whoever had it before would read the new owner's wall. */
async function checkCodesUnique(
  tx: Queries,
  { residents }: CheckedRecords,
  report: Report,
): Promise<void> {
  const stored = await selectByKeys(
    residents.map(resident => resident.settingId),
    ids =>
      tx
        .selectFrom('residents')
        .select(['id', 'settingId', 'familyCode'])
        .where('settingId', 'in', ids),
  );
  const owners = new Map(
    stored.map(row => [`${row.settingId} ${row.familyCode}`, row.id]),
  );
  const retired = await storedMarks(tx, ['replaced_code', 'erased']);
  for (const { id, settingId, familyCode } of residents) {
    if (!familyCode) continue;
    const key = `${settingId} ${familyCode}`;
    if (!owners.has(key) && retired.has(markOf(settingId, familyCode)))
      report(
        'residents',
        id,
        'familyCode',
        'this code was replaced or erased, and is never given out again. Leave it out to get a new one.',
      );
    const owner = owners.get(key) ?? id;
    owners.set(key, owner);
    if (owner !== id)
      report(
        'residents',
        id,
        'familyCode',
        `the resident ${quoted(owner)} already has this code.`,
      );
  }
}

/** Each family stays with its resident and each resident in their setting, so no wall ever changes readers. */
async function checkFamilies(
  tx: Queries,
  { residents, families, messages }: CheckedRecords,
  report: Report,
): Promise<void> {
  const storedFamilies = await selectByKeys(
    [
      ...families.map(({ id }) => id),
      ...[...residents, ...messages].map(({ familyId }) => familyId),
    ],
    ids =>
      tx
        .selectFrom('families')
        .select(['id', 'residentId'])
        .where('id', 'in', ids),
  );
  // In both maps, what is stored comes last and so wins.
  const residentOf = new Map(
    [...families, ...storedFamilies].map(row => [row.id, row.residentId]),
  );
  const storedResidents = await selectByKeys(
    [...residents.map(({ id }) => id), ...residentOf.values()],
    ids =>
      tx
        .selectFrom('residents')
        .select(['id', 'settingId'])
        .where('id', 'in', ids),
  );
  const settingOf = new Map(
    [...residents, ...storedResidents].map(row => [row.id, row.settingId]),
  );

  for (const { id, residentId } of families) {
    if (residentOf.get(id) !== residentId)
      report(
        'families',
        id,
        'residentId',
        `the family ${quoted(id)} belongs to another resident, and a family never changes its resident.`,
      );
    else if (!settingOf.has(residentId))
      report(
        'families',
        id,
        'residentId',
        `there is no resident ${quoted(residentId)}.`,
      );
  }
  for (const { id, settingId, familyId } of residents) {
    if (settingOf.get(id) !== settingId)
      report(
        'residents',
        id,
        'id',
        `${quoted(id)} is a resident of another setting, and a resident never changes their setting. Use a new id.`,
      );
    if (familyId && residentOf.get(familyId) !== id)
      report(
        'residents',
        id,
        'familyId',
        `there is no family ${quoted(familyId)} whose residentId is ${quoted(id)}.`,
      );
  }
  for (const { id, settingId, familyId } of messages) {
    if (familyId && settingOf.get(residentOf.get(familyId) ?? '') !== settingId)
      report(
        'messages',
        id,
        'familyId',
        `there is no family ${quoted(familyId)} in the setting ${quoted(settingId)}.`,
      );
  }
}

export async function checkLinks(
  tx: Queries,
  records: CheckedRecords,
): Promise<void> {
  const problems = new Problems();
  const report: Report = (kind, id, field, cause) =>
    problems.add(records.placeOf(kind, id, field), cause);
  for (const check of [
    checkSettingsExist,
    checkEmailsUnique,
    checkCodesUnique,
    checkFamilies,
  ])
    await check(tx, records, report);
  problems.refuseIfAny();
}
