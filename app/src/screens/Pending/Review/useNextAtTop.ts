import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { FlatList, View } from 'react-native';
import type { ServerList } from '../../../queries/messages';
import type { SteadyMessage } from '../SteadyList/steady-list';
import {
  hostViewOf,
  scrollOffsets,
  type HostView,
} from '../../../utils/host-view';
import { restartTapGuards } from '../../../hooks/tap-guard/tap-guard';

/** Stays free above the card. */
const MARGIN = 4;

/** Takes a decided card out of the list and puts the next one at the top of the screen, so that it is read from its first line. */
export function useNextAtTop(
  list: ServerList<SteadyMessage>,
  drop: (id: string) => void,
) {
  const ref = useRef<FlatList<SteadyMessage>>(null);
  const frameRef = useRef<View>(null);
  const shown = useRef(list.items);
  useLayoutEffect(() => {
    shown.current = list.items;
  });

  const [target, setTarget] = useState<{ offset: number; room: number }>();
  useLayoutEffect(() => {
    if (!target) return;
    ref.current?.scrollToOffset({ offset: target.offset, animated: false });
    restartTapGuards();
  }, [target]);

  const dismiss = useCallback(
    (id: string, card: HostView | null) => {
      const frame = hostViewOf(frameRef);
      const { current: items = [] } = shown;
      drop(id);
      if (!card || !frame) return;
      if (items.at(-1)?.id === id) return setTarget(undefined);

      const { current, toCard } = scrollOffsets(card, frame);
      // The chips above the first card need not be scrolled away.
      const limit = items[0]?.id === id ? current : Infinity;
      const offset = Math.min(toCard - MARGIN, limit);
      // A short card at the end can reach the top only if there is room beneath it.
      const { top, bottom } = frame.getBoundingClientRect();
      setTarget({ offset, room: offset > 0 ? offset + bottom - top : 0 });
    },
    [drop],
  );

  async function reload() {
    await list.reload();
    setTarget(undefined);
  }

  return {
    dismiss,
    listProps: {
      ref,
      frameRef,
      list: { ...list, reload },
      contentContainerStyle: { minHeight: target?.room },
    },
  };
}
