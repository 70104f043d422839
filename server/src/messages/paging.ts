// Lists are paged by the (time, id) of the last row, so rows that come or go between pages cause no repeat and no gap.

import { LIMITS, type Page } from '@care/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { MessageRow, Tables } from '../database/tables';

export type Messages<Row> = SelectQueryBuilder<Tables, 'messages', Row>;

export interface Position {
  time: string;
  id: string;
}

/** The review queue's cursors say more after the id. */
type Cursor = Position & { more?: string };

/** Positions beyond every message, from which a first page starts. */
export const NEWEST: Position = { time: '~', id: '' };
export const OLDEST: Position = { time: '', id: '' };

export type TimeColumn = 'publishedAt' | 'submittedAt' | 'handledAt';

const CURSOR_TEXT =
  /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z) ([\da-f-]{36})(?: ([\w:. -]+))?$/;

/** Null for anything that is not a cursor of ours. */
export function positionOf(cursor: string): Cursor | null {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, time, id, more] = CURSOR_TEXT.exec(text) ?? [];
  return time && id ? { time, id, more } : null;
}

/** Where a page starts, from a cursor that its DTO has checked. */
export const startAt = (cursor: string | undefined, first: Position): Cursor =>
  (cursor && positionOf(cursor)) || first;

/** One row more than a page, which tells whether another page follows. */
const PAGE_LIMIT = sql.lit(LIMITS.pageSize + 1);

const FOLLOWS = { asc: sql`>`, desc: sql`<` };

/** The page that follows a position, newest first unless the order is `asc`. */
export const pageFrom = <Row>(
  messages: Messages<Row>,
  column: TimeColumn,
  { time, id }: Position,
  order: keyof typeof FOLLOWS = 'desc',
) =>
  messages
    .where(
      sql<SqlBool>`(${sql.ref(column)}, id) ${FOLLOWS[order]} (${time}, ${id})`,
    )
    .orderBy(column, order)
    .orderBy('id', order)
    .limit(PAGE_LIMIT);

export function toPage<
  Column extends TimeColumn,
  Row extends Pick<MessageRow, 'id' | Column>,
>(
  rows: Row[],
  column: Column,
  moreOf: (last: Row) => string[] = () => [],
): Page<Row> {
  const items = rows.slice(0, LIMITS.pageSize);
  const last = rows.length > items.length && items.at(-1);
  const next = last
    ? Buffer.from([last[column], last.id, ...moreOf(last)].join(' ')).toString(
        'base64url',
      )
    : null;
  return { items, next };
}
