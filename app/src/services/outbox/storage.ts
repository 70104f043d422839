import { Emitter } from '../../utils/emitter';
import { logProblem, tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device, PhotoFolder } from '../device/ports';
import { Failure, storageFailure } from '../failure';
import { keysUnder, OUTBOX_AREA, removeKeys } from '../storage/layout';
import { filesOf } from './content';
import { isWorthKeeping, itemFormat, type OutboxItem } from './item';
import { byPosition } from './order';

type CacheEvictor = () => Promise<unknown>;

/** Ways to free space for each kind of write, mildest first. */
export type CacheEvictors = Record<
  'forRecord' | 'forPhoto',
  readonly CacheEvictor[]
>;

/** A record that is damaged, or that a newer release wrote. */
export interface UnreadableRecord {
  id: string;
  isNewer: boolean;
}

/**
 * One user's drafts and unsent messages on disk: a key for each, and their photo files.
 * Changes happen one at a time, and show in memory only once they are stored.
 */
export class OutboxStorage {
  readonly changed = new Emitter();
  readonly photos: PhotoFolder;
  /** They stay on disk untouched, with their photos. */
  unreadable: readonly UnreadableRecord[] = [];

  private readonly byId = new Map<string, OutboxItem>();
  /** Each with its stored text, if that could be read. */
  private readonly unreadableById = new Map<
    string,
    UnreadableRecord & { text: string }
  >();
  private readonly filesInUse = new Set<ReadonlySet<string>>();
  private readonly queue = new SerialQueue();
  private readonly prefix: string;
  private ordered: OutboxItem[] | null = null;
  private lastPosition = 0;
  private closed = false;

  constructor(
    private readonly device: Device,
    owner: string,
    private readonly cacheEvictors: CacheEvictors,
  ) {
    this.prefix = owner + OUTBOX_AREA;
    this.photos = device.keptPhotos(owner);
  }

  /** Drafts that were never queued, then the rest in queue order. */
  get items(): readonly OutboxItem[] {
    if (!this.ordered) {
      const all = [...this.byId.values()];
      const superseded = new Set(all.map(item => item.supersededRecord));
      this.ordered = all
        .filter(({ id }) => !superseded.has(id))
        .sort(byPosition);
    }
    return this.ordered;
  }

  firstPosition(): number {
    return this.items.find(item => item.position !== null)?.position ?? 0;
  }

  /** The place behind every other, including one that is still being written. */
  nextPosition(): number {
    const lastStored = this.items.at(-1)?.position ?? 0;
    return (this.lastPosition = Math.max(this.lastPosition, lastStored) + 1);
  }

  get(id: string): OutboxItem | undefined {
    return this.byId.get(id);
  }

  /** Reads the disk, and finishes what a crash interrupted. */
  async open(): Promise<void> {
    const keys = await keysUnder(this.device.store, this.prefix);
    await this.read(keys.map(key => key.slice(this.prefix.length)));
    for (const item of this.items) {
      const spare = isWorthKeeping(item) ? item.supersededRecord : item.id;
      if (spare && this.byId.has(spare))
        await tolerate('Removing a spare record', this.remove(spare));
    }
    await tolerate('Removing unused photos', this.sweepPhotos());
  }

  /** Storage may have failed only for the moment. */
  async rereadUnreadable(): Promise<void> {
    const ids = [...this.unreadableById.keys()];
    if (ids.length > 0) await this.read(ids);
  }

  put(item: OutboxItem): Promise<void> {
    return this.change(async () => {
      const earlierFiles = this.filesOfRecord(item.id);
      await this.write(item);
      await this.removeUnused(earlierFiles);
    });
  }

  /** Stores a change to the item as it is by then. One that was removed meanwhile stays removed, and the result is undefined. */
  update(
    id: string,
    patchFor: (item: OutboxItem) => Partial<OutboxItem>,
  ): Promise<OutboxItem | undefined> {
    return this.change(async () => {
      const item = this.byId.get(id);
      if (item) await this.write({ ...item, ...patchFor(item) });
      return this.byId.get(id);
    });
  }

  /** Like `update`, for what must show even when the disk is full: why a try failed. */
  noteFailure(id: string, patch: Partial<OutboxItem>): Promise<void> {
    return this.queue.run(async () => {
      const item = this.byId.get(id);
      if (!item || this.closed) return;
      this.show({ ...item, ...patch });
      await tolerate('Noting a failure', this.write({ ...item, ...patch }));
    });
  }

  /** The record goes first: a crash then leaves a spare file, never a message without its photo. */
  remove(id: string): Promise<void> {
    return this.change(async () => {
      const superseded = this.byId.get(id)?.supersededRecord;
      if (superseded) await this.removeRecord(superseded);
      await this.removeRecord(id);
    });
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

  /** Keeps the files in this set, which may grow, though no record names them. Returns the function that ends this. */
  reserveFiles(files: ReadonlySet<string>): () => void {
    this.filesInUse.add(files);
    return () => void this.filesInUse.delete(files);
  }

  /** Removes those of these files that nothing needs. */
  releasePhotos(files: Iterable<string>): Promise<void> {
    return this.queue.run(async () => {
      if (!this.closed) await this.removeUnused(files);
    });
  }

  /** Awaits the changes begun so far. */
  settled(): Promise<void> {
    return this.queue.idle();
  }

  /** Awaits the changes begun so far and refuses later ones. */
  close(): Promise<void> {
    return this.queue.run(async () => void (this.closed = true));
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
          const text = await this.device.store
            .getItem(this.prefix + id)
            .catch(() => '');
          const { state, value: item } = itemFormat.parse(text);
          this.unreadableById.delete(id);
          const isNewer = state === 'newer';
          if (item?.id === id) this.byId.set(id, item);
          else if (text !== null)
            this.unreadableById.set(id, { id, isNewer, text });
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
    this.show(item);
  }

  private async removeRecord(id: string): Promise<void> {
    await removeKeys(this.device.store, [this.prefix + id]).catch(cause => {
      throw storageFailure(cause);
    });
    const files = this.filesOfRecord(id);
    this.byId.delete(id);
    this.unreadableById.delete(id);
    this.announce();
    await this.removeUnused(files);
  }

  private filesOfRecord(id: string): string[] {
    const item = this.byId.get(id);
    return item ? filesOf(item.content) : [];
  }

  private show(item: OutboxItem): void {
    this.byId.set(item.id, item);
    this.announce();
  }

  private announce(): void {
    this.ordered = null;
    if (this.unreadable.length + this.unreadableById.size > 0)
      this.unreadable = [...this.unreadableById.values()].map(
        ({ id, isNewer }) => ({ id, isNewer }),
      );
    this.changed.emit();
  }

  private async sweepPhotos(): Promise<void> {
    // Any file might belong to an entry that cannot be read.
    if (this.unreadableById.size > 0) return;
    const files = await this.photos.list();
    await this.releasePhotos(files.map(entry => entry.name));
  }

  private async removeUnused(files: Iterable<string>): Promise<void> {
    const unused = new Set(files);
    for (const reserved of this.filesInUse)
      for (const file of reserved) unused.delete(file);
    if (unused.size === 0) return;
    for (const { content } of this.byId.values())
      for (const file of filesOf(content)) unused.delete(file);
    for (const { text } of this.unreadableById.values())
      for (const file of unused) if (text.includes(file)) unused.delete(file);
    if (unused.size > 0)
      await tolerate('Removing photos', this.photos.remove([...unused]));
  }
}

async function writeEvictingCaches(
  cacheEvictors: readonly CacheEvictor[],
  write: () => Promise<void>,
): Promise<void> {
  let lastCause: unknown;
  for (const evict of [null, ...cacheEvictors]) {
    if (evict) await tolerate('Making room', evict());
    try {
      return await write();
    } catch (cause) {
      logProblem('Writing to the outbox', cause);
      lastCause = cause;
    }
  }
  throw storageFailure(lastCause);
}
