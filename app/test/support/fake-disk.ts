export const MEGABYTE = 1024 * 1024;
const LARGEST_VALUE = 2 * MEGABYTE;

const sizeOf = (key: string, value?: string) =>
  value === undefined ? 0 : Buffer.byteLength(key + value);

/** What outlives the app: a key-value store with Android's limits, and photo files. */
export class FakeDisk {
  readonly values = new Map<string, string>();
  /** By path, below `kept/` or `cached/`. */
  readonly files = new Map<string, { bytes: Uint8Array; modified: number }>();
  readonly unreadableKeys = new Set<string>();
  valueCapacity = 6 * MEGABYTE;
  fileCapacity = Infinity;
  /** `full` refuses writes, `failing` removals too. */
  condition: 'sound' | 'full' | 'failing' = 'sound';

  private filesWritten = 0;

  get valueBytes() {
    return [...this.values].reduce((sum, entry) => sum + sizeOf(...entry), 0);
  }

  get fileBytes() {
    return [...this.files.values()].reduce((sum, f) => sum + f.bytes.length, 0);
  }

  keysWith(text: string) {
    return [...this.values.keys()].filter(key => key.includes(text));
  }

  pathsUnder(folder: string) {
    return [...this.files.keys()].filter(path => path.startsWith(folder));
  }

  /** `perform` runs each call, and learns from the label whether it changes anything. */
  store(perform) {
    return {
      getAllKeys: () => perform('read', () => [...this.values.keys()]),
      getItem: key =>
        perform('read', () => {
          if (this.unreadableKeys.has(key)) throw new Error('Cannot read');
          return this.values.get(key) ?? null;
        }),
      setItem: (key, value) =>
        perform(`set ${key}`, () => {
          const size = sizeOf(key, value);
          const growth = size - sizeOf(key, this.values.get(key));
          if (size > LARGEST_VALUE) throw new Error('Row too big');
          this.needRoom(this.valueCapacity - this.valueBytes - growth);
          this.values.set(key, value);
        }),
      multiRemove: keys =>
        perform(`remove ${keys}`, () => this.removeFrom(this.values, keys)),
    };
  }

  folder(path: string, perform) {
    const withFile = (name, use) =>
      perform('read', () => {
        const file = this.files.get(path + name);
        return file ? use(file) : null;
      });
    const remove = paths =>
      perform('remove files', () => this.removeFrom(this.files, paths()));

    return {
      put: (name, source) =>
        perform('put file', () => {
          const bytes = this.files.get(source)?.bytes ?? source;
          this.needRoom(this.fileCapacity - this.fileBytes - bytes.length);
          this.files.set(path + name, { bytes, modified: ++this.filesWritten });
        }),
      uri: name => withFile(name, () => path + name),
      uploadPart: name =>
        withFile(
          name,
          ({ bytes }) => new File([bytes], name, { type: 'image/jpeg' }),
        ),
      list: () =>
        perform('read', () =>
          this.pathsUnder(path).map(full => {
            const { bytes, modified } = this.files.get(full);
            const name = full.slice(path.length);
            return { name, bytes: bytes.length, modified };
          }),
        ),
      remove: names => remove(() => names.map(name => path + name)),
      clear: () => remove(() => this.pathsUnder(path)),
    };
  }

  private needRoom(leftAfterwards: number) {
    if (this.condition !== 'sound' || leftAfterwards < 0)
      throw new Error('Disk full');
  }

  private removeFrom(entries, keys) {
    if (this.condition === 'failing') throw new Error('Disk failure');
    for (const key of keys) entries.delete(key);
  }
}
