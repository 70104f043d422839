import type { MediaRef, Recipient, StaffMessage } from '@care/contract';
import type { MessageRow } from '../database/tables';

export const photosOf = ({ media }: Pick<MessageRow, 'media'>): MediaRef[] =>
  JSON.parse(media) as MediaRef[];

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
  version: row.version,
  createdAt: row.createdAt,
  submittedAt: row.submittedAt,
  publishedAt: row.publishedAt,
  editedBy: row.editedBy,
  editedAt: row.editedAt,
  handledBy: row.handledBy,
  rejectionSeen: row.rejectionSeen === 1,
});
