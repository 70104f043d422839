import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { CodeUseService } from './code-use.service';
import { FamilyFeedController } from './family-feed.controller';
import { FamilyFeedService } from './family-feed.service';

@Module({
  imports: [MediaModule],
  controllers: [FamilyFeedController],
  providers: [FamilyFeedService, CodeUseService],
})
export class FamilyFeedModule {}
