// The one way by which the operator's records reach the database.
import { sql, type Insertable } from 'kysely';
import { timestamp } from '../../common/time';
import type { Queries } from '../../database/engine';
import type { Flag, MessageRow, Tables } from '../../database/tables';
import { newMessageRow } from '../../messages/message-row';
import { progressOf } from '../terminal';
import { batchesOf, selectByKeys } from './batches';
import { checkLinks } from './check-links';
import type { Checked, CheckedRecords } from './check-records';
import { randomFamilyCode } from './family-code';

const asFlag = (value: boolean): Flag => (value ? 1 : 0);

/** Inserts rows or replaces them by id. Columns that the rows lack, photos and passwords, stay. */
async function upsert<
  Table extends 'careSettings' | 'users' | 'families' | 'residents',
>(tx: Queries, table: Table, rows: Insertable<Tables[Table]>[]): Promise<void> {
  const advance = progressOf(`Writing ${table}`, rows.length);
  const replaced = Object.keys(rows[0] ?? {})
    .filter(column => column !== 'id')
    .map(column => [column, sql.ref(`excluded.${column}`)]);
  for (const batch of batchesOf(rows)) {
    await tx
      .insertInto(table)
      .values(batch)
      .onConflict(known =>
        known.column('id').doUpdateSet(Object.fromEntries(replaced)),
      )
      .execute();
    advance(batch.length);
  }
}

async function writeSettings(
  tx: Queries,
  settings: Checked<'settings'>[],
): Promise<void> {
  const rows = settings.map(setting => ({
    id: setting.id,
    name: setting.name,
    description: setting.description,
    visitingHours: setting.visitingHours,
    familyContact: setting.familyContact,
    contributorSeesCodes: asFlag(setting.contributorSeesCodes),
  }));
  await upsert(tx, 'careSettings', rows);
}

async function writeUsers(
  tx: Queries,
  users: Checked<'users'>[],
): Promise<void> {
  for (const batch of batchesOf(users)) {
    const ids = batch.map(({ id }) => id);
    // A reset link dies with the address that it was sent to.
    const readdressed = tx
      .selectFrom('users')
      .select('id')
      .where('id', 'in', ids)
      .where(
        'email',
        'not in',
        batch.map(({ email }) => email),
      );
    await tx
      .deleteFrom('resetLinks')
      .where('userId', 'in', readdressed)
      .execute();
    await tx.deleteFrom('memberships').where('userId', 'in', ids).execute();
  }
  await upsert(
    tx,
    'users',
    users.map(({ id, email, displayName }) => ({ id, email, displayName })),
  );
  const memberships = users.flatMap(user =>
    user.memberships.map(({ settingId, role, active }) => ({
      userId: user.id,
      settingId,
      role,
      active: asFlag(active),
    })),
  );
  for (const batch of batchesOf(memberships))
    await tx.insertInto('memberships').values(batch).execute();
}

async function writeFamilies(
  tx: Queries,
  families: Checked<'families'>[],
): Promise<void> {
  const rows = families.map(family => ({
    ...family,
    memberNames: JSON.stringify(family.memberNames),
  }));
  await upsert(tx, 'families', rows);
}

async function writeResidents(
  tx: Queries,
  residents: Checked<'residents'>[],
): Promise<void> {
  const stored = await selectByKeys(
    residents.map(({ id }) => id),
    ids =>
      tx
        .selectFrom('residents')
        .select(['id', 'familyCode', 'deactivatedAt', 'addedAt'])
        .where('id', 'in', ids),
  );
  const earlier = new Map(stored.map(row => [row.id, row]));
  const now = timestamp();
  const rows = residents.map(resident => {
    const before = earlier.get(resident.id);
    return {
      id: resident.id,
      settingId: resident.settingId,
      firstName: resident.firstName,
      lastName: resident.lastName,
      knownAs: resident.knownAs,
      room: resident.room,
      unit: resident.unit,
      birthDate: resident.birthDate,
      photoConsent: resident.photoConsent ?? 'all',
      photoConsentRecorded: asFlag(true),
      status: resident.status,
      deactivatedAt:
        resident.status === 'active' ? null : (before?.deactivatedAt ?? now),
      familyCode:
        resident.familyCode ?? before?.familyCode ?? randomFamilyCode(),
      familyId: resident.familyId,
      addedAt: before ? before.addedAt : (resident.addedAt ?? now),
    };
  });
  await upsert(tx, 'residents', rows);
}

/** Field by field, which V8 runs several times faster than a spread that replaces some. */
const messageRow = (message: Checked<'messages'>): MessageRow =>
  newMessageRow({
    id: message.id,
    settingId: message.settingId,
    authorId: message.authorId,
    authorName: message.authorName,
    familyId: message.familyId,
    text: message.text,
    status: message.status,
    rejectReason: message.rejectReason,
    createdAt: message.createdAt,
    submittedAt: message.submittedAt ?? undefined,
    publishedAt: message.publishedAt,
    editedBy: message.editedBy,
    editedAt: message.editedAt,
    // An earlier system's rejections and removals are no news to their authors.
    rejectionSeen: asFlag(['rejected', 'removed'].includes(message.status)),
  });

/** Returns how many were new. The others stay as they are. */
async function addMessages(
  tx: Queries,
  messages: Checked<'messages'>[],
): Promise<number> {
  const advance = progressOf('Writing messages', messages.length);
  let added = 0;
  for (const batch of batchesOf(messages)) {
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('messages')
      .values(batch.map(messageRow))
      .onConflict(known => known.column('id').doNothing())
      .executeTakeFirstOrThrow();
    added += Number(numInsertedOrUpdatedRows);
    advance(batch.length);
  }
  return added;
}

export async function writeRecords(
  tx: Queries,
  records: CheckedRecords,
): Promise<{ newMessages: number }> {
  await checkLinks(tx, records);
  await writeSettings(tx, records.settings);
  await writeUsers(tx, records.users);
  await writeFamilies(tx, records.families);
  await writeResidents(tx, records.residents);
  return { newMessages: await addMessages(tx, records.messages) };
}
