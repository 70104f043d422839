// Finds the photos that were being picked or prepared when the system ended the app.
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

/** The camera writes straight into the picker's folder, in a file that starts out empty. */
const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
const manipulatorFolder = () => new Directory(Paths.cache, 'ImageManipulator');
const savedRoot = () => new Directory(Paths.cache, 'InterruptedPick');
/** It exists for the latest pick on this device only, whoever began it. */
const savedFolder = (startedAt: number) =>
  new Directory(savedRoot(), String(startedAt));

const filesIn = (folder: Directory): File[] =>
  (folder.exists ? folder.list() : []).filter(entry => entry instanceof File);

export const isLatestPick = (startedAt: number): boolean =>
  savedFolder(startedAt).exists;

/** Deletes what earlier picks left behind, so that whatever is found later belongs to this one. */
export async function beginPick(startedAt: number): Promise<void> {
  if (isLatestPick(startedAt)) return;
  if (savedRoot().exists) savedRoot().delete();
  // Reading the picker's kept result clears it.
  await getPendingResultAsync();
  for (const file of filesIn(pickerFolder())) file.delete();
  savedFolder(startedAt).create({ intermediates: true });
}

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
      : filesIn(pickerFolder()).filter(file => file.size > 0);

  for (const [index, file] of picked.entries())
    await file.copy(new File(savedFolder(startedAt), `${index + 1}.jpg`), {
      overwrite: true,
    });

  for (const folder of [pickerFolder(), manipulatorFolder()])
    for (const file of filesIn(folder)) file.delete();
}

/** What `saveInterruptedPick` has saved, in the order picked. */
export const savedPicks = (startedAt: number): File[] =>
  filesIn(savedFolder(startedAt)).sort((a, b) => (a.name < b.name ? -1 : 1));
