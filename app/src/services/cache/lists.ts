import * as v from 'valibot';
import { Emitter } from '../../utils/emitter';
import { parseJson } from '../../utils/json';
import { logProblem, tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { Device } from '../device/ports';
import { CACHE_AREA, keysUnder, removeKeys, safeName } from '../storage/layout';

export const ROSTER_LIST = 'roster';

/** Android cannot read back a value over about 2 MB, so a long list is stored in parts. */
const ITEMS_PER_PART = 400;

const HeadSchema = v.object({
  format: v.literal(1),
  savedAt: v.number(),
  /** The keys of its parts, in order. */
  parts: v.array(v.string()),
});

export interface SavedList<Item> {
  items: Item[];
  savedAt: number;
}

/** The last lists that the server sent one user: rosters, the care setting's profile and the first pages of messages. */
export class ListCache {
  /** Names a setting whose lists are being forgotten, so that no copy in memory is written back. */
  readonly forgotten = new Emitter<string>();

  private readonly queue = new SerialQueue();
  private readonly prefix: string;
  private closed = false;

  constructor(
    private readonly device: Device,
    owner: string,
  ) {
    this.prefix = owner + CACHE_AREA;
  }

  /** Null when there is none, or it cannot be read whole. */
  read<Item>(settingId: string, name: string): Promise<SavedList<Item> | null> {
    return this.queue.run(() => this.load(this.keyOf(settingId, name)));
  }

  /** Replaces a list whole or, returning false, leaves the earlier one. */
  write(settingId: string, name: string, items: unknown[]): Promise<boolean> {
    const savedAt = this.device.clock.now();
    return this.queue.run(() =>
      this.save(this.keyOf(settingId, name), { items, savedAt }),
    );
  }

  /** Corrects a list and keeps its age. `correct` returns null for no change. A list that cannot be corrected is removed. */
  correct<Item>(
    settingId: string,
    name: string,
    correct: (items: Item[]) => Item[] | null,
  ): Promise<void> {
    const headKey = this.keyOf(settingId, name);
    return this.queue.run(async () => {
      const saved = await this.load<Item>(headKey);
      if (saved) {
        const items = correct(saved.items);
        if (!items || (await this.save(headKey, { ...saved, items }))) return;
      }
      await this.remove(headKey.slice(this.prefix.length));
    });
  }

  forget(settingId: string): Promise<void> {
    this.forgotten.emit(settingId);
    return this.queue.run(() => this.remove(`${safeName(settingId)}/`));
  }

  forgetAllButRosters(): Promise<void> {
    return this.queue.run(() => this.remove('', key => !isRoster(key)));
  }

  forgetAll(): Promise<void> {
    return this.queue.run(() => this.remove(''));
  }

  /** Nothing is written afterwards. */
  close(): Promise<void> {
    this.closed = true;
    return this.queue.idle();
  }

  private keyOf(settingId: string, name: string): string {
    return `${this.prefix}${safeName(settingId)}/${safeName(name)}/`;
  }

  private async load<Item>(headKey: string): Promise<SavedList<Item> | null> {
    const readJson = (key: string) =>
      this.device.store.getItem(key).then(parseJson, () => undefined);
    const head = await readJson(headKey);
    if (!v.is(HeadSchema, head)) return null;
    const parts = await Promise.all(head.parts.map(readJson));
    return parts.every(Array.isArray)
      ? { items: parts.flat() as Item[], savedAt: head.savedAt }
      : null;
  }

  private async save(
    headKey: string,
    list: SavedList<unknown>,
  ): Promise<boolean> {
    if (this.closed) return false;
    if (await this.replace(headKey, list)) return true;
    await tolerate(
      'Making room',
      this.remove('', key => !isRoster(key)),
    );
    return this.replace(headKey, list);
  }

  /** New parts go under new keys and the head is written last, so a failure part-way changes nothing. */
  private async replace(
    headKey: string,
    { items, savedAt }: SavedList<unknown>,
  ): Promise<boolean> {
    const { store, newUuid } = this.device;
    const batch = headKey + newUuid();
    const parts: string[] = [];
    let written = false;
    try {
      for (let start = 0; start < items.length; start += ITEMS_PER_PART) {
        const key = `${batch}/${start}`;
        parts.push(key);
        const part = items.slice(start, start + ITEMS_PER_PART);
        await store.setItem(key, JSON.stringify(part));
      }
      const head = { format: 1, savedAt, parts };
      await store.setItem(headKey, JSON.stringify(head));
      written = true;
    } catch (cause) {
      logProblem('Caching a list', cause);
    }
    const isUnused = (key: string) =>
      key !== headKey && key.startsWith(batch) !== written;
    await tolerate(
      'Tidying the cache',
      this.remove(headKey.slice(this.prefix.length), isUnused),
    );
    return written;
  }

  private async remove(
    scope: string,
    matches: (key: string) => boolean = () => true,
  ): Promise<void> {
    const keys = await keysUnder(this.device.store, this.prefix + scope);
    await removeKeys(this.device.store, keys.filter(matches));
  }
}

const isRoster = (key: string): boolean => key.includes(`/${ROSTER_LIST}/`);
