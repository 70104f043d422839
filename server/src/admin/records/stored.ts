// Finds the records that a command names, or says that there is none.
import { canonicalEmail } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import { quoted } from '../problems';
import { selectByKeys } from './batches';
import type { Draft } from './check-records';
import type { ResidentRecord } from './resident-changes';
import { RESIDENT_FIELD_NAMES } from './resident-fields';

export async function storedSetting(
  db: Queries,
  id: string,
): Promise<Draft<'settings'>> {
  const rows = await db
    .selectFrom('careSettings')
    .select([
      'id',
      'name',
      'description',
      'visitingHours',
      'familyContact',
      'contributorSeesCodes',
    ])
    .orderBy('id')
    .execute();
  const row = rows.find(setting => setting.id === id);
  if (row)
    return { ...row, contributorSeesCodes: row.contributorSeesCodes === 1 };
  const known = rows.map(setting => setting.id).join(', ') || 'none yet';
  throw new SetupError(
    `There is no setting ${quoted(id)}. The settings are: ${known}.`,
  );
}

export async function storedUser(
  db: Queries,
  email: string,
): Promise<Draft<'users'>> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('email', '=', canonicalEmail(email))
    .executeTakeFirst();
  if (!user)
    throw new SetupError(
      `There is no user with the e-mail address ${quoted(email)}.`,
    );
  const memberships = await db
    .selectFrom('memberships')
    .select(['settingId', 'role', 'active'])
    .where('userId', '=', user.id)
    .execute();
  return {
    ...user,
    memberships: memberships.map(row => ({ ...row, active: row.active === 1 })),
  };
}

/** Leaves out those who were erased. */
export async function storedResidents(
  db: Queries,
  by: 'id' | 'settingId',
  values: string[],
): Promise<ResidentRecord[]> {
  const rows = await selectByKeys(values, keys =>
    db
      .selectFrom('residents')
      .leftJoin('families', 'families.id', 'residents.familyId')
      .select([
        'residents.id',
        'settingId',
        'familyId',
        ...RESIDENT_FIELD_NAMES,
      ])
      .where(`residents.${by}`, 'in', keys)
      .where('erasedAt', 'is', null),
  );
  return rows.map(row => ({
    ...row,
    memberNames: JSON.parse(row.memberNames ?? '[]') as string[],
  }));
}

/** For the commands that add, which must never replace. */
export async function refuseTakenId(
  db: Queries,
  table: 'careSettings' | 'users' | 'residents',
  id: string,
): Promise<void> {
  const taken = await db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (taken)
    throw new SetupError(
      `--id: ${quoted(id)} exists already. Choose another id, or use "set" to change it.`,
    );
}
