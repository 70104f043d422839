import type { MessageStatus } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import type { Connection, Device } from '../device/ports';
import {
  Failure,
  failureCode,
  isConnectionFailure,
  isRefusal,
  type FailureCode,
} from '../failure';
import { Backoff } from './backoff';
import {
  deliver,
  needsUpload,
  uploadPhotos,
  type DeliveryParts,
} from './delivery';
import type { OutboxItem } from './item';
import { byPosition, firstAheadOf, upTo } from './order';
import type { OutboxStorage } from './storage';
import { Try, type Stage, type TryState } from './try';

export type TryResult =
  | { outcome: 'delivered'; status: MessageStatus }
  | { outcome: 'refused'; reason: FailureCode; serverMessage?: string }
  | { outcome: 'waiting' };

/** Tries at once in each stage. A browser has six connections to a server. */
const PARALLEL_TRIES = 3;
/**
 * A message that waits for an earlier one uploads while fewer than this do. That keeps the
 * link busy between replies, and leaves room for another recipient's photos.
 */
const PARALLEL_EARLY_UPLOADS = 2;

export interface SenderView {
  /** Null until the system has answered. */
  connection: Connection | null;
  /** The tries under way, by the item's id. */
  tries: ReadonlyMap<string, TryState>;
  /** The items that failed and wait for their next try. Only for these does `lastError` still hold. */
  backoffIds: ReadonlySet<string>;
  /** The items that wait for an earlier message to their recipient. */
  heldBackIds: ReadonlySet<string>;
}

export interface SenderParts {
  device: Device;
  api: DeliveryParts['api'];
  maySend?(): boolean;
}

/** Sends queued items whenever the connection allows: in order to each recipient, side by side to different ones. */
export class OutboxSender {
  readonly tried = new Emitter<{
    id: string;
    item: OutboxItem;
    result: TryResult;
  }>();
  readonly changed = new Emitter();

  private connection: Connection | null = null;
  private readonly underWay = new Map<string, Try>();
  private readonly ending = new Set<Promise<void>>();
  private readonly backoff: Backoff;
  /** The items whose next try the user asked for, with whether it may use mobile data. */
  private readonly requested = new Map<string, { onMobileData: boolean }>();
  /** Items that are being edited or deleted, as they were queued. */
  private readonly paused = new Set<{ item: OutboxItem }>();
  private stopped = false;
  private readonly unwatch: () => void;

  constructor(
    private readonly storage: OutboxStorage,
    private readonly parts: SenderParts,
  ) {
    const { device } = parts;
    this.backoff = new Backoff(device.clock, () => void this.run());
    this.unwatch = device.network.listen(next => this.observe(next));
  }

  view(): SenderView {
    const queue = this.queue();
    const ids = queue.map(item => item.id);
    return {
      connection: this.connection,
      tries: new Map([...this.underWay].map(([id, { state }]) => [id, state])),
      backoffIds: new Set(ids.filter(id => this.backoff.isWaiting(id))),
      heldBackIds: new Set(firstAheadOf(queue).keys()),
    };
  }

  /** Sends what is due, and resolves once nothing is under way. It never fails. */
  async run(): Promise<void> {
    await tolerate('Asking for the connection', this.checkConnection());
    this.startDue();
    await this.idle();
  }

  /** Makes every item due. */
  runAll(): Promise<void> {
    this.backoff.cutAllShort();
    return this.run();
  }

  /** Makes an item due, and those that must arrive before it. */
  runUpTo(id: string): Promise<void> {
    const item = this.storage.get(id);
    for (const due of item ? upTo(this.queue(), item) : [])
      this.backoff.cutShort(due.id);
    return this.run();
  }

  /** Like `runUpTo`, however many other tries are under way. A try that has stalled starts over. */
  retry(id: string, { onMobileData = false } = {}): Promise<void> {
    if (this.storage.get(id)?.status === 'queued')
      this.requested.set(id, { onMobileData });
    const running = this.underWay.get(id);
    if (running?.state.isStalled) running.abort();
    return this.runUpTo(id);
  }

  /** Makes due what failed for want of a connection. */
  serverAnswered(): Promise<void> {
    this.backoff.serverAnswered();
    return this.run();
  }

  /**
   * No request for the item leaves, and nothing is stored for it, from now until the returned
   * function is called. A queued one goes on holding back later messages to its recipient.
   */
  pause(item: OutboxItem): () => void {
    const pause = { item };
    this.paused.add(pause);
    this.underWay.get(item.id)?.abort();
    this.forget(item.id);
    return () => {
      if (this.paused.delete(pause)) void this.run();
    };
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.unwatch();
    for (const running of this.underWay.values()) running.abort();
    await this.idle();
    this.backoff.cancelAll();
  }

  /** Asks the system, since its events can be missed. */
  async checkConnection(): Promise<Connection> {
    const connection = await this.parts.device.network.current();
    this.observe(connection);
    return connection;
  }

  private observe(next: Connection): void {
    if (next === 'none') this.requested.clear();
    if (next === this.connection) return;
    this.connection = next;
    for (const [id, running] of this.underWay)
      if (!this.mayUseConnection(id)) running.abort();
    this.changed.emit();
    if (next === 'wifi') void this.runAll();
  }

  private mayUseConnection(id: string): boolean {
    return (
      !this.stopped &&
      (this.connection === 'wifi' ||
        (this.connection === 'mobile' &&
          this.requested.get(id)?.onMobileData === true))
    );
  }

  private pausedItems(): Map<string, OutboxItem> {
    return new Map([...this.paused].map(({ item }) => [item.id, item]));
  }

  private queue(): OutboxItem[] {
    const paused = this.pausedItems();
    return this.storage.items
      .filter(({ id }) => !paused.has(id))
      .concat(...paused.values())
      .filter(({ status }) => status === 'queued')
      .sort(byPosition);
  }

  private startDue(): void {
    const queue = this.parts.maySend?.() === false ? [] : this.queue();
    const ahead = firstAheadOf(queue);
    const paused = this.pausedItems();
    const isDue = (id: string) =>
      !paused.has(id) && !this.backoff.isWaiting(id);

    for (const item of queue) {
      const { id } = item;
      if (this.underWay.has(id) || !isDue(id) || !this.mayUseConnection(id))
        continue;
      const stage = needsUpload(item) ? 'upload' : 'submit';
      const first = ahead.get(id);
      const hasRoom =
        first === undefined
          ? this.requested.has(id) || this.countTries(stage) < PARALLEL_TRIES
          : stage === 'upload' &&
            isDue(first) &&
            this.countTries(stage) < PARALLEL_EARLY_UPLOADS;
      if (hasRoom) this.start(item, stage);
    }
    this.changed.emit();
  }

  private countTries(stage: Stage): number {
    return [...this.underWay.values()].filter(one => one.stage === stage)
      .length;
  }

  private start(item: OutboxItem, stage: Stage): void {
    const { id } = item;
    const started = new Try(stage, this.parts.device.clock, () =>
      this.changed.emit(),
    );
    this.underWay.set(id, started);
    const ended = this.try(item, started).then(result => {
      started.end();
      this.underWay.delete(id);
      this.ending.delete(ended);
      this.startDue();
      if (result) this.tried.emit({ id, item, result });
    });
    this.ending.add(ended);
  }

  /** Null when the photos are uploaded, or the try was called off: the item then goes on as soon as it can. */
  private async try(item: OutboxItem, started: Try): Promise<TryResult | null> {
    const { signal } = started;
    const parts: DeliveryParts = {
      storage: this.storage,
      api: this.parts.api,
      control: {
        signal,
        // A connection that may not carry the item aborts the signal.
        beforeSending: async () => void (await this.checkConnection()),
      },
      onProgress: started.noteProgress,
    };
    try {
      if (started.stage === 'upload') {
        await uploadPhotos(item, parts);
        return null;
      }
      const { status } = await deliver(item, parts);
      if (this.pausedItems().has(item.id)) return null;
      await this.storage.remove(item.id);
      this.forget(item.id);
      return { outcome: 'delivered', status };
    } catch (error) {
      return signal.aborted ? null : this.recordFailure(item, error);
    }
  }

  /** `item` is as it was when the try began. */
  private async recordFailure(
    item: OutboxItem,
    error: unknown,
  ): Promise<TryResult> {
    const { id } = item;
    const code = failureCode(error);
    if (isRefusal(code) || code === 'photo_lost') {
      const { serverMessage } = error as Failure;
      this.forget(id);
      await this.storage.noteFailure(id, {
        status: 'rejected',
        attempts: item.attempts + 1,
        lastError: code,
        serverMessage: serverMessage ?? null,
        nextTryAt: null,
        // This try was answered, but an earlier one may still be on its way.
        mayHaveArrived: item.mayHaveArrived,
      });
      return { outcome: 'refused', reason: code, serverMessage };
    }

    this.requested.delete(id);
    const nextTry = this.backoff.start(item, isConnectionFailure(code));
    await this.storage.noteFailure(id, { ...nextTry, lastError: code });
    return { outcome: 'waiting' };
  }

  private forget(id: string): void {
    this.requested.delete(id);
    this.backoff.cancel(id);
  }

  private async idle(): Promise<void> {
    while (this.ending.size > 0) await Promise.all(this.ending);
  }
}
