import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import type { SettingMember } from '../access/callers';
import { Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { MessagePageDto } from '../messages/dto/staff-message.dto';
import { WallQueryDto } from './dto/wall-requests.dto';
import { WallsService } from './walls.service';

const sendJson = (response: Response, text: string) =>
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .end(text);

@Controller('walls')
export class WallsController {
  constructor(private readonly walls: WallsService) {}

  @Get('community')
  @OpenTo('take_part')
  @Replies('Published messages to all, newest first', MessagePageDto)
  async community(
    @Caller() { settingId }: SettingMember,
    @Query() query: WallQueryDto,
    @Res() response: Response,
  ) {
    sendJson(response, await this.walls.community(settingId, query));
  }

  @Get('family/:familyId')
  @OpenTo('take_part')
  @Replies("A family's published personal messages", MessagePageDto)
  async family(
    @Caller() { settingId }: SettingMember,
    @Param('familyId') familyId: string,
    @Query() query: WallQueryDto,
    @Res() response: Response,
  ) {
    sendJson(response, await this.walls.family(settingId, familyId, query));
  }
}
