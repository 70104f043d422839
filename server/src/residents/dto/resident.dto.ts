import {
  MATCH_FIELDS,
  PHOTO_CONSENTS,
  RESIDENT_STATUSES,
  type PhotoConsent,
  type ResidentStatus,
  type RosterEntry,
  type SearchMatch,
} from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { OneOf, TextOrNull } from '../../http/reply-fields';

class SearchMatchDto implements SearchMatch {
  @OneOf(MATCH_FIELDS) field!: SearchMatch['field'];
  @ApiProperty() text!: string;
  @ApiProperty({ description: 'Nobody truly matches; this name is close' })
  near!: boolean;
}

export class ResidentDto implements RosterEntry {
  @ApiProperty() id!: string;
  @ApiProperty() settingId!: string;
  @ApiProperty() firstName!: string;
  @ApiProperty() lastName!: string;
  @TextOrNull() knownAs!: string | null;
  @TextOrNull() room!: string | null;
  @TextOrNull() unit!: string | null;
  @OneOf(PHOTO_CONSENTS) photoConsent!: PhotoConsent;
  @ApiProperty() photoConsentRecorded!: boolean;
  @TextOrNull('date-time') photoConsentSince!: string | null;
  @TextOrNull('date') birthDate!: string | null;
  @TextOrNull() photoUrl!: string | null;
  @OneOf(RESIDENT_STATUSES) status!: ResidentStatus;
  @ApiProperty({
    required: false,
    description: 'Absent for a contributor who may not see codes',
  })
  familyCode?: string;
  @TextOrNull() familyId!: string | null;
  @ApiProperty({ type: [String] }) memberNames!: string[];
  @TextOrNull('date-time') lastMessageAt!: string | null;
  @ApiProperty() awaitsReview!: boolean;
  @TextOrNull('date-time') addedAt!: string | null;
  @TextOrNull('date-time') codeLastUsedAt!: string | null;
  @ApiProperty() codeNotUsedYet!: boolean;
  @ApiProperty({ required: false, description: 'In replies to `q`' })
  match?: SearchMatchDto;
}

export class RosterDto {
  @ApiProperty({ type: [ResidentDto] }) items!: ResidentDto[];
}
