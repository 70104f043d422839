import { PHOTO_SIZES, type PhotoSize } from '@care/contract';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { StaffApi } from '../api';
import type { Device, PhotoFolder } from '../device/ports';
import { Failure, failureCode } from '../failure';
import { safeName } from '../storage/layout';

const BYTES_PER_SETTING = 60 * 1024 * 1024;
/** Listing a folder is slow, so it is trimmed on the first write and then after each this many bytes. */
const TRIM_EVERY = BYTES_PER_SETTING / 10;

const fileName = (photoUrl: string, size: PhotoSize): string =>
  `${size}${safeName(photoUrl)}.jpg`;

const thumbnailKey = (settingId: string, photoUrl: string): string =>
  JSON.stringify([settingId, photoUrl]);

/** Photos fetched for one user. The oldest go when a setting's share is full. */
export class PhotoCache {
  private readonly writes = new SerialQueue();
  private readonly laterFetches = new SerialQueue();
  private readonly thumbnailFetches = new Map<string, Promise<string>>();
  private readonly untrimmed = new Map<string, number>();
  /** The thumbnails that `keepThumbnails` need not look for again, until the cache loses something. */
  private readonly checked = new Set<string>();
  private closed = false;

  constructor(
    private readonly device: Device,
    private readonly owner: string,
    private readonly media: StaffApi['media'],
  ) {}

  /** A local address for the photo, which is fetched if need be. */
  async uri(
    settingId: string,
    photoUrl: string,
    size: PhotoSize,
    signal?: AbortSignal,
  ): Promise<string> {
    const cached = await this.folderOf(settingId).uri(fileName(photoUrl, size));
    if (cached) return cached;
    if (size === 'thumb') return this.fetchThumbnail(settingId, photoUrl);
    const fetch = () => this.fetch(settingId, photoUrl, size, signal);
    // The user is waiting for a full photo, while a medium one only sharpens its thumbnail.
    return size === 'full' ? fetch() : this.afterThumbnails(fetch);
  }

  /** The largest copy that the device has, or null. */
  async largestCached(
    settingId: string,
    photoUrl: string,
  ): Promise<string | null> {
    const folder = this.folderOf(settingId);
    const cached = await Promise.all(
      PHOTO_SIZES.map(size => folder.uri(fileName(photoUrl, size))),
    );
    return cached.filter(Boolean).at(-1) ?? null;
  }

  /** Fetches thumbnails for use offline, behind whatever a screen is loading. It stops at any failure but a missing photo. */
  async keepThumbnails(settingId: string, photoUrls: string[]): Promise<void> {
    for (const photoUrl of photoUrls) {
      const key = thumbnailKey(settingId, photoUrl);
      if (this.checked.has(key)) continue;
      try {
        await this.afterThumbnails(() =>
          this.uri(settingId, photoUrl, 'thumb'),
        );
      } catch (error) {
        if (failureCode(error) !== 'not_found') return;
      }
      this.checked.add(key);
    }
  }

  forget(settingId: string): Promise<void> {
    return this.writes.run(() => this.clear(this.folderOf(settingId)));
  }

  forgetAll(): Promise<void> {
    return this.writes.run(() =>
      this.clear(this.device.cachedPhotos(this.owner)),
    );
  }

  /** Nothing is written afterwards. */
  close(): Promise<void> {
    this.closed = true;
    return this.writes.idle();
  }

  /** One at a time, so that on a slow link the first picture is sharp early rather than all of them late. */
  private afterThumbnails(fetch: () => Promise<string>): Promise<string> {
    return this.laterFetches.run(async () => {
      await Promise.allSettled(this.thumbnailFetches.values());
      return fetch();
    });
  }

  private fetchThumbnail(settingId: string, photoUrl: string): Promise<string> {
    const key = thumbnailKey(settingId, photoUrl);
    const fetching =
      this.thumbnailFetches.get(key) ??
      this.fetch(settingId, photoUrl, 'thumb').finally(() =>
        this.thumbnailFetches.delete(key),
      );
    this.thumbnailFetches.set(key, fetching);
    return fetching;
  }

  private async fetch(
    settingId: string,
    photoUrl: string,
    size: PhotoSize,
    signal?: AbortSignal,
  ): Promise<string> {
    if (signal?.aborted) throw new Failure('cancelled');
    const folder = this.folderOf(settingId);
    const name = fileName(photoUrl, size);
    const bytes = await this.media.download(settingId, photoUrl, size, signal);
    await this.writes.run(async () => {
      if (this.closed) throw new Failure('cancelled');
      const grown =
        (this.untrimmed.get(settingId) ?? TRIM_EVERY) + bytes.length;
      if (grown > TRIM_EVERY) await this.trim(folder);
      this.untrimmed.set(settingId, grown > TRIM_EVERY ? bytes.length : grown);
      await folder.put(name, bytes).catch(async () => {
        await this.clear(folder);
        await tolerate('Caching a photo', folder.put(name, bytes));
      });
    });
    const uri = await folder.uri(name);
    if (!uri) throw new Failure('device_storage');
    return uri;
  }

  private folderOf(settingId: string): PhotoFolder {
    return this.device.cachedPhotos(`${this.owner}${safeName(settingId)}/`);
  }

  private clear(folder: PhotoFolder): Promise<void> {
    this.checked.clear();
    return folder.clear();
  }

  private async trim(folder: PhotoFolder): Promise<void> {
    const newestFirst = (await folder.list()).sort(
      (a, b) => b.modified - a.modified,
    );
    let total = 0;
    const surplus = newestFirst.filter(
      ({ bytes }) => (total += bytes) > BYTES_PER_SETTING - TRIM_EVERY,
    );
    if (surplus.length > 0) this.checked.clear();
    await folder.remove(surplus.map(entry => entry.name));
  }
}
