import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { LivenessDto } from './dto/liveness.dto';

@Injectable()
export class HealthService {
  constructor(private readonly database: Database) {}

  async check(): Promise<LivenessDto> {
    try {
      await this.database.read.selectFrom('migrations').selectAll().execute();
      return { status: 'ok' };
    } catch (cause) {
      throw cause instanceof ApiError
        ? cause
        : new ApiError('unavailable', { cause });
    }
  }
}
