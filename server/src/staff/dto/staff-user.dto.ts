import {
  ROLES,
  type Membership,
  type Role,
  type StaffUser,
} from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { OneOf } from '../../http/reply-fields';

class MembershipDto implements Membership {
  @ApiProperty() userId!: string;
  @ApiProperty() settingId!: string;
  @ApiProperty() settingName!: string;
  @OneOf(ROLES) role!: Role;
  @ApiProperty() active!: boolean;
  @ApiProperty() pendingCount!: number;
  @ApiProperty() unseenRejections!: number;
  @ApiProperty({ type: [String] }) approverNames!: string[];
  @ApiProperty() seesFamilyCodes!: boolean;
  @ApiProperty() feedPaused!: boolean;
}

export class StaffUserDto implements StaffUser {
  @ApiProperty() id!: string;
  @ApiProperty() email!: string;
  @ApiProperty() displayName!: string;
  @ApiProperty({ type: [MembershipDto] }) memberships!: MembershipDto[];
}
