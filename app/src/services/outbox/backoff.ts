import type { Clock } from '../device/ports';
import type { OutboxItem } from './item';

/** 30 s after the first failure, doubling up to 30 min. */
const retryDelay = (earlierFailures: number): number =>
  Math.min(30_000 * 2 ** earlierFailures, 30 * 60_000);

interface Wait {
  cancelTimer(): void;
  /** The item may be tried although its timer still runs. */
  isCutShort: boolean;
}

/** When each item that has failed is tried next. An early try that fails leaves that time as it was. */
export class Backoff {
  private readonly waits = new Map<string, Wait>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  isWaiting(id: string): boolean {
    return this.waits.get(id)?.isCutShort === false;
  }

  /** Notes a failed try, and returns what that changes in the item. */
  start({ id, attempts }: OutboxItem): Partial<OutboxItem> {
    const running = this.waits.get(id);
    if (running) {
      running.isCutShort = false;
      return {};
    }
    const delay = retryDelay(attempts);
    const cancelTimer = this.clock.after(delay, () => {
      this.waits.delete(id);
      this.onDue();
    });
    this.waits.set(id, { cancelTimer, isCutShort: false });
    return { attempts: attempts + 1, nextTryAt: this.clock.now() + delay };
  }

  cutShort(id: string): void {
    const wait = this.waits.get(id);
    if (wait) wait.isCutShort = true;
  }

  cutAllShort(): void {
    for (const wait of this.waits.values()) wait.isCutShort = true;
  }

  cancel(id: string): void {
    this.waits.get(id)?.cancelTimer();
    this.waits.delete(id);
  }

  cancelAll(): void {
    for (const id of [...this.waits.keys()]) this.cancel(id);
  }
}
