// The one way by which the operator's records reach the database.
import { sql, type Insertable } from 'kysely';
import { timestamp } from '../../common/time';
import type { Queries } from '../../database/engine';
import type { Flag, MessageRow, Tables } from '../../database/tables';
import { newMessageRow } from '../../messages/message-row';
import { recordDepartures } from '../../residents/departures';
import { progressOf } from '../terminal';
import { batchesOf, selectByKeys } from '../../database/batches';
import { checkLinks } from './check-links';
import type { Checked, CheckedRecords } from './check-records';
import { consentColumns, narrowingNotes, narrowsConsent } from './consent';
import { randomFamilyCode } from './family-code';
import { addMarks, markOf } from './marks';

const asFlag = (value: boolean): Flag => (value ? 1 : 0);

/** Inserts rows or replaces them by id. Columns that the rows lack, such as photos and passwords, keep their values. */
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
    contributorSeesCodes: asFlag(setting.contributorSeesCodes ?? true),
  }));
  await upsert(tx, 'careSettings', rows);
}

async function writeUsers(
  tx: Queries,
  users: Checked<'users'>[],
): Promise<void> {
  for (const batch of batchesOf(users)) {
    const ids = batch.map(({ id }) => id);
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

/** Returns what the operator should know about consents that have narrowed. */
async function writeResidents(
  tx: Queries,
  residents: Checked<'residents'>[],
): Promise<string[]> {
  const stored = await selectByKeys(
    residents.map(({ id }) => id),
    ids =>
      tx
        .selectFrom('residents')
        .select([
          'id',
          'familyCode',
          'deactivatedAt',
          'addedAt',
          'photoConsent',
          'photoConsentRecorded',
          'photoConsentSince',
        ])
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
      ...consentColumns(resident.photoConsent ?? 'not_recorded', before, now),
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

  const departed: string[] = [];
  const replacedCodes: string[] = [];
  const narrowed: typeof rows = [];
  for (const row of rows) {
    const before = earlier.get(row.id);
    if (row.deactivatedAt && !before?.deactivatedAt) departed.push(row.id);
    if (before && before.familyCode !== row.familyCode)
      replacedCodes.push(markOf(row.settingId, before.familyCode));
    if (before && narrowsConsent(before.photoConsent, row.photoConsent))
      narrowed.push(row);
  }
  await recordDepartures(tx, departed);
  await addMarks(tx, 'replaced_code', replacedCodes);
  return narrowingNotes(tx, narrowed);
}

/** Copies each field by name, which is several times faster than spreading the message. */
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
    // Their authors need not be told of an earlier system's rejections and removals.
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
): Promise<{ newMessages: number; notes: string[] }> {
  await checkLinks(tx, records);
  await writeSettings(tx, records.settings);
  await writeUsers(tx, records.users);
  await writeFamilies(tx, records.families);
  const notes = await writeResidents(tx, records.residents);
  return { notes, newMessages: await addMessages(tx, records.messages) };
}
