// Image files that begin and end as their format does, and hold a description in place of pixels.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

const ENVELOPES = {
  jpeg: ['\xff\xd8\xff\xda', '\xff\xd9'],
  png: ['\x89PNG', 'IEND'],
  heic: ['\0\0\0\x18ftypheic', ''],
};

const TEMPORARY_FOLDERS = [
  'ImagePicker',
  'ImageManipulator',
  'InterruptedPick',
  'ReactNative',
];

const filesUnder = (folder: Directory): File[] =>
  (folder.exists ? folder.list() : []).flatMap(entry =>
    entry instanceof File ? entry : filesUnder(entry),
  );

/** What the picker, the manipulator and the capture have left in the cache. */
export const temporaryFiles = () =>
  TEMPORARY_FOLDERS.flatMap(name =>
    filesUnder(new Directory(Paths.cache, name)),
  );

export function writeTemporary(
  content: Uint8Array,
  folderName = 'ReactNative',
): string {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.jpg`);
  file.write(content);
  return file.uri;
}

/** `shows` is any value by which a test knows the picture again. */
export function imageBytes(image): Buffer {
  const whole = { format: 'jpeg', width: 400, height: 300, ...image };
  const [start, end] = ENVELOPES[whole.format];
  return Buffer.from(start + JSON.stringify(whole) + end, 'latin1');
}

/** Throws for what is no image, as a decoder does. */
export function describedImage(content: string) {
  return JSON.parse(content.match(/\{.*\}/)[0]);
}

export const imageAt = (uri: string) =>
  describedImage(new File(uri).textSync());
