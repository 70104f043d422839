import type { StaffUser } from '@care/contract';
import type { StaffApi } from '../api';
import type { Connection, Device } from '../device/ports';
import { OutboxSender, type TryResult } from './sender';
import type { Draft } from './draft';
import { Drafts } from './drafts';
import type { OutboxItem } from './item';
import { OutboxStorage, type CacheEvictors } from './storage';

/** How long Publish waits for the server's answer. */
const PUBLISH_WAIT = 5000;

export interface OutboxView {
  /** Drafts, then queued and refused messages in the order they were published. */
  items: readonly OutboxItem[];
  unreadableIds: string[];
  sendingId: string | null;
  /** Null until the system has answered. */
  connection: Connection | null;
}

export interface OutboxParts {
  device: Device;
  owner: string;
  author: Pick<StaffUser, 'id' | 'displayName'>;
  api: StaffApi;
  cacheEvictors: CacheEvictors;
}

/** Every message goes through these steps: draft, disk, photo uploads, `POST /messages`. */
export class Outbox {
  readonly drafts: Drafts;
  private readonly sender: OutboxSender;

  private constructor(
    private readonly storage: OutboxStorage,
    private readonly parts: OutboxParts,
  ) {
    const { device, api, author } = parts;
    this.drafts = new Drafts(device, storage, api.media, author);
    this.sender = new OutboxSender(device, storage, api);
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
    const { items, unreadableIds } = this.storage;
    const { sendingId, connection } = this.sender;
    return { items, unreadableIds, sendingId, connection };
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
  async publish(draft: Draft): Promise<TryResult> {
    const { clock } = this.parts.device;
    let settle: (result: TryResult) => void;
    const answer = new Promise<TryResult>(resolve => (settle = resolve));
    const giveUp = () => settle({ outcome: 'waiting' });
    const unwatch = this.onTried(({ id, result }) => {
      if (id === draft.item.id) settle(result);
    });
    try {
      await draft.publish();
      const cancelTimer = clock.after(PUBLISH_WAIT, giveUp);
      void this.sender.run().then(giveUp);
      return await answer.finally(cancelTimer);
    } finally {
      unwatch();
    }
  }

  /** For when the app opens or the background task runs: asks for the connection afresh and tries everything. */
  async wake(): Promise<void> {
    await this.storage.rereadUnreadable();
    await this.sender.runAll();
  }

  checkConnection(): Promise<Connection> {
    return this.sender.checkConnection();
  }

  retry(id: string, options?: { onMobileData: boolean }): Promise<void> {
    return this.sender.retry(id, options);
  }

  /** Also takes the id of an unreadable entry. */
  async delete(id: string): Promise<void> {
    const item = this.storage.get(id);
    if (item?.status === 'rejected') await this.drafts.discardResendOf(item);
    await this.sender.withdraw(id);
  }

  /** Stops sending and awaits every write. With `erase`, the drafts and messages go too. */
  async close({ erase }: { erase: boolean }): Promise<void> {
    await this.sender.stop();
    await this.drafts.settled();
    await this.storage.close();
    if (erase) await this.storage.erase();
  }
}
