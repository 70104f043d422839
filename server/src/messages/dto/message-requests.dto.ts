import {
  LIMITS,
  MESSAGE_KINDS,
  type MessageKind,
  type NewMessage,
} from '@care/contract';
import { PartialType } from '@nestjs/swagger';
import {
  ChoiceField,
  KeyField,
  PatternField,
  TextField,
} from '../../http/fields';
import { MessageContentDto } from './message-content.dto';
import {
  CursorField,
  EarlierIdsField,
  MessageIdField,
  TimeField,
  VersionField,
} from './message-fields';

const VIEWS = ['review', 'handled', 'mine', 'unseen'] as const;

export class MessageListQueryDto {
  @ChoiceField(VIEWS) view!: (typeof VIEWS)[number];
  @TextField(LIMITS.searchCharacters, {
    optional: true,
    description: 'With `handled`: words of the text, author or resident',
  })
  q?: string;
  @CursorField() after?: string;
  @CursorField() before?: string;
}

export class SubmissionDto extends MessageContentDto implements NewMessage {
  @MessageIdField() id!: string;
  @KeyField() settingId!: string;
  @KeyField() authorId!: string;
  @ChoiceField(MESSAGE_KINDS) kind!: MessageKind;
  @KeyField({ optional: true, description: 'Personal messages only' })
  familyId?: string | null;
  @TimeField() createdAt!: string;
  @MessageIdField({
    optional: true,
    description: "The author's own message that this one corrects",
  })
  replaces?: string | null;
  @EarlierIdsField({
    optional: true,
    description: 'The earlier members of a chain of corrections',
  })
  alsoReplaces?: string[] | null;
  @MessageIdField({
    optional: true,
    description: 'The message that this one copies to another family',
  })
  copyOf?: string | null;
}

export class ApprovalDto {
  @VersionField() version?: number | null;
}

export class RejectionDto extends ApprovalDto {
  @TextField(LIMITS.rejectReasonCharacters, { optional: true })
  reason?: string | null;
}

export class RemovalQueryDto {
  @PatternField(/^[1-9]\d{0,8}$/, 'must be a whole number from 1', {
    optional: true,
    description: 'The version that the caller read',
  })
  version?: string;
}

export class EditDto extends PartialType(MessageContentDto) {
  @VersionField() version?: number | null;
}
