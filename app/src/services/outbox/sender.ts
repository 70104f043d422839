import type { MessageStatus } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import type { Device } from '../device/ports';
import { Failure, isRefusal, type FailureCode } from '../failure';
import { Backoff } from './backoff';
import {
  deliver,
  needsUpload,
  uploadPhotos,
  type DeliveryParts,
} from './delivery';
import type { OutboxItem } from './item';
import { byPosition, firstAheadOf, upTo } from './order';
import { withSecondUpload } from './second-upload';
import type { OutboxStorage } from './storage';
import { Try, type Stage, type TryState } from './try';

export type TryResult =
  | { outcome: 'delivered'; status: MessageStatus }
  | { outcome: 'refused'; reason: FailureCode; serverMessage?: string }
  | { outcome: 'waiting' };

/** Tries at once in each stage, on the whole phone. A browser has six connections to a server. */
const PARALLEL_TRIES = 3;
/**
 * A message that waits for an earlier one uploads while fewer than this do. That keeps the
 * link busy between replies, and leaves room for another recipient's photos.
 */
const PARALLEL_EARLY_UPLOADS = 2;

export interface SenderView {
  /** The tries under way, by the item's id. */
  tries: ReadonlyMap<string, TryState>;
  /** The items that failed and wait for their next try. Only for these does `lastError` still hold. */
  backoffIds: ReadonlySet<string>;
  /** The items that wait for an earlier message to their recipient. */
  heldBackIds: ReadonlySet<string>;
}

interface SenderParts {
  device: Device;
  api: DeliveryParts['api'];
  maySend(): boolean;
}

/** Sends queued items while there is Wi-Fi and the server answers: in order to each recipient, side by side to different ones. */
export class OutboxSender {
  readonly tried = new Emitter<{
    id: string;
    item: OutboxItem;
    result: TryResult;
  }>();
  readonly changed = new Emitter();

  private readonly underWay = new Map<string, Try>();
  private readonly backoff: Backoff;
  /** The items whose next try the user asked for, with whether it may use mobile data. */
  private readonly requested = new Map<string, { onMobileData: boolean }>();
  /** Items that are being edited or deleted, as they were queued. */
  private readonly paused = new Set<{ item: OutboxItem }>();
  private stopped = false;
  private readonly unwatch: (() => void)[];

  constructor(
    private readonly storage: OutboxStorage,
    private readonly parts: SenderParts,
  ) {
    const { clock, reachability, tries } = parts.device;
    this.backoff = new Backoff(clock, () => void this.run());
    this.unwatch = [
      reachability.changed.listen(() => this.followConnection()),
      reachability.regained.listen(() => this.endWaits()),
      // After a try of its own this sender starts last, so that colleagues get their turn.
      tries.ended.listen(ended => {
        if (![...this.underWay.values()].includes(ended)) this.startDue();
      }),
    ];
  }

  view(): SenderView {
    const queue = this.queue();
    const ids = queue.map(item => item.id);
    return {
      tries: new Map([...this.underWay].map(([id, { state }]) => [id, state])),
      backoffIds: new Set(ids.filter(id => this.backoff.isWaiting(id))),
      heldBackIds: new Set(firstAheadOf(queue).keys()),
    };
  }

  /** Sends what is due, and resolves once the phone can send no more for now. It never fails. */
  async run(): Promise<void> {
    const { reachability, tries } = this.parts.device;
    await tolerate('Asking for the connection', reachability.checkConnection());
    this.followConnection();
    if (!this.queue().some(({ id }) => this.mayUseConnection(id))) return;
    if (reachability.outage) await reachability.checkServer();
    do {
      await tries.endOf();
      await reachability.probed();
    } while (tries.count() > 0);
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
    this.unwatch.forEach(stop => stop());
    for (const running of this.underWay.values()) running.abort();
    await this.parts.device.tries.endOf(this.underWay.values());
    this.backoff.cancelAll();
  }

  private followConnection(): void {
    const { connection } = this.parts.device.reachability;
    if (connection === 'none') this.requested.clear();
    for (const [id, running] of this.underWay)
      if (!this.mayUseConnection(id)) running.abort();
    this.startDue();
  }

  private endWaits(): void {
    for (const running of this.underWay.values())
      running.hasOutlivedOutage = true;
    this.backoff.cutAllShort();
    this.startDue();
  }

  private mayUseConnection(id: string): boolean {
    const { connection } = this.parts.device.reachability;
    return (
      !this.stopped &&
      (connection === 'wifi' ||
        (connection === 'mobile' &&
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
    const { reachability, tries } = this.parts.device;
    const maySend = !reachability.isInDoubt && this.parts.maySend();
    const queue = maySend ? this.queue() : [];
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
          ? this.requested.has(id) || tries.count(stage) < PARALLEL_TRIES
          : stage === 'upload' &&
            isDue(first) &&
            tries.count(stage) < PARALLEL_EARLY_UPLOADS;
      if (hasRoom) this.start(item, stage);
    }
    this.changed.emit();
  }

  private start(item: OutboxItem, stage: Stage): void {
    const { id } = item;
    const { clock, tries } = this.parts.device;
    const started = new Try(stage, clock, () => this.changed.emit());
    this.underWay.set(id, started);
    const ending = this.try(item, started).then(result => {
      started.end();
      tries.delete(started);
      this.underWay.delete(id);
      this.startDue();
      if (result) this.tried.emit({ id, item, result });
    });
    tries.add(started, ending);
  }

  /** Null when the photos are uploaded, or the try was called off: the item then goes on as soon as it can. */
  private async try(item: OutboxItem, started: Try): Promise<TryResult | null> {
    const { signal } = started;
    const { device, api } = this.parts;
    const parts: DeliveryParts = {
      storage: this.storage,
      api,
      control: {
        signal,
        // A connection that may not carry the item aborts the signal.
        beforeSending: async () =>
          void (await device.reachability.checkConnection()),
      },
      runUpload: upload => withSecondUpload(device, started, upload),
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
      if (signal.aborted) return null;
      const failure =
        error instanceof Failure ? error : new Failure('unexpected');
      return isRefusal(failure.code) || failure.code === 'photo_lost'
        ? this.recordRefusal(item, failure)
        : this.recordFailure(item, failure, started);
    }
  }

  /** `item` is as it was when the try began. */
  private async recordRefusal(
    item: OutboxItem,
    { code, serverMessage, reason }: Failure,
  ): Promise<TryResult> {
    const isOverRemoval = code === 'original_removed';
    this.forget(item.id);
    await this.storage.noteFailure(item.id, {
      status: 'rejected',
      attempts: item.attempts + 1,
      lastError: code,
      serverMessage: serverMessage ?? null,
      earlierReason: isOverRemoval ? (reason ?? null) : item.earlierReason,
      nextTryAt: null,
      // An earlier try may still be on its way. After `original_removed` the server refuses that one too.
      mayHaveArrived: item.mayHaveArrived && !isOverRemoval,
    });
    return { outcome: 'refused', reason: code, serverMessage };
  }

  private async recordFailure(
    item: OutboxItem,
    { code }: Failure,
    { hasOutlivedOutage }: Try,
  ): Promise<TryResult> {
    const { id } = item;
    this.requested.delete(id);
    const nextTry = this.backoff.start(item);
    if (hasOutlivedOutage) this.backoff.cutShort(id);
    await this.storage.noteFailure(id, { ...nextTry, lastError: code });
    return { outcome: 'waiting' };
  }

  private forget(id: string): void {
    this.requested.delete(id);
    this.backoff.cancel(id);
  }
}
