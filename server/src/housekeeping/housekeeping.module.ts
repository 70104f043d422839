import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { HousekeepingService } from './housekeeping.service';

@Module({ imports: [MediaModule], providers: [HousekeepingService] })
export class HousekeepingModule {}
