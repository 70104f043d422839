import {
  arrange,
  COLLAGE_LAYOUTS,
} from '../../../src/services/photos/collage-layouts';

const EDGE = 2048;
const SQUARE = { left: 0, top: 0, width: EDGE, height: EDGE };

function sharedArea(one, other) {
  const along = (start: string, length: string) =>
    Math.max(
      0,
      Math.min(one[start] + one[length], other[start] + other[length]) -
        Math.max(one[start], other[start]),
    );
  return along('left', 'width') * along('top', 'height');
}

describe.each(COLLAGE_LAYOUTS)('the layout %s', layout => {
  test.each([1, 2, 3, 4, 5, 6])('tiles the square with %d', count => {
    const items = Array.from({ length: count }, (_, index) => index);
    const cells = arrange(items, layout, EDGE);
    expect(cells.map(({ item }) => item)).toEqual(items);

    let covered = 0;
    for (const { item, box } of cells) {
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(EDGE / 4);
      expect(sharedArea(box, SQUARE)).toBeCloseTo(box.width * box.height);
      for (const later of cells.slice(item + 1))
        expect(sharedArea(box, later.box)).toBeCloseTo(0);
      covered += box.width * box.height;
    }
    expect(covered).toBeCloseTo(EDGE * EDGE);
  });
});

test.each([2, 3, 4, 5, 6])('there are four different layouts for %d', count => {
  const looks = COLLAGE_LAYOUTS.map(layout =>
    JSON.stringify(arrange(Array(count).fill(0), layout, EDGE)),
  );
  expect(new Set(looks).size).toBe(4);
});
