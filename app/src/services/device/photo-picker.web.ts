// expo-image-picker's web version drops a whole selection for one file that is no image,
// and decodes every file before its size can be checked.
import type { PhotoOrigin, PickedFile } from '../photos/picked';

export function pickPhotos(
  origin: PhotoOrigin,
  _most: number,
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
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          bytes: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        })),
      );
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export async function reloadIfPickerIsStuck(): Promise<void> {}

/** A page that was unloaded behind the camera never gets its photo. */
export async function recoverPickedPhotos(
  _startedAt: number,
): Promise<PickedFile[] | 'lost'> {
  return 'lost';
}
