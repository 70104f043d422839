import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { dataPaths } from '../config/data-dir';
import { freeBytesAt, RESERVED_BYTES } from '../config/free-space';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import { sameFileCheck } from '../database/same-file-check';
import { PhotoFiles } from '../media/photo-files';
import { StaffService } from '../staff/staff.service';
import type { LivenessDto } from './dto/liveness.dto';

/** With less, SQLite's next writes may fail. */
const SQLITE_NEEDS_BYTES = 1024 * 1024;

@Injectable()
export class HealthService {
  private readonly requireSameSqliteFile: () => void;

  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
    private readonly staff: StaffService,
    private readonly config: ServerConfig,
  ) {
    this.requireSameSqliteFile = sameFileCheck(
      dataPaths(config.dataDir).sqliteFile,
    );
  }

  /** Low space still answers 200. Otherwise a load balancer would drop a server that can do everything but uploads. */
  async check(): Promise<LivenessDto> {
    try {
      await this.database.requireUsable();
      const forDatabase =
        this.database.engineName === 'sqlite'
          ? await this.freeBytesForSqlite()
          : Infinity;
      if (!(await this.staff.hasAnyAccount())) return { status: 'not_set_up' };
      const hasRoom =
        forDatabase >= RESERVED_BYTES && (await this.files.hasRoom());
      return { status: hasRoom ? 'ok' : 'low_on_space' };
    } catch (cause) {
      throw cause instanceof ApiError
        ? cause
        : new ApiError('unavailable', { cause });
    }
  }

  /** Throws if SQLite cannot write. */
  private async freeBytesForSqlite(): Promise<number> {
    this.requireSameSqliteFile();
    const free = await freeBytesAt(this.config.dataDir);
    if (free < SQLITE_NEEDS_BYTES) throw new ApiError('storage_full');
    return free;
  }
}
