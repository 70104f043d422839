import { Controller, Get, Param, Query } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { ResidentDto, RosterDto } from './dto/resident.dto';
import { RosterQueryDto } from './dto/roster-query.dto';
import { ResidentsService } from './residents.service';

@Controller('residents')
export class ResidentsController {
  constructor(private readonly residents: ResidentsService) {}

  @Get()
  @OpenTo('take_part')
  @Replies('The whole roster, or all who match', RosterDto)
  async roster(
    @Caller() member: SettingMember,
    @Query() query: RosterQueryDto,
  ) {
    return { items: await this.residents.search(member, query) };
  }

  @Get(':id')
  @OpenTo('take_part')
  @Replies("A resident's profile", ResidentDto)
  profile(@Caller() member: SettingMember, @Param('id') id: string) {
    return this.residents.profile(member, id);
  }
}
