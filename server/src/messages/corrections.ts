// A correction names the earlier members of its chain, and of a chain at most one message is ever waiting or live.
// The caller holds the locks of all their ids.

import type { NewMessage } from '@care/contract';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { changeStatus } from './message-changes';
import { selectMessages } from './message-queries';
import { ID_ONLY, newMessageRow } from './message-row';

export const earlierIdsOf = (sent: NewMessage): string[] => [
  ...new Set([sent.replaces ?? [], sent.alsoReplaces ?? []].flat()),
];

/** Newest first. One that has not arrived gets a row that keeps its id, so that it never can. */
async function rowsOf(
  tx: Queries,
  author: SettingMember,
  ids: string[],
): Promise<MessageRow[]> {
  const createdAt = timestamp();
  const reserved = ids.map(id => ({
    ...newMessageRow({
      id,
      settingId: author.settingId,
      authorId: author.userId,
      authorName: '',
      status: 'removed',
      createdAt,
    }),
    ...ID_ONLY,
  }));
  await tx
    .insertInto('messages')
    .values(reserved)
    .onConflict(known => known.column('id').doNothing())
    .execute();
  const rows = await selectMessages(tx)
    .where('id', 'in', ids)
    .orderBy('submittedAt', 'desc')
    .execute();
  if (rows.every(row => row.authorId === author.userId)) return rows;
  throw new ApiError('forbidden', {
    message: 'Only its author can correct a message',
  });
}

/** A rejection or removal that has been corrected is no news any more. */
async function markReplaced(
  tx: Queries,
  author: SettingMember,
  rows: MessageRow[],
  replacedBy: string,
): Promise<void> {
  for (const row of rows)
    if (row.status === 'pending_review')
      await changeStatus(tx, row, author, 'withdraw');
  const ids = rows.map(row => row.id);
  await tx
    .updateTable('messages')
    .set({ replacedBy, rejectionSeen: 1 })
    .where('id', 'in', ids)
    .execute();
}

/** Makes way for a new correction, or refuses it. Returns the reason that was last given against the chain. */
export async function replaceEarlier(
  tx: Queries,
  author: SettingMember,
  correctionId: string,
  earlierIds: string[],
): Promise<string | null> {
  if (earlierIds.length === 0) return null;
  const rows = await rowsOf(tx, author, earlierIds);
  if (rows.some(row => row.status === 'published'))
    throw new ApiError('original_published');
  if (rows.some(row => row.replacedBy && !earlierIds.includes(row.replacedBy)))
    throw new ApiError('already_replaced');
  await markReplaced(tx, author, rows, correctionId);
  const reasons = rows
    .filter(row => row.settingId === author.settingId)
    .map(row => row.rejectReason ?? row.removeReason ?? row.earlierReason);
  return reasons.find(reason => reason !== null) ?? null;
}

/** For a member that arrives after its correction, and may name earlier ones that the correction did not. */
export async function extendChain(
  tx: Queries,
  author: SettingMember,
  correctionId: string,
  earlierIds: string[],
): Promise<void> {
  const rows = (await rowsOf(tx, author, earlierIds)).filter(
    ({ id, status, replacedBy }) =>
      id !== correctionId && status !== 'published' && replacedBy === null,
  );
  if (rows.length > 0) await markReplaced(tx, author, rows, correctionId);
}
