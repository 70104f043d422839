// The review queue: urgent messages first, then the others, each oldest first.
// A mark moves a message forward, where the reader of a later page would miss it. So a cursor keeps the time of the last
// mark that its first page knew, and a message that is marked after that keeps its old place in those pages.

import type { Page } from '@care/contract';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { IS_WAITING, selectMessages } from './message-queries';
import { OLDEST, pageFrom, startAt, toPage, type Position } from './paging';

type Part = 'urgent' | 'others';
const NO_MARK = '0';

type QueueArgs = Position & { settingId: string; lastMark: string };

export const findLastMark = (
  db: Queries,
  { settingId }: { settingId: string },
) =>
  db
    .selectFrom('messages')
    .select(eb => eb.fn.max('urgentAt').as('at'))
    .where('settingId', '=', settingId)
    .where(IS_WAITING)
    .where('urgentAt', 'is not', null);

function waitingAfter(db: Queries, args: QueueArgs) {
  const waiting = selectMessages(db)
    .where('settingId', '=', args.settingId)
    .where(IS_WAITING);
  return pageFrom(waiting, 'submittedAt', args, 'asc');
}

export const listUrgent = (db: Queries, args: QueueArgs) =>
  waitingAfter(db, args)
    .select(sql.lit<Part>('urgent').as('part'))
    .where('urgentAt', '<=', args.lastMark);

export const listOthers = (db: Queries, args: QueueArgs) =>
  waitingAfter(db, args)
    .select(sql.lit<Part>('others').as('part'))
    .where(eb => eb('urgentAt', 'is', null).or('urgentAt', '>', args.lastMark));

export async function reviewQueuePage(
  database: Database,
  settingId: string,
  after?: string,
): Promise<Page<MessageRow>> {
  const { time, id, more } = startAt(after, OLDEST);
  const [part = 'urgent', knownMark] = more?.split(' ') ?? [];
  const lastMark =
    knownMark ??
    (await database.runPrepared(findLastMark, { settingId }))[0]?.at ??
    NO_MARK;
  const read = (list: typeof listUrgent, from: Position) =>
    database.runPrepared(list, { ...from, settingId, lastMark });
  const parts = await Promise.all(
    part === 'urgent'
      ? [read(listUrgent, { time, id }), read(listOthers, OLDEST)]
      : [read(listOthers, { time, id })],
  );
  return toPage(parts.flat(), 'submittedAt', last => [last.part, lastMark]);
}
