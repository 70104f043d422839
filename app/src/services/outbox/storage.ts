import { Emitter } from '../../utils/emitter';
import { logProblem, tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device, PhotoFolder } from '../device/ports';
import { Failure } from '../failure';
import { keysUnder, OUTBOX_AREA, removeKeys } from '../storage-layout';
import { filesOf, isDraft, itemFormat, type OutboxItem } from './item';

type CacheEvictor = () => Promise<unknown>;

/** Ways to free space for each kind of write, mildest first. */
export type CacheEvictors = Record<
  'forRecord' | 'forPhoto',
  readonly CacheEvictor[]
>;

/**
 * One user's drafts and unsent messages on disk: a key for each, and their photo files.
 * Changes happen one at a time, and show in memory only once they are stored.
 */
export class OutboxStorage {
  readonly changed = new Emitter();
  readonly photos: PhotoFolder;

  private readonly byId = new Map<string, OutboxItem>();
  private readonly damaged = new Set<string>();
  /** Items whose latest note the disk did not take. */
  private readonly notedOnly = new Set<string>();
  private readonly queue = new SerialQueue();
  private readonly prefix: string;
  private ordered: OutboxItem[] | null = null;
  private closed = false;

  constructor(
    private readonly device: Device,
    owner: string,
    private readonly cacheEvictors: CacheEvictors,
  ) {
    this.prefix = owner + OUTBOX_AREA;
    this.photos = device.keptPhotos(owner);
  }

  /** In queue order, without those whose replacement is already queued. */
  get items(): readonly OutboxItem[] {
    if (!this.ordered) {
      const all = [...this.byId.values()];
      const replaced = new Set(all.map(replacedId));
      this.ordered = all
        .filter(({ id }) => !replaced.has(id))
        .sort((a, b) => a.position - b.position);
    }
    return this.ordered;
  }

  /** Entries that cannot be read. They stay on disk untouched. */
  get unreadableIds(): string[] {
    return [...this.damaged];
  }

  get(id: string): OutboxItem | undefined {
    return this.byId.get(id);
  }

  /** Reads the disk, and finishes what a crash interrupted. */
  async open(): Promise<void> {
    const keys = await keysUnder(this.device.store, this.prefix);
    await this.read(keys.map(key => key.slice(this.prefix.length)));
    for (const item of this.items)
      await tolerate('Dropping a replaced message', this.dropReplaced(item));
    await tolerate('Removing unused photos', this.sweepPhotos());
  }

  /** Storage may have failed only for the moment. */
  async rereadUnreadable(): Promise<void> {
    if (this.damaged.size > 0) await this.read(this.unreadableIds);
  }

  put(item: OutboxItem): Promise<void> {
    return this.change(async () => {
      // Otherwise a refused message would be queued again after a restart, beside its replacement.
      for (const noted of this.items)
        if (this.notedOnly.has(noted.id)) await this.write(noted);
      const earlierFiles = filesOf(this.byId.get(item.id));
      await this.write(item);
      await this.removeUnused(earlierFiles);
    });
  }

  /** Stores a change. An item that was removed meanwhile stays removed, and the result is undefined. */
  update(
    id: string,
    patch: Partial<OutboxItem>,
  ): Promise<OutboxItem | undefined> {
    return this.change(async () => {
      const item = this.byId.get(id);
      if (item) await this.write({ ...item, ...patch });
      return this.byId.get(id);
    });
  }

  /** Like `update`, for what must show even when the disk is full: why a try failed. */
  note(id: string, patch: Partial<OutboxItem>): Promise<void> {
    return this.queue.run(async () => {
      const item = this.byId.get(id);
      if (!item || this.closed) return;
      this.notedOnly.add(id);
      this.show({ ...item, ...patch });
      await tolerate('Noting a failure', this.write({ ...item, ...patch }));
    });
  }

  /** The record goes first: a crash then leaves a spare file, never a message without its photo. */
  remove(id: string): Promise<void> {
    return this.change(async () => {
      await removeKeys(this.device.store, [this.prefix + id]).catch(() => {
        throw new Failure('device_storage');
      });
      const files = filesOf(this.byId.get(id));
      this.byId.delete(id);
      this.damaged.delete(id);
      this.notedOnly.delete(id);
      this.announce();
      await this.removeUnused(files);
    });
  }

  /** Once a message is queued in place of a refused one, that one must not be sent again. */
  async dropReplaced(item: OutboxItem): Promise<void> {
    const id = replacedId(item);
    if (id && (this.byId.has(id) || this.damaged.has(id)))
      await this.remove(id);
  }

  /** Copies an image into the user's folder and returns its name there. */
  keepPhoto(source: string | Uint8Array<ArrayBuffer>): Promise<string> {
    const file = `${this.device.newUuid()}.jpg`;
    return this.change(async () => {
      await writeEvictingCaches(this.cacheEvictors.forPhoto, () =>
        this.photos.put(file, source),
      );
      return file;
    });
  }

  /** Removes those of these files that no item shows. */
  releasePhotos(files: string[]): Promise<void> {
    return this.queue.run(() => this.removeUnused(files));
  }

  /** Awaits the changes begun so far and refuses later ones. */
  close(): Promise<void> {
    return this.queue.run(async () => void (this.closed = true));
  }

  async erase(): Promise<void> {
    const { store } = this.device;
    await removeKeys(store, await keysUnder(store, this.prefix));
    await this.photos.clear();
  }

  private change<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue.run(async () => {
      if (this.closed) throw new Failure('cancelled');
      return job();
    });
  }

  private read(ids: string[]): Promise<void> {
    return this.queue.run(async () => {
      await Promise.all(
        ids.map(async id => {
          const stored = await this.device.store
            .getItem(this.prefix + id)
            .catch(() => '');
          const item = itemFormat.parse(stored).value;
          this.damaged.delete(id);
          if (item?.id === id) this.byId.set(id, item);
          else if (stored !== null) this.damaged.add(id);
        }),
      );
      this.announce();
    });
  }

  private async write(item: OutboxItem): Promise<void> {
    const stored = itemFormat.stringify(item);
    await writeEvictingCaches(this.cacheEvictors.forRecord, () =>
      this.device.store.setItem(this.prefix + item.id, stored),
    );
    this.notedOnly.delete(item.id);
    this.show(item);
  }

  private show(item: OutboxItem): void {
    this.byId.set(item.id, item);
    this.announce();
  }

  private announce(): void {
    this.ordered = null;
    this.changed.emit();
  }

  private async sweepPhotos(): Promise<void> {
    // Any file might belong to an entry that cannot be read.
    if (this.damaged.size > 0) return;
    const files = await this.photos.list();
    await this.releasePhotos(files.map(entry => entry.name));
  }

  private async removeUnused(files: string[]): Promise<void> {
    const unused = new Set(files);
    for (const { photos } of this.byId.values())
      for (const { file } of photos) unused.delete(file);
    if (unused.size > 0)
      await tolerate('Removing photos', this.photos.remove([...unused]));
  }
}

const replacedId = (item: OutboxItem): string | null =>
  isDraft(item) ? null : item.resendOf;

async function writeEvictingCaches(
  cacheEvictors: readonly CacheEvictor[],
  write: () => Promise<void>,
): Promise<void> {
  for (const evict of [null, ...cacheEvictors]) {
    if (evict) await tolerate('Making room', evict());
    try {
      return await write();
    } catch (cause) {
      logProblem('Writing to the outbox', cause);
    }
  }
  throw new Failure('device_storage');
}
