// A message's row: how one is built, and how it becomes the API's message.

import type {
  MediaRef,
  MessageContent,
  Recipient,
  StaffMessage,
} from '@care/contract';
import type { MessageRow } from '../database/tables';
import { searchTextOf } from './search-text';

export const photosOf = ({ media }: Pick<MessageRow, 'media'>): MediaRef[] =>
  JSON.parse(media) as MediaRef[];

export type NewMessageRow = MessageRow & { searchText: string };

export type NewMessageFields = Pick<
  MessageRow,
  'id' | 'settingId' | 'authorId' | 'authorName' | 'status' | 'createdAt'
> &
  Partial<Omit<MessageRow, 'kind' | 'media'> & MessageContent>;

/** Every row starts here, whether it is sent, imported or made up. */
export function newMessageRow(fields: NewMessageFields): NewMessageRow {
  const { status, createdAt, familyId = null, publishedAt = null } = fields;
  const { submittedAt = createdAt, text = '', authorName } = fields;
  const waits = status === 'pending_review';
  return {
    id: fields.id,
    settingId: fields.settingId,
    authorId: fields.authorId,
    authorName,
    kind: familyId === null ? 'all' : 'personal',
    familyId,
    text,
    searchText: searchTextOf({ text, authorName }),
    media: JSON.stringify(fields.media ?? []),
    status,
    rejectReason: fields.rejectReason ?? null,
    removeReason: fields.removeReason ?? null,
    earlierReason: fields.earlierReason ?? null,
    replaces: fields.replaces ?? null,
    replacedBy: fields.replacedBy ?? null,
    copyOf: fields.copyOf ?? null,
    urgentAt: fields.urgentAt ?? null,
    beforeRestore: fields.beforeRestore ?? 0,
    version: fields.version ?? 1,
    createdAt,
    submittedAt,
    publishedAt,
    editedBy: fields.editedBy ?? null,
    editedByName: fields.editedByName ?? null,
    editedAt: fields.editedAt ?? null,
    handledBy: fields.handledBy ?? null,
    handledByName: fields.handledByName ?? null,
    handledAt: waits ? null : (fields.handledAt ?? publishedAt ?? submittedAt),
    rejectionSeen: fields.rejectionSeen ?? 0,
    statusVersion: fields.statusVersion ?? 1,
    idOnly: 0,
  };
}

/** What a row holds when it only keeps its id from being used. No list shows it. */
export const ID_ONLY = {
  text: '',
  searchText: '',
  media: '[]',
  idOnly: 1,
  status: 'removed',
  authorName: '',
  kind: 'all',
  familyId: null,
  rejectReason: null,
  removeReason: null,
  earlierReason: null,
  editedBy: null,
  editedByName: null,
  handledBy: null,
  handledByName: null,
  handledAt: null,
  urgentAt: null,
  rejectionSeen: 1,
} as const satisfies Partial<NewMessageRow>;

/** Only for the names of its fields. */
const EMPTY_ROW = newMessageRow({} as NewMessageFields);

export const MESSAGE_COLUMNS = Object.keys(
  EMPTY_ROW,
) as (keyof NewMessageRow)[];

/** Field by field, which V8 runs several times faster than a spread that replaces some. */
export const toStaffMessage = (
  row: MessageRow,
  recipient?: Recipient,
): StaffMessage => ({
  id: row.id,
  settingId: row.settingId,
  authorId: row.authorId,
  authorName: row.authorName,
  kind: row.kind,
  familyId: row.familyId,
  recipient,
  text: row.text,
  media: photosOf(row),
  status: row.status,
  rejectReason: row.rejectReason,
  removeReason: row.removeReason,
  earlierReason: row.earlierReason,
  replaces: row.replaces,
  replacedBy: row.replacedBy,
  copyOf: row.copyOf,
  urgent: row.urgentAt !== null,
  beforeRestore: row.beforeRestore === 1,
  version: row.version,
  createdAt: row.createdAt,
  submittedAt: row.submittedAt,
  publishedAt: row.publishedAt,
  editedBy: row.editedBy,
  editedByName: row.editedByName,
  editedAt: row.editedAt,
  handledBy: row.handledBy,
  handledByName: row.handledByName,
  handledAt: row.handledAt,
  rejectionSeen: row.rejectionSeen === 1,
});
