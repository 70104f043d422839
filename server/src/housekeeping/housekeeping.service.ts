import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { BackgroundWork } from '../common/background-work';
import { HOUR, timestamp } from '../common/time';
import { Database } from '../database/database';
import { ServerLog } from '../logging/server-log';
import { PhotoSweepService } from '../media/photo-sweep.service';

/** Clears away what has expired, every hour. Several servers may do so at once. */
@Injectable()
export class HousekeepingService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly photos: PhotoSweepService,
    private readonly background: BackgroundWork,
    private readonly log: ServerLog,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(
      () =>
        this.background.start('Housekeeping', stopping => this.tidy(stopping)),
      HOUR,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async tidy(stopping?: AbortSignal): Promise<void> {
    for (const table of ['signIns', 'resetLinks', 'strikes'] as const)
      await this.database.writeStatement(tx =>
        tx.deleteFrom(table).where('expiresAt', '<', timestamp()).execute(),
      );
    const removedPhotos = await this.photos.sweep(stopping);
    this.log.info({ removedPhotos }, 'Housekeeping done');
  }
}
