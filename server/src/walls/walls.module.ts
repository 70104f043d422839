import { Module } from '@nestjs/common';
import { StaffMessagesModule } from '../messages/messages.module';
import { WallsController } from './walls.controller';
import { WallsService } from './walls.service';

@Module({
  imports: [StaffMessagesModule],
  controllers: [WallsController],
  providers: [WallsService],
})
export class WallsModule {}
