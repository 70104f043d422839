import {
  LIMITS,
  MESSAGE_KINDS,
  type MediaChoice,
  type MessageKind,
  type NewMessage,
} from '@care/contract';
import { ChoiceField, KeyField, TextField } from '../../http/fields';
import {
  CursorField,
  MediaField,
  TimeField,
  UuidField,
  VersionField,
} from './message-fields';

export class MessageParamDto {
  @UuidField() id!: string;
}

export class MessageListQueryDto {
  @ChoiceField(['review', 'mine']) view!: 'review' | 'mine';
  @CursorField() after?: string;
  @CursorField() before?: string;
}

export class SubmissionDto implements NewMessage {
  @UuidField() id!: string;
  @KeyField() settingId!: string;
  @KeyField() authorId!: string;
  @ChoiceField(MESSAGE_KINDS) kind!: MessageKind;
  @KeyField({ optional: true, description: 'Personal messages only' })
  familyId?: string | null;
  @TextField(LIMITS.messageCharacters) text!: string;
  @MediaField() media!: MediaChoice[];
  @TimeField() createdAt!: string;
}

export class ApprovalDto {
  @VersionField() version?: number | null;
}

export class RejectionDto extends ApprovalDto {
  @TextField(LIMITS.rejectReasonCharacters, { optional: true })
  reason?: string | null;
}

export class EditDto extends ApprovalDto {
  @TextField(LIMITS.messageCharacters, { optional: true })
  text?: string | null;
  @MediaField({ optional: true }) media?: MediaChoice[] | null;
}
