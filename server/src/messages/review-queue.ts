// The review queue: urgent messages first, then the others, each oldest first.
// A mark moves a message forward, where the reader of a later page would miss it. So a cursor keeps the time of the last
// mark that its first page knew, and a message that is marked after that keeps its old place in those pages.

import type { Page } from '@care/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { IS_WAITING, selectMessages } from './message-queries';
import { OLDEST, PAGE_LIMIT, startAt, toPage, type Position } from './paging';

type Part = '1-urgent' | '2-other';
const NO_MARK = '0';

const findLastMark = (db: Queries, { settingId }: { settingId: string }) =>
  db
    .selectFrom('messages')
    .select(eb => eb.fn.max('urgentAt').as('at'))
    .where('settingId', '=', settingId)
    .where(IS_WAITING);

export function listReviewQueue(
  db: Queries,
  args: Position & { settingId: string; part: string; lastMark: string },
) {
  const part = sql<Part>`case when "urgentAt" <= ${args.lastMark} then '1-urgent' else '2-other' end`;
  return selectMessages(db)
    .select(part.as('part'))
    .where('settingId', '=', args.settingId)
    .where(IS_WAITING)
    .where(
      sql<SqlBool>`(${part}, "submittedAt", id) > (${args.part}, ${args.time}, ${args.id})`,
    )
    .orderBy('part')
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(PAGE_LIMIT);
}

export async function reviewQueuePage(
  database: Database,
  settingId: string,
  after?: string,
): Promise<Page<MessageRow>> {
  const { time, id, more } = startAt(after, OLDEST);
  const [part = '1-urgent', knownMark] = more?.split(' ') ?? [];
  const lastMark =
    knownMark ??
    (await database.runPrepared(findLastMark, { settingId }))[0]?.at ??
    NO_MARK;
  const args = { time, id, settingId, part, lastMark };
  const rows = await database.runPrepared(listReviewQueue, args);
  return toPage(rows, 'submittedAt', last => [last.part, lastMark]);
}
