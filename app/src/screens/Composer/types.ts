import type { LocalImage } from '../../services/device/ports';
import type { ShownPhoto } from '../../types/photos';

/** What is being written: a draft in the outbox, or an administrator's edit. */
export interface Composition {
  text: string;
  photos: ShownPhoto[];
  setText(text: string): void;
  /** Takes a copy of the image, in place of the photos named. */
  addPhoto(
    image: LocalImage,
    isCollage: boolean,
    replacing: string[],
  ): Promise<void>;
  removePhoto(key: string): void;
  /** Called before the camera or gallery opens, and after it has closed. */
  notePicking?(open: boolean): Promise<void>;
}
