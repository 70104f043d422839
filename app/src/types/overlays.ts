import type { Tone } from '../theme';

export interface ToastNote {
  id: number;
  text: string;
  tone: Tone;
}

export interface Question {
  title: string;
  body?: string;
  /** The label of the button that agrees. */
  action: string;
  /** The label of the button that declines, if not "Cancel". */
  decline?: string;
  /** Agreeing destroys nothing. */
  harmless?: boolean;
  field?: { label: string; initial: string; maxCharacters: number };
  /** It stays when the screen beneath it changes. */
  outlastsScreen?: boolean;
}

/** `dismissed`: closed without either button, as by Back or Escape. `typed` is empty without a field. */
export type Answer = { typed: string } | 'declined' | 'dismissed';
