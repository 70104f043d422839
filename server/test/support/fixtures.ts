// The made-up people that every test server starts with.

import type { Role } from '@care/contract';
import bcrypt from 'bcrypt';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database';
import type { MessageRow, ResidentRow } from '../../src/database/tables';
import { newMessageRow } from '../../src/messages/message-row';

export const PASSWORD = randomUUID();
/** At bcrypt's lowest cost, so that a sign-in takes a millisecond. */
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);

export const SETTINGS = {
  maple: { id: 'maple', name: 'Maple Example House' },
  willow: { id: 'willow', name: 'Willow Example House' },
};
type SettingId = keyof typeof SETTINGS;

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  /** By setting id. */
  roles: Partial<Record<SettingId, Role>>;
}

const user = (
  id: string,
  displayName: string,
  roles: TestUser['roles'],
): TestUser => ({ id, email: `${id}@example.org`, displayName, roles });

export const STAFF = {
  admin: user('ada', 'Ada Example', { maple: 'admin' }),
  secondAdmin: user('ben', 'Ben Example', { maple: 'admin' }),
  regular: user('rita', 'Rita Example', { maple: 'regular' }),
  contributor: user('cody', 'Cody Example', { maple: 'contributor' }),
  inBoth: user('bo', 'Bo Example', { maple: 'regular', willow: 'admin' }),
  willowAdmin: user('wanda', 'Wanda Example', { willow: 'admin' }),
  /** Has an ended membership of Maple, as an administrator. */
  former: user('fred', 'Fred Example', {}),
};

export const residentRow = (
  id: string,
  fields: Partial<ResidentRow> = {},
): ResidentRow => ({
  id,
  settingId: 'maple',
  firstName: id.charAt(0).toUpperCase() + id.slice(1),
  lastName: 'Sample',
  knownAs: null,
  room: null,
  unit: null,
  photoConsent: 'all',
  photoConsentRecorded: 1,
  photoConsentSince: null,
  addedAt: null,
  erasedAt: null,
  birthDate: null,
  photoPath: null,
  status: 'active',
  deactivatedAt: null,
  familyCode: id.toUpperCase().padEnd(8, '7'),
  familyId: null,
  ...fields,
});

const withFamily = (id: string, fields: Partial<ResidentRow>) => ({
  ...residentRow(id, fields),
  familyId: `family-${id}`,
});

export const RESIDENTS = {
  anna: withFamily('anna', { room: '2', birthDate: '1938-03-01' }),
  bert: withFamily('bert', { room: '10' }),
  deactivated: withFamily('dora', {
    status: 'deactivated',
    deactivatedAt: '2020-06-01T00:00:00.000Z',
  }),
  withoutFamily: residentRow('noel', { room: '11' }),
  inWillow: withFamily('wilma', { settingId: 'willow', room: '2' }),
};

/** A published message to all, unless `fields` say otherwise. */
export function messageRow({
  media = '[]',
  ...fields
}: Partial<MessageRow> = {}): MessageRow {
  const time = fields.publishedAt ?? '2020-01-01T10:00:00.000Z';
  return newMessageRow({
    id: randomUUID(),
    settingId: 'maple',
    authorId: STAFF.admin.id,
    authorName: STAFF.admin.displayName,
    text: 'News from earlier',
    media: JSON.parse(media),
    status: 'published',
    createdAt: time,
    submittedAt: time,
    publishedAt: time,
    rejectionSeen: 1,
    ...fields,
  });
}

/** In an order that no foreign key objects to. */
const EMPTIED = [
  'messagePhotos',
  'messageEvents',
  'messages',
  'photos',
  'signIns',
  'resetLinks',
  'attempts',
  'feedKeys',
  'residents',
  'families',
  'memberships',
  'users',
  'careSettings',
] as const;

/** Leaves the database with the people above and nothing else. */
export function resetToFixtures(database: Database): Promise<void> {
  const settings = Object.values(SETTINGS).map(setting => ({
    ...setting,
    description: 'A home that exists only in tests.',
    visitingHours: '10:00 to 18:00',
    familyContact: 'office@example.org',
    contributorSeesCodes: 1 as const,
  }));
  const users = Object.values(STAFF).map(({ id, email, displayName }) => ({
    id,
    email,
    displayName,
    passwordHash: PASSWORD_HASH,
  }));
  const memberships = Object.values(STAFF).flatMap(({ id, roles }) =>
    Object.entries(roles).map(([settingId, role]) => ({
      userId: id,
      settingId,
      role,
      active: 1 as const,
    })),
  );
  const residents = Object.values(RESIDENTS);
  const families = residents.flatMap(({ id, familyId, firstName }) => {
    const memberNames = JSON.stringify([`Relative of ${firstName}`]);
    return familyId ? [{ id: familyId, residentId: id, memberNames }] : [];
  });

  return database.write(async tx => {
    for (const table of EMPTIED) await tx.deleteFrom(table).execute();
    await tx.insertInto('careSettings').values(settings).execute();
    await tx.insertInto('users').values(users).execute();
    await tx
      .insertInto('memberships')
      .values([
        ...memberships,
        {
          userId: STAFF.former.id,
          settingId: 'maple',
          role: 'admin',
          active: 0,
        },
      ])
      .execute();
    await tx.insertInto('families').values(families).execute();
    await tx.insertInto('residents').values(residents).execute();
  });
}
