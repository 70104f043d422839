import type {
  Content,
  ContentChange,
  ContentPhoto,
} from '../../../services/outbox/content';
import type { IntakeParts, PhotoIntake } from '../../../services/photos/intake';
import type { PhotoSource } from '../../../types/photos';

/** What is being written: a draft in the outbox, or an administrator's edit. */
export interface Composition extends Pick<IntakeParts, 'keepPhoto'> {
  content: Content;
  change(change: ContentChange): void;
  sourceOf(photo: ContentPhoto): PhotoSource;
  /** One that outlasts the screen. Without it, the form makes its own. */
  intake?: PhotoIntake;
  /** The user has left the screen. */
  close(): void;
}

/** The view that has taken the form's place. */
export type OpenEditor =
  /** `reopened` is the file of a finished collage. */
  { kind: 'collage'; reopened?: string } | CoverEditing;

export interface CoverEditing {
  kind: 'cover';
  photo: ContentPhoto;
}
