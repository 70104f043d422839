import type { StaffUser } from '@care/contract';
import type { StaffApi } from '../api';
import type { Connection, Device } from '../device/ports';
import { Courier, type TryResult } from './courier';
import type { Draft } from './draft';
import { Drafts } from './drafts';
import type { OutboxItem } from './item';
import { Shelf, type RoomMakers } from './shelf';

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
  roomMakers: RoomMakers;
}

/** The one road that a message takes: draft, disk, photo uploads, `POST /messages`. */
export class Outbox {
  readonly drafts: Drafts;
  private readonly courier: Courier;

  private constructor(
    private readonly shelf: Shelf,
    private readonly parts: OutboxParts,
  ) {
    const { device, api, author } = parts;
    this.drafts = new Drafts(device, shelf, api.media, author);
    this.courier = new Courier(device, shelf, api);
  }

  static async open(parts: OutboxParts): Promise<Outbox> {
    const shelf = new Shelf(parts.device, parts.owner, parts.roomMakers);
    await shelf.open();
    return new Outbox(shelf, parts);
  }

  view(): OutboxView {
    const { items, unreadableIds } = this.shelf;
    const { sendingId, connection } = this.courier;
    return { items, unreadableIds, sendingId, connection };
  }

  onChange(listener: () => void): () => void {
    const stops = [this.shelf, this.courier].map(part =>
      part.changed.listen(listener),
    );
    return () => stops.forEach(stop => stop());
  }

  /** Tells how each try at sending ended. */
  get onTried() {
    return this.courier.tried.listen;
  }

  photoUri(file: string): Promise<string | null> {
    return this.shelf.photos.uri(file);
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
      void this.courier.run().then(giveUp);
      return await answer.finally(cancelTimer);
    } finally {
      unwatch();
    }
  }

  /** For when the app opens or the background task runs: asks for the connection afresh and tries everything. */
  async wake(): Promise<void> {
    await this.shelf.rereadUnreadable();
    await this.courier.runAll();
  }

  checkConnection(): Promise<Connection> {
    return this.courier.checkConnection();
  }

  retry(id: string, options?: { onMobileData: boolean }): Promise<void> {
    return this.courier.retry(id, options);
  }

  /** Also takes the id of an unreadable entry. */
  async delete(id: string): Promise<void> {
    const item = this.shelf.get(id);
    if (item?.status === 'rejected') await this.drafts.discardResendOf(item);
    await this.courier.withdraw(id);
  }

  /** Stops sending and awaits every write. With `erase`, the drafts and messages go too. */
  async close({ erase }: { erase: boolean }): Promise<void> {
    await this.courier.stop();
    await this.drafts.settled();
    await this.shelf.close();
    if (erase) await this.shelf.erase();
  }
}
