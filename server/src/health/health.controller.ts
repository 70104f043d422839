import { Controller, Get } from '@nestjs/common';
import { OpenTo } from '../access/open-to';
import { Replies } from '../http/replies';
import { LivenessDto } from './dto/liveness.dto';
import { HealthService } from './health.service';

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @OpenTo('anyone')
  @Replies(
    '200 while the database and DATA_DIR can be used, else 503 or 507',
    LivenessDto,
  )
  check() {
    return this.health.check();
  }
}
