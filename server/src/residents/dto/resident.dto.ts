import {
  PHOTO_CONSENTS,
  RESIDENT_STATUSES,
  type PhotoConsent,
  type Resident,
  type ResidentStatus,
} from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { OneOf, TextOrNull } from '../../http/reply-fields';

export class ResidentDto implements Resident {
  @ApiProperty() id!: string;
  @ApiProperty() settingId!: string;
  @ApiProperty() firstName!: string;
  @ApiProperty() lastName!: string;
  @TextOrNull() knownAs!: string | null;
  @TextOrNull() room!: string | null;
  @TextOrNull() unit!: string | null;
  @OneOf(PHOTO_CONSENTS) photoConsent!: PhotoConsent;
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
}

export class RosterDto {
  @ApiProperty({ type: [ResidentDto] }) items!: ResidentDto[];
}
