import {
  createStore,
  delMany,
  get,
  getMany,
  promisifyRequest,
  set,
  type UseStore,
} from 'idb-keyval';
import type { PhotoFolder } from './ports';

/** Each stored file's `blob:` address, for as long as the page lives. */
const addresses = new Map<string, string>();

function folderIn(database: UseStore, path: string): PhotoFolder {
  const read = (name: string) => get<File>(path + name, database);
  const keys = () =>
    database('readonly', table =>
      promisifyRequest(
        table.getAllKeys(IDBKeyRange.bound(path, `${path}\uffff`)),
      ),
    ) as Promise<string[]>;

  async function removeKeys(doomed: string[]) {
    await delMany(doomed, database);
    for (const key of doomed) {
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    }
  }

  return {
    async put(name, source) {
      const content =
        typeof source === 'string'
          ? await (await fetch(source)).blob()
          : source;
      const file = new File([content], name, { type: 'image/jpeg' });
      await set(path + name, file, database);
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
    uploadPart: async name => (await read(name)) ?? null,
    list: async () =>
      (await getMany<File | undefined>(await keys(), database))
        .filter(file => file !== undefined)
        .map(({ name, size, lastModified }) => ({
          name,
          bytes: size,
          modified: lastModified,
        })),
    remove: names => removeKeys(names.map(name => path + name)),
    clear: async () => removeKeys(await keys()),
  };
}

const kept = createStore('care-outbox-photos', 'files');
const cached = createStore('care-cached-photos', 'files');

export const keptPhotos = (path: string) => folderIn(kept, path);
export const cachedPhotos = (path: string) => folderIn(cached, path);
