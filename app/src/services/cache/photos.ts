import type { PhotoSize } from '@care/contract';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import type { StaffApi } from '../api';
import type { Device, PhotoFolder } from '../device/ports';
import { Failure } from '../failure';
import { safeName } from '../storage-layout';

const BYTES_PER_SETTING = 60 * 1024 * 1024;
/** Listing a folder is slow, so it is trimmed on the first write and then after each this many bytes. */
const TRIM_EVERY = BYTES_PER_SETTING / 10;

/** Photos fetched for one user. The oldest go when a setting's share is full. */
export class PhotoCache {
  private readonly queue = new SerialQueue();
  private readonly untrimmed = new Map<string, number>();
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
  ): Promise<string> {
    const folder = this.folderOf(settingId);
    const name = `${size}${safeName(photoUrl)}.jpg`;
    const held = await folder.uri(name);
    if (held) return held;

    const bytes = await this.media.download(settingId, photoUrl, size);
    await this.queue.run(async () => {
      if (this.closed) throw new Failure('cancelled');
      const grown =
        (this.untrimmed.get(settingId) ?? TRIM_EVERY) + bytes.length;
      if (grown > TRIM_EVERY) await trim(folder);
      this.untrimmed.set(settingId, grown > TRIM_EVERY ? bytes.length : grown);
      await folder.put(name, bytes).catch(async () => {
        await folder.clear();
        await tolerate('Caching a photo', folder.put(name, bytes));
      });
    });
    const uri = await folder.uri(name);
    if (!uri) throw new Failure('device_storage');
    return uri;
  }

  forget(settingId: string): Promise<void> {
    return this.queue.run(() => this.folderOf(settingId).clear());
  }

  forgetAll(): Promise<void> {
    return this.queue.run(() => this.device.cachedPhotos(this.owner).clear());
  }

  /** Nothing is written afterwards. */
  close(): Promise<void> {
    this.closed = true;
    return this.queue.idle();
  }

  private folderOf(settingId: string): PhotoFolder {
    return this.device.cachedPhotos(`${this.owner}${safeName(settingId)}/`);
  }
}

async function trim(folder: PhotoFolder): Promise<void> {
  const newestFirst = (await folder.list()).sort(
    (a, b) => b.modified - a.modified,
  );
  let total = 0;
  const surplus = newestFirst.filter(
    ({ bytes }) => (total += bytes) > BYTES_PER_SETTING - TRIM_EVERY,
  );
  await folder.remove(surplus.map(entry => entry.name));
}
