// expo-image-picker's web version drops a whole selection for one file that is no image,
// and decodes every file before its size can be checked.
import type { PhotoOrigin, PickedFile } from '../photos/picked';

const pickedFiles = (files: FileList | null): PickedFile[] =>
  Array.from(files ?? [], file => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    bytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));

export function pickPhotos(
  origin: PhotoOrigin,
  _most: number,
  _startedAt: number,
): Promise<PickedFile[] | 'denied'> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  document.body.append(input);

  return new Promise(resolve => {
    const finish = () => {
      resolve(pickedFiles(input.files));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

/** Reports the files that are pasted into the page or dropped on it. Returns the function that stops this. */
export function onPastedPhotos(
  listener: (files: PickedFile[]) => void,
): () => void {
  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    listener(pickedFiles(data.files));
  }
  function paste(event: ClipboardEvent) {
    const data = event.clipboardData;
    // A word processor adds a picture of the text that was copied.
    const isText = data?.getData('text/html') && data.getData('text/plain');
    if (!isText) take(event, data);
  }
  function allowDrop(event: DragEvent) {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }
  const drop = (event: DragEvent) => take(event, event.dataTransfer);

  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('paste', paste, { signal });
  document.addEventListener('dragover', allowDrop, { signal });
  document.addEventListener('drop', drop, { signal });
  return () => listening.abort();
}

export async function reloadIfPickerIsStuck(): Promise<void> {}

/** A page that was unloaded behind the camera never gets its photo. */
export async function recoverPickedPhotos(
  _startedAt: number,
): Promise<PickedFile[] | 'lost'> {
  return 'lost';
}
