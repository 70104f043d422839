import { can } from '@care/contract';
import type { SettingMember } from '../access/callers';
import { ApiError } from '../common/api-error';
import type { MessageRow } from '../database/tables';

const mayRead = (member: SettingMember, row: MessageRow): boolean =>
  row.settingId === member.settingId &&
  row.idOnly === 0 &&
  (row.status === 'published' ||
    row.authorId === member.userId ||
    can(member.role, 'moderate'));

/** A message that is hidden from the member is refused like one that does not exist. */
export function readableBy(
  member: SettingMember,
  row: MessageRow | undefined,
): MessageRow {
  if (row && mayRead(member, row)) return row;
  throw new ApiError('not_found');
}

export function refuseUnlessAuthor(
  member: SettingMember,
  row: MessageRow,
): void {
  if (row.authorId !== member.userId)
    throw new ApiError('forbidden', {
      message: 'Only the author of a message can do this',
    });
}
