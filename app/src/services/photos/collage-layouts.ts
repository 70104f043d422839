import type { Box } from './geometry';

/** Rows that share an area evenly, each filled by its own cells. Earlier rows are the shorter ones. */
function rows(count: number, mostPerRow: number, area: Box): Box[] {
  const rowCount = Math.ceil(count / mostPerRow);
  const height = area.height / rowCount;
  return Array.from({ length: rowCount }, (_, row) => {
    const cells = Math.floor((count + row) / rowCount);
    const width = area.width / cells;
    return Array.from({ length: cells }, (_, column) => ({
      left: area.left + column * width,
      top: area.top + row * height,
      width,
      height,
    }));
  }).flat();
}

const turned = ({ left, top, width, height }: Box): Box => ({
  left: top,
  top: left,
  width: height,
  height: width,
});

const square = (edge: number): Box => ({
  left: 0,
  top: 0,
  width: edge,
  height: edge,
});

function largeFirst(count: number, edge: number): Box[] {
  const height = edge * (count > 4 ? 0.5 : 0.625);
  return [
    { ...square(edge), height },
    ...rows(count - 1, 3, {
      ...square(edge),
      top: height,
      height: edge - height,
    }),
  ];
}

const RULES = {
  grid: (count: number, edge: number) =>
    rows(count, count > 4 ? 3 : 2, square(edge)),
  largeTop: largeFirst,
  largeLeft: (count: number, edge: number) =>
    largeFirst(count, edge).map(turned),
  strips: (count: number, edge: number) =>
    rows(count, count > 4 ? 2 : 1, square(edge)),
};

export type CollageLayout = keyof typeof RULES;

export const COLLAGE_LAYOUTS = Object.keys(RULES) as CollageLayout[];

/** Pairs each item with its cell. The cells tile a square of this edge. */
export function arrange<Item>(
  items: readonly Item[],
  layout: CollageLayout,
  edge: number,
): { item: Item; box: Box }[] {
  const boxes = items.length > 1 ? RULES[layout](items.length, edge) : [];
  return items.map((item, index) => ({
    item,
    box: boxes[index] ?? square(edge),
  }));
}
