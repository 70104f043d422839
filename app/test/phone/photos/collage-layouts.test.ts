import {
  arrange,
  COLLAGE_LAYOUTS,
} from '../../../src/services/photos/collage-layouts';

const EDGE = 2048;
const GUTTER = 16;
const WIDE = { width: 4032, height: 3024 };
const UPRIGHT = { width: 3024, height: 4032 };
const COUNTS = [2, 3, 4, 5, 6];

/** Every way to have this many photos, each wide or upright. */
const mixesOf = (count: number) =>
  Array.from({ length: 2 ** count }, (_, bits) =>
    Array.from({ length: count }, (_, i) => ({
      ...((bits >> i) & 1 ? UPRIGHT : WIDE),
    })),
  );

const withGutter = box => ({
  ...box,
  width: box.width + GUTTER,
  height: box.height + GUTTER,
});

/** The share of a photo that its cell shows. */
function shown({ item, box }) {
  const ratio = box.width / box.height / (item.width / item.height);
  return Math.min(ratio, 1 / ratio);
}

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
  test.each(COUNTS)(
    'tiles the picture with %d photos and their gutters',
    count => {
      for (const photos of mixesOf(count)) {
        const { size, cells } = arrange(photos, layout, EDGE);
        const whole = withGutter({ left: 0, top: 0, ...size });
        const boxes = cells.map(({ box }) => withGutter(box));
        expect(Math.max(size.width, size.height)).toBe(EDGE);
        expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(
          EDGE / 2,
        );
        expect(cells.map(({ item }) => photos.indexOf(item))).toEqual([
          ...photos.keys(),
        ]);

        let covered = 0;
        for (const [index, box] of boxes.entries()) {
          expect(sharedArea(box, whole)).toBeCloseTo(box.width * box.height);
          for (const later of boxes.slice(index + 1))
            expect(sharedArea(box, later)).toBeCloseTo(0);
          covered += box.width * box.height;
        }
        expect(covered).toBeCloseTo(whole.width * whole.height);
      }
    },
  );

  test('shows more than half of every photo', () => {
    const shares = COUNTS.flatMap(mixesOf).flatMap(photos =>
      arrange(photos, layout, EDGE).cells.map(shown),
    );
    expect(Math.min(...shares)).toBeGreaterThan(0.55);
  });

  test('holds no photo, one photo and a panorama', () => {
    expect(arrange([], layout, EDGE).cells).toEqual([]);
    expect(arrange([WIDE], layout, EDGE).size).toEqual({
      width: 2048,
      height: 1536,
    });
    const { cells } = arrange(
      [{ width: 9000, height: 500 }, UPRIGHT, WIDE],
      layout,
      EDGE,
    );
    for (const { box } of cells)
      expect(Math.min(box.width, box.height)).toBeGreaterThan(EDGE / 6);
  });
});

test.each([WIDE, UPRIGHT])(
  'a grid of four photos of %j keeps their shape',
  photo => {
    const { cells } = arrange(Array(4).fill(photo), 'grid', EDGE);
    expect(Math.min(...cells.map(shown))).toBeGreaterThan(0.99);
  },
);

test.each(COUNTS)('there are four different layouts for %d', count => {
  for (const photos of mixesOf(count)) {
    const looks = COLLAGE_LAYOUTS.map(layout =>
      JSON.stringify(
        arrange(photos, layout, EDGE).cells.map(({ box }) =>
          [box.left, box.top, box.width, box.height].map(Math.round),
        ),
      ),
    );
    expect(new Set(looks).size).toBe(4);
  }
});
