import { Controller, Get, Param, Query } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { MessagePageDto } from '../messages/dto/staff-message.dto';
import { WallQueryDto } from './dto/wall-requests.dto';
import { WallsService } from './walls.service';

@Controller('walls')
export class WallsController {
  constructor(private readonly walls: WallsService) {}

  @Get('community')
  @OpenTo('take_part')
  @Replies('Published messages to all, newest first', MessagePageDto)
  community(
    @Caller() { settingId }: SettingMember,
    @Query() query: WallQueryDto,
  ) {
    return this.walls.community(settingId, query);
  }

  @Get('family/:familyId')
  @OpenTo('take_part')
  @Replies("A family's published personal messages", MessagePageDto)
  family(
    @Caller() { settingId }: SettingMember,
    @Param('familyId') familyId: string,
    @Query() query: WallQueryDto,
  ) {
    return this.walls.family(settingId, familyId, query);
  }
}
