import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from './ports';

function folderIn(root: () => Directory, path: string): PhotoFolder {
  const folder = () => new Directory(root(), path);
  const existing = (name: string) => {
    const file = new File(folder(), name);
    return file.exists ? file : null;
  };

  return {
    async put(name, source) {
      folder().create({ intermediates: true, idempotent: true });
      // Under its real name a file is always whole.
      const partial = new File(folder(), `${name}.part`);
      try {
        if (typeof source === 'string')
          await new File(source).copy(partial, { overwrite: true });
        else partial.write(source);
        await partial.move(new File(folder(), name), { overwrite: true });
      } catch (error) {
        existing(`${name}.part`)?.delete();
        throw error;
      }
    },
    uri: async name => existing(name)?.uri ?? null,
    async uploadPart(name) {
      const uri = existing(name)?.uri;
      return uri ? { uri, name, type: 'image/jpeg' } : null;
    },
    list: async () =>
      (folder().exists ? folder().list() : [])
        .filter(entry => entry instanceof File)
        .map(({ name, size, lastModified }) => ({
          name,
          bytes: size,
          modified: lastModified ?? 0,
        })),
    async remove(names) {
      for (const name of names) existing(name)?.delete();
    },
    async clear() {
      if (folder().exists) folder().delete();
    },
  };
}

export const keptPhotos = (path: string) =>
  folderIn(() => Paths.document, path);
export const cachedPhotos = (path: string) => folderIn(() => Paths.cache, path);
