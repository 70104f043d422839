import type { Clock } from '../device/ports';
import type { OutboxItem } from './item';

/** 30 s after the first failure, doubling up to 30 min. */
export const retryDelay = (earlierFailures: number): number =>
  Math.min(30_000 * 2 ** earlierFailures, 30 * 60_000);

/**
 * A link can carry small requests and drop every upload. Each failed upload is then soon followed by
 * an answer from the server, and only this many such answers may cut one wait short.
 */
const QUICK_ANSWERS_PER_WAIT = 2;
const QUICK_ANSWER_TIME = 10_000;

interface Wait {
  cancelTimer(): void;
  /** The item may be tried although its timer still runs. */
  isCutShort: boolean;
  /** When the last try failed for want of a connection. Null if it failed otherwise, or the server has answered since. */
  disconnectedAt: number | null;
  quickAnswers: number;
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
  start(
    { id, attempts }: OutboxItem,
    isDisconnected: boolean,
  ): Partial<OutboxItem> {
    const now = this.clock.now();
    const disconnectedAt = isDisconnected ? now : null;
    const failed = { isCutShort: false, disconnectedAt };
    const running = this.waits.get(id);
    if (running) {
      Object.assign(running, failed);
      return {};
    }
    const delay = retryDelay(attempts);
    const cancelTimer = this.clock.after(delay, () => {
      this.waits.delete(id);
      this.onDue();
    });
    this.waits.set(id, { ...failed, cancelTimer, quickAnswers: 0 });
    return { attempts: attempts + 1, nextTryAt: now + delay };
  }

  cutShort(id: string): void {
    const wait = this.waits.get(id);
    if (wait) wait.isCutShort = true;
  }

  cutAllShort(): void {
    for (const wait of this.waits.values())
      Object.assign(wait, { isCutShort: true, quickAnswers: 0 });
  }

  /** Cuts short the waits of the items that lacked only a connection. */
  serverAnswered(): void {
    for (const wait of this.waits.values()) {
      if (wait.isCutShort || wait.disconnectedAt === null) continue;
      const elapsed = Math.abs(this.clock.now() - wait.disconnectedAt);
      wait.isCutShort =
        elapsed >= QUICK_ANSWER_TIME ||
        ++wait.quickAnswers <= QUICK_ANSWERS_PER_WAIT;
      wait.disconnectedAt = null;
    }
  }

  cancel(id: string): void {
    this.waits.get(id)?.cancelTimer();
    this.waits.delete(id);
  }

  cancelAll(): void {
    for (const id of [...this.waits.keys()]) this.cancel(id);
  }
}
