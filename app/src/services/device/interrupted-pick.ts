// Finds the photos of a pick during which Android ended the app.
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

/** The camera writes straight into the picker's folder, in a file that starts out empty. */
const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
const manipulatorFolder = () => new Directory(Paths.cache, 'ImageManipulator');
const savedFolder = () => new Directory(Paths.cache, 'InterruptedPick');

const filesIn = (folder: Directory): File[] =>
  (folder.exists ? folder.list() : []).filter(entry => entry instanceof File);

const isWrittenSince = (time: number) => (file: File) =>
  file.size > 0 && (file.lastModified ?? 0) >= time;

/**
 * Copies the picked photos into a folder of our own, and deletes all that the libraries left behind:
 * those files still have their location data, and the phone is shared.
 */
export async function saveInterruptedPick(startedAt: number): Promise<void> {
  // The picker has a result only if the process outlived the activity.
  const result = await getPendingResultAsync();
  const picked =
    result && 'assets' in result && result.assets
      ? result.assets.map(({ uri }) => new File(uri))
      : filesIn(pickerFolder()).filter(isWrittenSince(startedAt));

  savedFolder().create({ idempotent: true });
  for (const [index, file] of picked.entries())
    await file.copy(new File(savedFolder(), `${index + 1}-${startedAt}.jpg`), {
      overwrite: true,
    });

  const ofEarlierPicks = filesIn(savedFolder()).filter(
    file => !isWrittenSince(startedAt)(file),
  );
  for (const file of [
    ...filesIn(pickerFolder()),
    ...filesIn(manipulatorFolder()),
    ...ofEarlierPicks,
  ])
    file.delete();
}

/** What `saveInterruptedPick` has saved, in the order picked. */
export const savedPicks = (startedAt: number): File[] =>
  filesIn(savedFolder())
    .filter(isWrittenSince(startedAt))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
