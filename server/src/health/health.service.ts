import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { freeBytesAt, RESERVED_BYTES } from '../config/free-space';
import { ServerConfig } from '../config/server-config';
import { requireDataDir } from '../database/data-dir-marker';
import { Database } from '../database/database';
import { PhotoFiles } from '../media/photo-files';
import type { LivenessDto } from './dto/liveness.dto';

/** With less, SQLite's next writes may fail. */
const SQLITE_NEEDS_BYTES = 1024 * 1024;

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
    private readonly config: ServerConfig,
  ) {}

  /** Low space is no error: a load balancer would take away servers that still do everything but uploads. */
  async check(): Promise<LivenessDto> {
    try {
      await requireDataDir(this.database.read, this.config.dataDir);
      const forDatabase =
        this.database.engineName === 'sqlite'
          ? await freeBytesAt(this.config.dataDir)
          : Infinity;
      if (forDatabase < SQLITE_NEEDS_BYTES) throw new ApiError('storage_full');
      const hasRoom =
        forDatabase >= RESERVED_BYTES && (await this.files.hasRoom());
      return { status: hasRoom ? 'ok' : 'low_on_space' };
    } catch (cause) {
      throw cause instanceof ApiError
        ? cause
        : new ApiError('unavailable', { cause });
    }
  }
}
