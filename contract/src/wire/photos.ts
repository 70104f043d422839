import { LIMITS } from '../limits';

export interface UploadedPhoto {
  path: string;
  width: number;
  height: number;
}

export interface MediaRef extends UploadedPhoto {
  isCollage: boolean;
}

/** What a request says of a photo. The server knows its size. */
export interface MediaChoice {
  path: string;
  isCollage?: boolean;
  /** In an edit: the path of the message's photo that this is, with a face covered. */
  covers?: string | null;
}

/** The sizes in which the server has each photo, smallest first, with their long edge in pixels. */
export const PHOTO_EDGES = {
  thumb: 512,
  medium: 1200,
  full: LIMITS.photoEdge,
} as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;
export const PHOTO_SIZES = Object.keys(PHOTO_EDGES) as PhotoSize[];

export const photoUrlOf = (path: string): string => `/media/${path}`;
