import { useRef } from 'react';
import { useKeptState } from '../../../hooks/useKeptState';
import {
  coverAt,
  keptOn,
  newCover,
  type Cover,
} from '../../../services/photos/covers';
import type { Point } from '../../../services/photos/geometry';
import type { CoverEditing } from '../Form/types';

const placedCovers = new WeakMap<CoverEditing, Cover[]>();

export type CoversState = ReturnType<typeof useCovers>;

/** The covers on a photo while they are being placed. The last one is on top, and is the one that changes. */
export function useCovers(editor: CoverEditing) {
  const { photo } = editor;
  const [covers, setCovers] = useKeptState(
    placedCovers,
    editor,
    () => photo.covered?.covers ?? [],
  );
  /** From the finger to the centre of the cover that it holds. */
  const offset = useRef<Point | null>(null);

  const changeChosen = (change: (cover: Cover) => Partial<Cover>) =>
    setCovers(before => {
      const chosen = before.at(-1);
      if (!chosen) return before;
      const changed = keptOn(photo, { ...chosen, ...change(chosen) });
      return [...before.slice(0, -1), changed];
    });

  const choose = (index: number) =>
    setCovers(before => [
      ...before.filter((_, other) => other !== index),
      ...before.slice(index, index + 1),
    ]);

  return {
    covers,
    choose,
    add: (at: Point) =>
      setCovers(before => [...before, newCover(photo, at, before.at(-1))]),
    move: (by: Point) =>
      changeChosen(({ x, y }) => ({ x: x + by.x, y: y + by.y })),
    resize: (factor: number) =>
      changeChosen(({ radius }) => ({ radius: radius * factor })),
    remove: () => setCovers(before => before.slice(0, -1)),

    /** Chooses the cover at this point, if there is one, for `dragTo`. */
    grip(at: Point, reach: number) {
      const index = coverAt(covers, at, reach);
      const cover = covers[index];
      offset.current = cover ? { x: cover.x - at.x, y: cover.y - at.y } : null;
      if (cover) choose(index);
    },

    dragTo({ x, y }: Point) {
      const toCentre = offset.current;
      if (toCentre)
        changeChosen(() => ({ x: x + toCentre.x, y: y + toCentre.y }));
    },
  };
}
