import { contentProblem, LIMITS, type Recipient } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Clock } from '../device/ports';
import { Failure } from '../failure';
import { filesOf, type OutboxItem, type OutboxPhoto } from './item';
import type { OutboxStorage } from './storage';

export interface NewPhoto extends Omit<OutboxPhoto, 'file' | 'path'> {
  /** A temporary address, or the JPEG itself. */
  source: string | Uint8Array<ArrayBuffer>;
}

export interface DraftState {
  item: OutboxItem;
  /** The last save failed, so the newest changes are in memory only. */
  unsaved: boolean;
}

/** A message being written. Every change shows at once and is stored straight after. */
export class Draft {
  readonly changed = new Emitter();
  /** Published or discarded, or on the way there: it takes no more changes. */
  frozen = false;

  private current: DraftState;
  private readonly queue = new SerialQueue();
  private waitingSave: Promise<void> | null = null;
  private publishing: Promise<void> | null = null;

  constructor(
    item: OutboxItem,
    private readonly storage: OutboxStorage,
    private readonly clock: Clock,
  ) {
    this.current = { item, unsaved: false };
  }

  readonly state = (): DraftState => this.current;

  get item(): OutboxItem {
    return this.current.item;
  }

  setText(text: string): Promise<void> {
    return this.edit({ text });
  }

  /** For a resent message only: every other draft belongs to its recipient. */
  readdress(recipient: Recipient | null): Promise<void> {
    if (!this.item.resendOf) throw new Failure('invalid');
    return this.edit({ recipient });
  }

  /** Adds a photo, in place of the files named if it is their collage. */
  async addPhoto(
    { source, ...photo }: NewPhoto,
    replacing: string[] = [],
  ): Promise<void> {
    const file = await this.storage.keepPhoto(source);
    const kept = this.photosWithout(replacing);
    if (this.frozen || kept.length >= LIMITS.photosPerMessage) {
      await this.storage.releasePhotos([file]);
      throw new Failure(this.frozen ? 'cancelled' : 'invalid');
    }
    await this.edit({ photos: [...kept, { ...photo, file, path: null }] });
    await this.storage.releasePhotos(replacing);
  }

  async removePhoto(file: string): Promise<void> {
    if (this.frozen) return;
    await this.edit({ photos: this.photosWithout([file]) });
    await this.storage.releasePhotos([file]);
  }

  /** The one write that turns the draft into a queued message. If it fails, the draft is as it was. */
  publish(): Promise<void> {
    return (this.publishing ??= this.enqueue().catch((error: unknown) => {
      this.publishing = null;
      throw error;
    }));
  }

  async discard(): Promise<void> {
    if (this.frozen) return;
    await this.finish(() => this.storage.remove(this.item.id));
    await this.storage.releasePhotos(filesOf(this.item));
  }

  /** Resolves once the changes so far are stored, or have failed to be. */
  settled(): Promise<void> {
    return this.queue.idle();
  }

  private async enqueue(): Promise<void> {
    const { text, photos } = this.item;
    if (this.frozen || contentProblem(text, photos.length))
      throw new Failure('invalid');
    await this.finish(() =>
      this.storage.put({
        ...this.item,
        status: 'queued',
        createdAt: new Date(this.clock.now()).toISOString(),
        position: (this.storage.items.at(-1)?.position ?? 0) + 1,
      }),
    );
    await tolerate(
      'Dropping a replaced message',
      this.storage.dropReplaced({ ...this.item, status: 'queued' }),
    );
  }

  private async finish(lastWrite: () => Promise<void>): Promise<void> {
    this.frozen = true;
    try {
      await this.queue.run(lastWrite);
    } catch (error) {
      this.frozen = false;
      throw error;
    }
  }

  private photosWithout(files: string[]): OutboxPhoto[] {
    return this.item.photos.filter(photo => !files.includes(photo.file));
  }

  /** Changes made during one save share the next. */
  private async edit(patch: Partial<OutboxItem>): Promise<void> {
    if (this.frozen) return;
    this.set({ item: { ...this.item, ...patch } });
    await (this.waitingSave ??= this.queue.run(() => {
      this.waitingSave = null;
      return this.save();
    }));
  }

  private async save(): Promise<void> {
    const { item } = this;
    const isEmpty = item.text === '' && item.photos.length === 0;
    const write = isEmpty
      ? this.storage.remove(item.id)
      : this.storage.put(item);
    const unsaved = await write.then(
      () => false,
      () => true,
    );
    if (unsaved !== this.current.unsaved) this.set({ unsaved });
  }

  private set(change: Partial<DraftState>): void {
    this.current = { ...this.current, ...change };
    this.changed.emit();
  }
}
