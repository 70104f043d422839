import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleDestroy,
} from '@nestjs/common';
import { ServerLog } from '../logging/server-log';

/** Long work should end early once `stopping` is aborted. */
type Job = (stopping: AbortSignal) => Promise<void>;

/** Work that no request waits for. Its failures are logged, and a stop waits for it. */
@Injectable()
export class BackgroundWork implements OnModuleDestroy, OnApplicationShutdown {
  private readonly running = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: ServerLog) {}

  start(name: string, work: Job): void {
    const job = work(this.stopping.signal)
      .catch((error: unknown) => this.log.error({ error }, `${name} failed`))
      .finally(() => this.running.delete(job));
    this.running.add(job);
  }

  /** Starts the work after each `interval`, until the server stops. */
  repeat(name: string, interval: number, work: Job): void {
    this.timers.push(setInterval(() => this.start(name, work), interval));
  }

  /** Also awaits what the running work starts. */
  async finished(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  onModuleDestroy(): void {
    this.timers.forEach(clearInterval);
  }

  onApplicationShutdown(): Promise<void> {
    this.stopping.abort();
    return this.finished();
  }
}
