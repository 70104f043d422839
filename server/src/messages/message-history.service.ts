import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageEventRow } from '../database/tables';

export interface HistoryEntry {
  action: 'submit' | MessageEventRow['action'];
  actorId: string;
  actorName: string;
  at: string;
  /** Edits only. */
  textBefore: string | null;
}

/** The record of who did what to a message. */
@Injectable()
export class MessageHistoryService {
  constructor(private readonly database: Database) {}

  /** Call it in the transaction that makes the change, with the message locked. */
  async record(
    tx: Queries,
    event: Omit<MessageEventRow, 'step'>,
  ): Promise<void> {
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
  async entriesOf(messageId: string): Promise<HistoryEntry[] | null> {
    const id = messageId.toLowerCase();
    const submission = await this.database.read
      .selectFrom('messages')
      .select([
        'authorId as actorId',
        'authorName as actorName',
        'submittedAt as at',
      ])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!submission) return null;
    const events = await this.database.read
      .selectFrom('messageEvents')
      .select(['action', 'actorId', 'actorName', 'at', 'textBefore'])
      .where('messageId', '=', id)
      .orderBy('step')
      .execute();
    return [{ action: 'submit', ...submission, textBefore: null }, ...events];
  }
}
