// Finds the records that a command names, or says that there is none.
import { canonicalEmail, photoUrlOf } from '@care/contract';
import { SetupError } from '../../config/setup-error';
import type { Queries } from '../../database/engine';
import { quoted } from '../problems';
import { selectByKeys } from '../../database/batches';
import type { Checked } from './check-records';
import { consentOf } from './consent';
import { RESIDENT_FIELD_NAMES } from './resident-fields';

export async function storedSettings(db: Queries) {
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
  return rows.map(row => ({
    ...row,
    contributorSeesCodes: row.contributorSeesCodes === 1,
  }));
}

export async function storedSetting(
  db: Queries,
  id: string,
): Promise<Checked<'settings'>> {
  const settings = await storedSettings(db);
  const found = settings.find(setting => setting.id === id);
  if (found) return found;
  const known = settings.map(setting => setting.id).join(', ') || 'none yet';
  throw new SetupError(
    `There is no setting ${quoted(id)}. The settings are: ${known}.`,
  );
}

/** With all their memberships. */
export async function storedUsers(
  db: Queries,
  by: 'id' | 'email',
  values: string[],
): Promise<Checked<'users'>[]> {
  const rows = await selectByKeys(values, keys =>
    db
      .selectFrom('users')
      .leftJoin('memberships', 'userId', 'id')
      .select(['id', 'email', 'displayName', 'settingId', 'role', 'active'])
      .where(by, 'in', keys)
      .orderBy('settingId'),
  );
  const users = new Map<string, Checked<'users'>>();
  for (const { settingId, role, active, ...account } of rows) {
    const user = users.get(account.id) ?? { ...account, memberships: [] };
    users.set(user.id, user);
    if (settingId && role)
      user.memberships.push({ settingId, role, active: active === 1 });
  }
  return [...users.values()];
}

export async function storedUser(
  db: Queries,
  email: string,
): Promise<Checked<'users'>> {
  const [user] = await storedUsers(db, 'email', [canonicalEmail(email)]);
  if (user) return user;
  throw new SetupError(
    `There is no user with the e-mail address ${quoted(email)}.`,
  );
}

/** A setting's members, deactivated ones too, by name. */
export async function storedMembers(db: Queries, settingId: string) {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'email', 'displayName', 'role', 'active', 'passwordHash'])
    .where('settingId', '=', settingId)
    .orderBy('email')
    .execute();
  const { compare } = new Intl.Collator('en');
  return rows
    .map(({ passwordHash, active, ...member }) => ({
      ...member,
      active: active === 1,
      hasPassword: passwordHash !== null,
    }))
    .sort((one, other) => compare(one.displayName, other.displayName));
}

/** Leaves out those who were erased. */
export async function storedResidents(
  db: Queries,
  by: 'id' | 'settingId',
  values: string[],
) {
  const rows = await selectByKeys(values, keys =>
    db
      .selectFrom('residents')
      .leftJoin('families', 'families.id', 'residents.familyId')
      .select([
        'residents.id',
        'settingId',
        'familyId',
        'photoPath',
        'photoConsentRecorded',
        'photoConsentSince',
        ...RESIDENT_FIELD_NAMES,
      ])
      .where(`residents.${by}`, 'in', keys)
      .where('erasedAt', 'is', null),
  );
  return rows.map(({ photoPath, photoConsentRecorded, ...row }) => ({
    ...row,
    photoUrl: photoPath && photoUrlOf(photoPath),
    photoConsent: consentOf({ ...row, photoConsentRecorded }),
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
