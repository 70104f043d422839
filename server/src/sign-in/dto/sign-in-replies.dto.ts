import type { SignInReply } from '@care/contract';
import { ApiProperty } from '@nestjs/swagger';
import { StaffUserDto } from '../../staff/dto/staff-user.dto';

export class AccessTokenDto {
  @ApiProperty({ description: 'Lasts 15 minutes' }) accessToken!: string;
}

export class SignInReplyDto extends AccessTokenDto implements SignInReply {
  @ApiProperty({ description: 'Lasts 30 days from its last use' })
  refreshToken!: string;
  @ApiProperty() user!: StaffUserDto;
}
