import {
  HISTORY_ACTIONS,
  MESSAGE_KINDS,
  MESSAGE_STATUSES,
  PHOTO_CONSENTS,
  RESIDENT_STATUSES,
  type HistoryAction,
  type HistoryEntry,
  type PhotoConsent,
  type MessageKind,
  type MessageStatus,
  type NoteRecipients,
  type Recipient,
  type ResidentStatus,
  type StaffMessage,
  type UrgentReply,
} from '@care/contract';
import { ApiProperty, OmitType } from '@nestjs/swagger';
import { OneOf, PageOf, TextOrNull } from '../../http/reply-fields';
import { MediaRefDto } from '../../media/dto/photo.dto';
import { MessageContentDto } from './message-content.dto';

class RecipientDto implements Recipient {
  @ApiProperty() id!: string;
  @ApiProperty() name!: string;
  @ApiProperty() familyId!: string;
  @TextOrNull() knownAs!: string | null;
  @TextOrNull() room!: string | null;
  @OneOf(PHOTO_CONSENTS) photoConsent!: PhotoConsent;
  @OneOf(RESIDENT_STATUSES) status!: ResidentStatus;
  @ApiProperty({ type: Boolean, required: false }) unlinked?: true;
}

export class StaffMessageDto
  extends OmitType(MessageContentDto, ['media'])
  implements StaffMessage
{
  @ApiProperty({ format: 'uuid' }) id!: string;
  @ApiProperty() settingId!: string;
  @ApiProperty() authorId!: string;
  @ApiProperty() authorName!: string;
  @OneOf(MESSAGE_KINDS) kind!: MessageKind;
  @TextOrNull() familyId!: string | null;
  @ApiProperty({ required: false }) recipient?: RecipientDto;
  @ApiProperty({ type: [MediaRefDto] }) media!: MediaRefDto[];
  @OneOf(MESSAGE_STATUSES) status!: MessageStatus;
  @TextOrNull() rejectReason!: string | null;
  @TextOrNull() removeReason!: string | null;
  @TextOrNull() earlierReason!: string | null;
  @TextOrNull('uuid') replaces!: string | null;
  @TextOrNull('uuid') replacedBy!: string | null;
  @TextOrNull('uuid') copyOf!: string | null;
  @ApiProperty() urgent!: boolean;
  @ApiProperty() beforeRestore!: boolean;
  @ApiProperty() version!: number;
  @ApiProperty({ format: 'date-time' }) createdAt!: string;
  @ApiProperty({ format: 'date-time' }) submittedAt!: string;
  @TextOrNull('date-time') publishedAt!: string | null;
  @TextOrNull() editedBy!: string | null;
  @TextOrNull() editedByName!: string | null;
  @TextOrNull('date-time') editedAt!: string | null;
  @TextOrNull() handledBy!: string | null;
  @TextOrNull() handledByName!: string | null;
  @TextOrNull('date-time') handledAt!: string | null;
  @ApiProperty() rejectionSeen!: boolean;
}

export class MessagePageDto extends PageOf(StaffMessageDto) {}

export class UrgentReplyDto extends StaffMessageDto implements UrgentReply {
  @ApiProperty({ type: [String], nullable: true }) emailTo!: string[] | null;
  @ApiProperty() emailInMinutes!: number;
}

export class NoteRecipientsDto implements NoteRecipients {
  @ApiProperty({ type: [String] }) familyIds!: string[];
}

class HistoryEntryDto implements HistoryEntry {
  @OneOf(HISTORY_ACTIONS) action!: HistoryAction;
  @ApiProperty() actorId!: string;
  @ApiProperty() actorName!: string;
  @ApiProperty({ format: 'date-time' }) at!: string;
  @TextOrNull() textBefore!: string | null;
  @ApiProperty() photosRemoved!: number;
  @ApiProperty() photosAdded!: number;
}

export class HistoryDto {
  @ApiProperty({ type: [HistoryEntryDto] }) items!: HistoryEntryDto[];
}
