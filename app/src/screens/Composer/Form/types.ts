import type { LocalImage } from '../../../services/device/ports';
import type {
  Content,
  ContentChange,
  ContentPhoto,
} from '../../../services/outbox/content';
import type { PhotoSource } from '../../../types/photos';

/** What is being written: a draft in the outbox, or an administrator's edit. */
export interface Composition {
  content: Content;
  change(change: ContentChange): void;
  /** Takes a temporary image over, and resolves to the `file` by which the content can refer to it. */
  keepPhoto(image: LocalImage): Promise<string>;
  sourceOf(photo: ContentPhoto): PhotoSource;
  /** Called before the camera or gallery opens, and after it has closed. */
  notePicking?(open: boolean): Promise<void>;
  /** The user has left the screen. */
  close(): void;
}
