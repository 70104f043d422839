import { Module } from '@nestjs/common';
import { CareSettingsController } from './care-settings.controller';
import { CareSettingsService } from './care-settings.service';

@Module({
  controllers: [CareSettingsController],
  providers: [CareSettingsService],
})
export class CareSettingsModule {}
