import { sql, type SqlBool } from 'kysely';
import type { Queries } from '../database/engine';
import { MESSAGE_COLUMNS } from './message-row';

const READ_COLUMNS = MESSAGE_COLUMNS.filter(name => name !== 'searchText');

/** Names the columns: PostgreSQL refuses a prepared `select *` once a migration adds one. */
export const selectMessages = (db: Queries) =>
  db.selectFrom('messages').select(READ_COLUMNS);

export const findMessage = (db: Queries, { id }: { id: string }) =>
  selectMessages(db).where('id', '=', id);

export const IS_WAITING = sql<SqlBool>`messages.status = 'pending_review'`;

/** Spelled as in the index `unseenBadNews`, or SQLite would not use that index. */
export const IS_TURNED_DOWN_UNSEEN = sql<SqlBool>`status in ('rejected', 'removed') and "rejectionSeen" = 0`;
