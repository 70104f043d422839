import type { MediaRef, Recipient, StaffMessage } from '@care/contract';
import type { MessageRow } from '../database/tables';

export const photosOf = ({ media }: Pick<MessageRow, 'media'>): MediaRef[] =>
  JSON.parse(media) as MediaRef[];

export const toStaffMessage = (
  row: MessageRow,
  recipient?: Recipient,
): StaffMessage => ({
  ...row,
  media: photosOf(row),
  rejectionSeen: row.rejectionSeen === 1,
  recipient,
});
