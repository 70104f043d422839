import { LIMITS } from '@care/contract';
import type { LocalImage } from '../device/ports';

export interface Extent {
  width: number;
  height: number;
}

export interface Box extends Extent {
  left: number;
  top: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Disc extends Point {
  radius: number;
  color: string;
}

/** Images that are each cropped to fill a cell, over white. */
export interface Scene<Item = LocalImage> {
  size: Extent;
  cells: { item: Item; box: Box }[];
  /** Opaque, and drawn over the images in this order. */
  discs?: Disc[];
}

/** One image at its own size. */
export function sceneOf(image: LocalImage, discs?: Disc[]): Scene {
  const size = { width: image.width, height: image.height };
  const box = { ...size, left: 0, top: 0 };
  return { size, cells: [{ item: image, box }], discs };
}

/** The size with the same shape whose long edge is within the limit. It never enlarges. */
export function fitWithinLimit({ width, height }: Extent): Extent {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Where an image lies, relative to a frame, when it is centred and cropped to fill it. */
export function fillingBox(image: Extent, frame: Extent): Box {
  const scale = Math.max(
    frame.width / image.width,
    frame.height / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    width,
    height,
  };
}
