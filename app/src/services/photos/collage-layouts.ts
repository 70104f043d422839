// Each layout is a stack of rows. A row is as high as its photos need to keep their shapes.
import type { Box, Extent, Scene } from './geometry';

export const COLLAGE_LAYOUTS = [
  'grid',
  'largeTop',
  'largeLeft',
  'strips',
] as const;
export type CollageLayout = (typeof COLLAGE_LAYOUTS)[number];

/** Neither a photo in a collage nor the whole is more than this many times as long as it is wide. */
const LONGEST_SHAPE = 2;
/** As a share of the long edge. */
const GUTTER = 1 / 128;
/** The share of the large photo when there is only one other. */
const LARGE_OF_TWO = 0.6;

interface Row {
  /** Width ÷ height of each of its photos. */
  shapes: number[];
  /** For a width of 1. */
  height: number;
}

const sum = (values: number[]) => values.reduce((all, one) => all + one, 0);
const heightOf = (rows: Row[]) => sum(rows.map(row => row.height));
const bounded = (shape: number) =>
  Math.min(LONGEST_SHAPE, Math.max(1 / LONGEST_SHAPE, shape));

/** Shares the photos evenly among this many rows, the fuller rows first. */
function inRows(shapes: number[], count: number): Row[] {
  const rest = [...shapes];
  return Array.from({ length: count }, (_, row) => {
    const taken = rest.splice(0, Math.ceil(rest.length / (count - row)));
    return { shapes: taken, height: 1 / sum(taken) };
  });
}

/** Of these numbers of rows, the one that makes the collage most nearly square. */
function squarest(shapes: number[], rowCounts: number[]): number {
  const distance = (count: number) =>
    Math.abs(Math.log(heightOf(inRows(shapes, count))));
  return rowCounts.reduce((best, count) =>
    distance(count) < distance(best) ? count : best,
  );
}

const upTo = (last: number) => Array.from({ length: last }, (_, i) => i + 1);

const gridRowCount = (shapes: number[]) =>
  squarest(shapes, upTo(Math.ceil(shapes.length / 2)));

const grid = (shapes: number[]) => inRows(shapes, gridRowCount(shapes));

function strips(shapes: number[]): Row[] {
  const taken = gridRowCount(shapes);
  const others = upTo(shapes.length).filter(count => count !== taken);
  return inRows(shapes, squarest(shapes, others));
}

function largeFirst(shapes: number[]): Row[] {
  const rest = shapes.slice(1);
  const rows = [
    ...inRows(shapes.slice(0, 1), 1),
    ...inRows(rest, Math.ceil(rest.length / 3)),
  ];
  if (rest.length > 1) return rows;
  return rows.map((row, index) => ({
    ...row,
    height: heightOf(rows) * (index === 0 ? LARGE_OF_TWO : 1 - LARGE_OF_TWO),
  }));
}

const RULES = { grid, strips, largeTop: largeFirst, largeLeft: largeFirst };

/** Divides a length in these proportions, with gutters between the parts. */
function divide(length: number, proportions: number[], gutter: number) {
  const unit = (length - gutter * (proportions.length - 1)) / sum(proportions);
  return (index: number) => ({
    start: sum(proportions.slice(0, index)) * unit + index * gutter,
    length: (proportions[index] ?? 0) * unit,
  });
}

function place(rows: Row[], edge: number): { size: Extent; boxes: Box[] } {
  const shape = bounded(1 / heightOf(rows));
  const size = {
    width: Math.round(edge * Math.min(1, shape)),
    height: Math.round(edge / Math.max(1, shape)),
  };
  const heights = rows.map(row => row.height);
  const rowAt = divide(size.height, heights, edge * GUTTER);
  const boxes = rows.flatMap(({ shapes }, row) => {
    const { start: top, length: height } = rowAt(row);
    const columnAt = divide(size.width, shapes, edge * GUTTER);
    return shapes.map((_, column) => {
      const { start: left, length: width } = columnAt(column);
      return { left, top, width, height };
    });
  });
  return { size, boxes };
}

const turnedExtent = ({ width, height }: Extent): Extent => ({
  width: height,
  height: width,
});

const turnedBox = (box: Box): Box => ({
  ...turnedExtent(box),
  left: box.top,
  top: box.left,
});

/** Pairs each photo with its cell, in a picture with this long edge. */
export function arrange<Photo extends Extent>(
  photos: readonly Photo[],
  layout: CollageLayout,
  edge: number,
): Scene<Photo> {
  // "Large left" is "Large top" with the two directions exchanged.
  const isTurned = layout === 'largeLeft';
  const shapes = photos
    .map(photo => (isTurned ? turnedExtent(photo) : photo))
    .map(({ width, height }) => bounded(width / height));
  const rows =
    shapes.length > 1 ? RULES[layout](shapes) : inRows(shapes, shapes.length);
  const { size, boxes } = place(rows, edge);
  return {
    size: isTurned ? turnedExtent(size) : size,
    cells: photos.flatMap((item, index) => {
      const box = boxes[index];
      return box ? [{ item, box: isTurned ? turnedBox(box) : box }] : [];
    }),
  };
}
