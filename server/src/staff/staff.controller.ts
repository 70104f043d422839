import { Controller, Get } from '@nestjs/common';
import type { SignedInStaff } from '../access/callers';
import { Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { StaffUserDto } from './dto/staff-user.dto';
import { StaffService } from './staff.service';

@Controller()
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get('me')
  @OpenTo('signed_in')
  @Replies('The signed-in user, with active memberships', StaffUserDto)
  me(@Caller() { userId }: SignedInStaff) {
    return this.staff.describe(userId);
  }
}
