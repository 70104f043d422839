// The record of who did what to a message.

import type { HistoryEntry } from '@care/contract';
import type { Insertable } from 'kysely';
import type { Queries } from '../database/engine';
import type { MessageEventRow } from '../database/tables';

export type NewEvent = Omit<Insertable<MessageEventRow>, 'step'>;

const NO_EDIT = { textBefore: null, photosRemoved: 0, photosAdded: 0 };

/** Call it in the transaction that makes the change, with the message locked. */
export async function recordEvent(tx: Queries, event: NewEvent): Promise<void> {
  const step = tx
    .selectFrom('messageEvents')
    .select(eb => eb(eb.fn.countAll<number>(), '+', 1).as('step'))
    .where('messageId', '=', event.messageId);
  await tx
    .insertInto('messageEvents')
    .values({ ...event, step })
    .execute();
}

/** Oldest first; null if there is no such message. */
export async function historyOf(
  db: Queries,
  messageId: string,
): Promise<HistoryEntry[] | null> {
  const id = messageId.toLowerCase();
  const submission = await db
    .selectFrom('messages')
    .select([
      'authorId as actorId',
      'authorName as actorName',
      'submittedAt as at',
    ])
    .where('id', '=', id)
    .where('idOnly', '=', 0)
    .executeTakeFirst();
  if (!submission) return null;
  const events = await db
    .selectFrom('messageEvents')
    .select(['action', 'actorId', 'actorName', 'at'])
    .select(['textBefore', 'photosRemoved', 'photosAdded'])
    .where('messageId', '=', id)
    .orderBy('step')
    .execute();
  return [{ action: 'submit', ...submission, ...NO_EDIT }, ...events];
}
