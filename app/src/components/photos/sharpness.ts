import { PHOTO_EDGES, PHOTO_SIZES, type PhotoSize } from '@care/contract';
import type { Extent } from '../../services/photos/geometry';

/** A picture that is stretched more than this looks blurred. */
const MOST_STRETCH = 1.3;

export interface Drawing {
  /** The smallest size that is sharp in the frame. */
  size: PhotoSize;
  /** Set when even the full photo is too small for the frame: the size to draw it at, in points. */
  reduced?: Extent;
}

/** How to draw a photo of so many pixels in a frame of so many points. */
export function drawingFor(
  photo: Extent,
  frame: Extent,
  whole: boolean,
  density: number,
): Drawing {
  const pointsPerPixel = (whole ? Math.min : Math.max)(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  const longEdge = Math.max(photo.width, photo.height);
  const neededEdge = (longEdge * pointsPerPixel * density) / MOST_STRETCH;
  const size =
    PHOTO_SIZES.find(
      candidate => PHOTO_EDGES[candidate] >= Math.min(neededEdge, longEdge),
    ) ?? 'full';
  if (neededEdge <= longEdge) return { size };

  const most = MOST_STRETCH / density;
  return {
    size,
    reduced: { width: photo.width * most, height: photo.height * most },
  };
}
