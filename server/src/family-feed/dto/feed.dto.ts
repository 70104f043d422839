import { PickType } from '@nestjs/swagger';
import { PageOf } from '../../http/reply-fields';
import { CursorField } from '../../messages/dto/message-fields';
import { StaffMessageDto } from '../../messages/dto/staff-message.dto';

/** All that families get to see of a message. A new field stays with staff until it is listed here. */
export const FEED_FIELDS = [
  'id',
  'settingId',
  'authorName',
  'kind',
  'familyId',
  'text',
  'media',
  'status',
  'createdAt',
  'submittedAt',
  'publishedAt',
  'editedAt',
] as const;

export class FeedPostDto extends PickType(StaffMessageDto, FEED_FIELDS) {}

export class FeedPageDto extends PageOf(FeedPostDto) {}

export class FeedQueryDto {
  @CursorField() before?: string;
}
