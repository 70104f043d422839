// A correction names the earlier members of its chain, and of a chain at most one message is ever waiting or live.
// The caller holds the locks of all their ids.

import { statusOnSubmit, type NewMessage } from '@care/contract';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { changeStatus } from './message-changes';
import { IS_TURNED_DOWN_UNSEEN, selectMessages } from './message-queries';
import { ID_ONLY, newMessageRow } from './message-row';

export const earlierIdsOf = (sent: NewMessage): string[] => [
  ...new Set([sent.replaces ?? [], sent.alsoReplaces ?? []].flat()),
];

/** The earlier messages, newest first. For one that has not arrived, an id-only row is stored, which keeps it from arriving later. */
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

/** A rejection or removal that has been corrected needs no more attention from its author. */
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

/** What a correction takes over from the messages before it. */
export interface Inherited {
  /** The reason that was last given against them. */
  reason: string | null;
  isUrgent: boolean;
  copyOf: string | null;
}

/**
 * A correction must not publish at once over a rejection or removal that its author has not seen. The refusal tells her,
 * but may be lost. Her app then repeats the refused id or names it as an earlier version, so only a correction that
 * does neither shows that she has read the refusal.
 */
async function refusalIfUnseen(
  tx: Queries,
  correctionId: string,
  earlierIds: string[],
): Promise<ApiError | null> {
  const unseen = await tx
    .updateTable('messages')
    .set({ refusedCorrection: correctionId })
    .where('id', 'in', earlierIds)
    .where(IS_TURNED_DOWN_UNSEEN)
    .where(eb =>
      eb.or([
        eb('refusedCorrection', 'is', null),
        eb('refusedCorrection', 'in', [correctionId, ...earlierIds]),
      ]),
    )
    .returning(['status', 'rejectReason', 'removeReason'])
    .executeTakeFirst();
  if (!unseen) return null;
  const reason = unseen.rejectReason ?? unseen.removeReason ?? undefined;
  const why = reason === undefined ? '' : ` Reason: ${reason}`;
  return new ApiError('original_removed', {
    message: `An administrator has ${unseen.status} the message that this corrects.${why}`,
    reason,
  });
}

/** Makes way for a new correction, or throws a refusal. `original_removed` is returned instead, because what it wrote must be committed. */
export async function replaceEarlier(
  tx: Queries,
  author: SettingMember,
  correctionId: string,
  earlierIds: string[],
): Promise<Inherited | ApiError> {
  const rows = await rowsOf(tx, author, earlierIds);
  if (rows.some(row => row.status === 'published'))
    throw new ApiError('original_published');
  if (rows.some(row => row.replacedBy && !earlierIds.includes(row.replacedBy)))
    throw new ApiError('already_replaced');
  const refusal =
    statusOnSubmit(author.role) === 'published' &&
    (await refusalIfUnseen(tx, correctionId, earlierIds));
  if (refusal) return refusal;

  await markReplaced(tx, author, rows, correctionId);
  const stored = rows.filter(
    row => row.settingId === author.settingId && row.idOnly === 0,
  );
  const reasons = stored.map(
    row => row.rejectReason ?? row.removeReason ?? row.earlierReason,
  );
  const [latest] = stored;
  return {
    reason: reasons.find(reason => reason !== null) ?? null,
    isUrgent: stored.some(row => row.urgentAt !== null),
    copyOf: latest ? (latest.copyOf ?? latest.id) : null,
  };
}

/** For a message that arrives after its own correction. It may name earlier versions that the correction did not know of. */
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
