import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';

/** Named one by one: PostgreSQL refuses a prepared `select *` once a migration adds a column. */
export const MESSAGE_COLUMNS = [
  'id',
  'settingId',
  'authorId',
  'authorName',
  'kind',
  'familyId',
  'text',
  'media',
  'status',
  'rejectReason',
  'version',
  'createdAt',
  'submittedAt',
  'publishedAt',
  'editedBy',
  'editedAt',
  'handledBy',
  'rejectionSeen',
] as const satisfies (keyof MessageRow)[];

export const selectMessages = (db: Queries) =>
  db.selectFrom('messages').select(MESSAGE_COLUMNS);

export const findMessage = (db: Queries, { id }: { id: string }) =>
  selectMessages(db).where('id', '=', id);
