// The shapes that hide faces: where they lie on a photo, and what they look like.
import type { Disc, Extent, Point } from './geometry';

/** A round cover, in the photo's pixels. */
export interface Cover extends Point {
  radius: number;
}

/** Radii, as shares of the photo's long edge. */
const RADIUS = { first: 0.08, least: 0.02, most: 0.5 };
const PETALS = 6;
/** They go into the photo, so they are no part of the app's theme. */
const COVER_COLOURS = { ground: '#6DB3E8', petal: '#FFFFFF', heart: '#FFC933' };

const longEdge = ({ width, height }: Extent) => Math.max(width, height);
const between = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** The nearest cover that has its centre on the photo and a size that can be handled. */
export const keptOn = (photo: Extent, { x, y, radius }: Cover): Cover => ({
  x: between(0, x, photo.width),
  y: between(0, y, photo.height),
  radius: between(
    RADIUS.least * longEdge(photo),
    radius,
    RADIUS.most * longEdge(photo),
  ),
});

/** Faces in one photo are of a size, so a new cover is as large as the one before it. */
export const newCover = (photo: Extent, at: Point, before?: Cover): Cover =>
  keptOn(photo, {
    ...at,
    radius: before?.radius ?? RADIUS.first * longEdge(photo),
  });

/** The index of the topmost cover at this point, or -1. A small cover counts as having the radius `reach`. */
export const coverAt = (covers: Cover[], at: Point, reach: number): number =>
  covers
    .map(
      ({ x, y, radius }) =>
        Math.hypot(at.x - x, at.y - y) <= Math.max(radius, reach),
    )
    .lastIndexOf(true);

/** A daisy on a disc that fills the whole cover, from the bottom up. */
export function discsOf({ x, y, radius }: Cover): Disc[] {
  const petals = Array.from({ length: PETALS }, (_, petal) => {
    const angle = (2 * Math.PI * petal) / PETALS;
    return {
      x: x + Math.sin(angle) * radius * 0.5,
      y: y + Math.cos(angle) * radius * 0.5,
      radius: radius * 0.26,
      color: COVER_COLOURS.petal,
    };
  });
  return [
    { x, y, radius, color: COVER_COLOURS.ground },
    ...petals,
    { x, y, radius: radius * 0.3, color: COVER_COLOURS.heart },
  ];
}
