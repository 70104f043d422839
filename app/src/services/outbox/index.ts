import type { StaffUser } from '@care/contract';
import type { StaffApi } from '../api';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import type { Draft } from './draft';
import { Drafts } from './drafts';
import { isDraft, type OutboxItem } from './item';
import { OutboxSender, type SenderView, type TryResult } from './sender';
import {
  OutboxStorage,
  type CacheEvictors,
  type UnreadableRecord,
} from './storage';

/** How long Publish waits for the server's answer. */
const PUBLISH_WAIT = 5000;
/** How long it waits for earlier messages to the same recipient, or for the end of an outage. */
const SHORT_WAIT = 1500;

export interface OutboxView extends SenderView {
  /** Drafts that were never queued, then the rest in queue order. */
  items: readonly OutboxItem[];
  unreadable: readonly UnreadableRecord[];
}

/** `held_back`: it could go, but is behind an earlier message to the same recipient. */
export type PublishResult = TryResult | { outcome: 'held_back' };

interface OutboxParts {
  device: Device;
  owner: string;
  author: Pick<StaffUser, 'id' | 'displayName'>;
  api: StaffApi;
  cacheEvictors: CacheEvictors;
  /** Nothing is tried while this is false. Call `wake` once it is true again. */
  maySend(): boolean;
}

/** Every message goes through these steps: draft, disk, photo uploads, `POST /messages`. */
export class Outbox {
  readonly drafts: Drafts;
  private readonly sender: OutboxSender;
  private isClosing = false;

  private constructor(
    private readonly storage: OutboxStorage,
    private readonly parts: OutboxParts,
  ) {
    const { device, api, author } = parts;
    const sender = (this.sender = new OutboxSender(storage, parts));
    const { media } = api;
    this.drafts = new Drafts({ device, storage, sender, media, author });
    void sender.run();
  }

  static async open(parts: OutboxParts): Promise<Outbox> {
    const storage = new OutboxStorage(
      parts.device,
      parts.owner,
      parts.cacheEvictors,
    );
    await storage.open();
    return new Outbox(storage, parts);
  }

  view(): OutboxView {
    const { items, unreadable } = this.storage;
    return { items, unreadable, ...this.sender.view() };
  }

  onChange(listener: () => void): () => void {
    const stops = [this.storage, this.sender].map(part =>
      part.changed.listen(listener),
    );
    return () => stops.forEach(stop => stop());
  }

  /** Tells how each try at sending ended. */
  get onTried() {
    return this.sender.tried.listen;
  }

  photoUri(file: string): Promise<string | null> {
    return this.storage.photos.uri(file);
  }

  /**
   * Queues a draft, and throws if that could not be stored. On Wi-Fi it then waits a
   * moment for the server's answer; sending goes on after that wait.
   */
  async publish(draft: Draft): Promise<PublishResult> {
    if (this.isClosing) throw new Failure('cancelled');
    const { id } = draft.item;
    const { clock, reachability } = this.parts.device;
    let settle: (result: PublishResult) => void;
    const answer = new Promise<PublishResult>(resolve => (settle = resolve));
    const isHeldBack = () =>
      reachability.connection === 'wifi' &&
      !reachability.outage &&
      this.sender.view().heldBackIds.has(id);
    const giveUp = () =>
      settle({ outcome: isHeldBack() ? 'held_back' : 'waiting' });
    const giveUpIfBlocked = () => {
      if (reachability.outage || isHeldBack()) giveUp();
    };
    const stops = [
      this.onTried(({ id: tried, result }) => {
        if (tried !== id) return;
        if (result.outcome === 'waiting') giveUp();
        else settle(result);
      }),
    ];
    try {
      await draft.publish();
      stops.push(
        clock.after(SHORT_WAIT, giveUpIfBlocked),
        clock.after(PUBLISH_WAIT, giveUp),
      );
      void this.sender.runUpTo(id).then(giveUp);
      const result = await answer;
      if (this.isClosing && result.outcome !== 'delivered')
        throw new Failure('cancelled');
      return result;
    } finally {
      stops.forEach(stop => stop());
    }
  }

  /** For when the app opens or the background task runs: asks for the connection afresh and tries everything. */
  async wake(): Promise<void> {
    await this.storage.rereadUnreadable();
    await this.sender.runAll();
  }

  /** Mobile data carries this one message alone, so there it passes earlier ones. */
  async retry(id: string, { onMobileData = false } = {}): Promise<void> {
    if (onMobileData) await this.moveToFront(id);
    await this.sender.retry(id, { onMobileData });
  }

  /** Sends a message ahead of the earlier ones that hold it back. */
  async sendFirst(id: string): Promise<void> {
    await this.moveToFront(id);
    await this.sender.retry(id);
  }

  /** Deletes a draft, a message or an unreadable record. No request for it leaves once this is called, unless the deletion fails. */
  async delete(id: string): Promise<void> {
    const item = this.storage.get(id);
    if (item && isDraft(item)) return this.drafts.get(id)?.discard();
    const resume = item && this.sender.pause(item);
    await this.storage.remove(id).finally(resume);
  }

  /** Takes no new message, stops sending and awaits every write. */
  async close(): Promise<void> {
    this.isClosing = true;
    await this.sender.stop();
    await this.drafts.settled();
    await this.storage.close();
  }

  private async moveToFront(id: string): Promise<void> {
    if (!this.sender.view().heldBackIds.has(id)) return;
    await this.storage.update(id, () => ({
      position: this.storage.firstPosition() - 1,
    }));
  }
}
