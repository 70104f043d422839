import { Controller, Get, Param } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { Caller, OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { CareSettingsService } from './care-settings.service';
import { CareSettingDto } from './dto/care-setting.dto';

@Controller('settings')
export class CareSettingsController {
  constructor(private readonly settings: CareSettingsService) {}

  @Get(':id')
  @OpenTo('view_community_profile')
  @Replies('The community profile (administrators)', CareSettingDto)
  profile(@Caller() member: SettingMember, @Param('id') id: string) {
    return this.settings.profile(member, id);
  }
}
