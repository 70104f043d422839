import type { LiveSignIn, SignInReply } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import {
  MembershipTermsDto,
  StaffUserDto,
} from '../../staff/dto/staff-user.dto';

export class AccessTokenDto {
  @ApiProperty({ description: 'Lasts 15 minutes' }) accessToken!: string;
}

export class SignInReplyDto extends AccessTokenDto implements SignInReply {
  @ApiProperty({ description: 'Lasts 30 days from its last use' })
  refreshToken!: string;
  @ApiProperty() user!: StaffUserDto;
}

class LiveSignInDto implements LiveSignIn {
  @ApiProperty() signInId!: string;
  @ApiProperty({ type: [MembershipTermsDto] })
  memberships!: MembershipTermsDto[];
}

export class LiveSignInsDto {
  @ApiProperty({
    type: [LiveSignInDto],
    description: 'A sign-in that has ended is left out',
  })
  signIns!: LiveSignInDto[];
}
