import type { MessageStatus } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import type { Connection, Device } from '../device/ports';
import { failureCode, isRefusal, type FailureCode } from '../failure';
import { deliver, type DeliveryRoute } from './delivery';
import type { OutboxItem } from './item';
import type { OutboxStorage } from './storage';

export type TryResult =
  | { outcome: 'delivered'; status: MessageStatus }
  | { outcome: 'refused'; reason: FailureCode }
  | { outcome: 'waiting' };

/** 30 s after the first failure, doubling up to 30 min. */
export const retryDelay = (earlierFailures: number): number =>
  Math.min(30_000 * 2 ** earlierFailures, 30 * 60_000);

/** Sends queued items, oldest first and one at a time, whenever the connection allows. */
export class OutboxSender {
  readonly tried = new Emitter<{ id: string; result: TryResult }>();
  readonly changed = new Emitter();
  connection: Connection | null = null;

  private underWay: { id: string; abort: AbortController } | null = null;
  /** The items that sit out a wait, each with the function that cancels its timer. */
  private readonly resting = new Map<string, () => void>();
  /** The items whose next try the user allowed on mobile data. */
  private readonly allowedOnMobile = new Set<string>();
  private readonly beingDeleted = new Set<string>();
  private running: Promise<void> | null = null;
  private runAgain = false;
  private stopped = false;
  private readonly unwatch: () => void;

  constructor(
    private readonly device: Pick<Device, 'network' | 'clock'>,
    private readonly storage: OutboxStorage,
    private readonly api: DeliveryRoute['api'],
  ) {
    this.unwatch = device.network.listen(next => this.observe(next));
  }

  get sendingId(): string | null {
    return this.underWay?.id ?? null;
  }

  /** Sends what is due. Calls during a run extend that run; none fails. */
  run(): Promise<void> {
    this.runAgain = true;
    return (this.running ??= this.runUntilQuiet());
  }

  /** Ends every wait and sends. */
  runAll(): Promise<void> {
    this.endWaits();
    return this.run();
  }

  retry(id: string, { onMobileData = false } = {}): Promise<void> {
    this.endWait(id);
    if (onMobileData) this.allowedOnMobile.add(id);
    return this.run();
  }

  /** Deletes an item. No request for it leaves once this is called, unless the deletion fails. */
  async withdraw(id: string): Promise<void> {
    this.beingDeleted.add(id);
    this.allowedOnMobile.delete(id);
    if (this.underWay?.id === id) this.underWay.abort.abort();
    try {
      await this.storage.remove(id);
      this.endWait(id);
    } finally {
      this.beingDeleted.delete(id);
      void this.run();
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.unwatch();
    this.underWay?.abort.abort();
    await this.running;
    this.endWaits();
  }

  /** Asks the system, since its events can be missed. */
  async checkConnection(): Promise<Connection> {
    const connection = await this.device.network.current();
    this.observe(connection);
    return connection;
  }

  private observe(next: Connection): void {
    if (next === 'none') this.allowedOnMobile.clear();
    if (next === this.connection) return;
    this.connection = next;
    if (this.underWay && !this.mayUseConnection(this.underWay.id))
      this.underWay.abort.abort();
    this.changed.emit();
    if (next === 'wifi') void this.runAll();
  }

  private mayUseConnection(id: string): boolean {
    return (
      !this.stopped &&
      (this.connection === 'wifi' ||
        (this.connection === 'mobile' && this.allowedOnMobile.has(id)))
    );
  }

  private async runUntilQuiet(): Promise<void> {
    do {
      this.runAgain = false;
      await tolerate('Running the outbox', this.sendDue());
    } while (this.runAgain && !this.stopped);
    this.running = null;
  }

  private async sendDue(): Promise<void> {
    await this.checkConnection();
    for (;;) {
      const item = this.storage.items.find(
        ({ id, status }) =>
          status === 'queued' &&
          !this.resting.has(id) &&
          !this.beingDeleted.has(id) &&
          this.mayUseConnection(id),
      );
      if (!item) return;
      const result = await this.try(item);
      this.tried.emit({ id: item.id, result });
    }
  }

  private async try(item: OutboxItem): Promise<TryResult> {
    const { id } = item;
    const abort = new AbortController();
    this.setUnderWay({ id, abort });
    try {
      const { status } = await deliver(item, {
        storage: this.storage,
        api: this.api,
        control: {
          signal: abort.signal,
          // A connection that may not carry the item aborts the signal.
          beforeSending: async () => void (await this.checkConnection()),
        },
      });
      await this.storage.remove(id);
      return { outcome: 'delivered', status };
    } catch (error) {
      return await this.recordFailure(item, failureCode(error));
    } finally {
      this.allowedOnMobile.delete(id);
      this.setUnderWay(null);
    }
  }

  private async recordFailure(
    { id, attempts }: OutboxItem,
    code: FailureCode,
  ): Promise<TryResult> {
    if (code === 'cancelled' || !this.storage.get(id))
      return { outcome: 'waiting' };

    const failed = { attempts: attempts + 1, lastError: code };
    if (isRefusal(code) || code === 'photo_lost') {
      await this.storage.note(id, {
        ...failed,
        status: 'rejected',
        nextTryAt: null,
        // The server looks for an earlier copy before it refuses.
        mayHaveArrived: false,
      });
      return { outcome: 'refused', reason: code };
    }

    const { clock } = this.device;
    const delay = retryDelay(attempts);
    this.resting.set(
      id,
      clock.after(delay, () => void this.retry(id)),
    );
    await this.storage.note(id, { ...failed, nextTryAt: clock.now() + delay });
    return { outcome: 'waiting' };
  }

  private setUnderWay(underWay: OutboxSender['underWay']): void {
    this.underWay = underWay;
    this.changed.emit();
  }

  private endWait(id: string): void {
    this.resting.get(id)?.();
    this.resting.delete(id);
  }

  private endWaits(): void {
    for (const id of [...this.resting.keys()]) this.endWait(id);
  }
}
