import {
  ROLES,
  type Membership,
  type MembershipTerms,
  type Role,
  type StaffUser,
} from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { OneOf } from '../../http/reply-fields';

export class MembershipTermsDto implements MembershipTerms {
  @ApiProperty() settingId!: string;
  @OneOf(ROLES) role!: Role;
  @ApiProperty() seesFamilyCodes!: boolean;
  @ApiProperty() lockAfterMinutes!: number;
}

class MembershipDto extends MembershipTermsDto implements Membership {
  @ApiProperty() userId!: string;
  @ApiProperty() settingName!: string;
  @ApiProperty() active!: boolean;
  @ApiProperty() pendingCount!: number;
  @ApiProperty() unseenRejections!: number;
  @ApiProperty() unseenRemovals!: number;
  @ApiProperty({ type: [String] }) approverNames!: string[];
  @ApiProperty() feedPaused!: boolean;
}

export class StaffUserDto implements StaffUser {
  @ApiProperty() id!: string;
  @ApiProperty() email!: string;
  @ApiProperty() displayName!: string;
  @ApiProperty({ type: [MembershipDto] }) memberships!: MembershipDto[];
}
