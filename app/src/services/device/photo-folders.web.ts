import {
  createStore,
  delMany,
  get,
  getMany,
  promisifyRequest,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type { FolderEntry, PhotoFolder } from './ports';

/** Photos are stored as bytes, because a private Safari window refuses a `File`. Release 1.0.0 stored a `File`. */
type StoredPhoto = ArrayBuffer | File;

/** Size and time have a key of their own, so that listing a folder reads no photo. */
type Details = Omit<FolderEntry, 'name'>;
const detailsKey = (key: string) => `details:${key}`;

/** Each stored file's `blob:` address, for as long as the page lives. */
const addresses = new Map<string, string>();

function folderIn(database: UseStore, path: string): PhotoFolder {
  async function read(name: string): Promise<File | null> {
    const stored = await get<StoredPhoto>(path + name, database);
    return stored ? new File([stored], name, { type: 'image/jpeg' }) : null;
  }

  const keys = () =>
    database('readonly', table =>
      promisifyRequest(
        table.getAllKeys(IDBKeyRange.bound(path, `${path}\uffff`)),
      ),
    ) as Promise<string[]>;

  async function removeKeys(removed: string[]) {
    await delMany([...removed, ...removed.map(detailsKey)], database);
    for (const key of removed) {
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    }
  }

  async function detailsOfFile(key: string): Promise<Details> {
    const file = await get<File>(key, database);
    return { bytes: file?.size ?? 0, modified: file?.lastModified ?? 0 };
  }

  return {
    async put(name, source) {
      const bytes =
        typeof source === 'string'
          ? await (await fetch(source)).arrayBuffer()
          : new Uint8Array(source).buffer;
      const details: Details = {
        bytes: bytes.byteLength,
        modified: Date.now(),
      };
      const key = path + name;
      await setMany(
        [
          [key, bytes],
          [detailsKey(key), details],
        ],
        database,
      );
    },
    async uri(name) {
      const key = path + name;
      if (!addresses.has(key)) {
        const file = await read(name);
        if (file && !addresses.has(key))
          addresses.set(key, URL.createObjectURL(file));
      }
      return addresses.get(key) ?? null;
    },
    uploadPart: read,
    async list() {
      const all = await keys();
      const details = await getMany<Details | undefined>(
        all.map(detailsKey),
        database,
      );
      return Promise.all(
        all.map(async (key, index) => ({
          name: key.slice(path.length),
          ...(details[index] ?? (await detailsOfFile(key))),
        })),
      );
    },
    remove: names => removeKeys(names.map(name => path + name)),
    clear: async () => removeKeys(await keys()),
  };
}

/** Safari can close a connection without the event that idb-keyval waits for, so a failed call gets a new one. */
function reopeningStore(name: string): UseStore {
  let store = createStore(name, 'files');
  return (mode, use) =>
    store(mode, use).catch(() => {
      store = createStore(name, 'files');
      return store(mode, use);
    });
}

const kept = reopeningStore('care-outbox-photos');
const cached = reopeningStore('care-cached-photos');

export const keptPhotos = (path: string) => folderIn(kept, path);
export const cachedPhotos = (path: string) => folderIn(cached, path);
