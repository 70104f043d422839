import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { StaffModule } from '../staff/staff.module';
import { HealthController } from './health.controller';
import { HealthService } from './health.service';

@Module({
  imports: [MediaModule, StaffModule],
  controllers: [HealthController],
  providers: [HealthService],
})
export class HealthModule {}
