import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ServerLog } from '../logging/server-log';

/** Work that no request waits for. Its failures are logged, and a stop waits for it. */
@Injectable()
export class BackgroundWork implements OnApplicationShutdown {
  private readonly running = new Set<Promise<void>>();
  private readonly stopping = new AbortController();

  constructor(private readonly log: ServerLog) {}

  /** Long work should end early once `stopping` is aborted. */
  start(name: string, work: (stopping: AbortSignal) => Promise<void>): void {
    const job = work(this.stopping.signal)
      .catch((error: unknown) => this.log.error({ error }, `${name} failed`))
      .finally(() => this.running.delete(job));
    this.running.add(job);
  }

  async finished(): Promise<void> {
    await Promise.all(this.running);
  }

  onApplicationShutdown(): Promise<void> {
    this.stopping.abort();
    return this.finished();
  }
}
