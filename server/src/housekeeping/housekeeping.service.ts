import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { BackgroundWork } from '../common/background-work';
import { HOUR, timestamp } from '../common/time';
import { Database } from '../database/database';
import { ServerLog } from '../logging/server-log';
import { PhotoSweepService } from '../media/photo-sweep.service';

/** Clears away what has expired, every hour. Several servers may do so at once. */
@Injectable()
export class HousekeepingService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly photos: PhotoSweepService,
    private readonly background: BackgroundWork,
    private readonly log: ServerLog,
  ) {}

  onApplicationBootstrap(): void {
    this.background.repeat('Housekeeping', HOUR, stopping =>
      this.tidy(stopping),
    );
  }

  async tidy(stopping?: AbortSignal): Promise<void> {
    for (const table of ['signIns', 'resetLinks', 'attempts'] as const)
      await this.database.write(tx =>
        tx.deleteFrom(table).where('expiresAt', '<', timestamp()).execute(),
      );
    const removedPhotos = await this.photos.sweep(stopping);
    this.log.info({ removedPhotos }, 'Housekeeping done');
  }
}
