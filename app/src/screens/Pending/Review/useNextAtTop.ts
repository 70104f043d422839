import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { FlatList, View } from 'react-native';
import { CARD_GAP } from '../../../components/layout/CardList';
import { restartTapGuards } from '../../../hooks/tap-guard/tap-guard';
import { sizes } from '../../../theme';
import {
  hostViewOf,
  scrollOffsetAround,
  type HostView,
} from '../../../utils/host-view';
import type { SteadyList, SteadyMessage } from '../SteadyList/useSteadyList';

/** Stays free above the card. */
const MARGIN = 10;

export interface DecidedCard {
  id: string;
  view: HostView;
  /** Where on the screen it began when its button was tapped. */
  topAtTap: number;
}

/**
 * Takes a decided card out of the list and puts the next one at the top of the screen, so that it is read from its first line.
 * If the reader has scrolled on while the server was answering, what they are reading stays where it is.
 */
export function useNextAtTop(list: SteadyList) {
  const ref = useRef<FlatList<SteadyMessage>>(null);
  const frameRef = useRef<View>(null);
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  // A shorter list draws a further card at its end, which is slow. So a decided card is first only hidden.
  const removedIds = useDeferredValue(decidedIds);
  const items = list.items?.filter(({ id }) => !removedIds.includes(id));
  const shown = useRef(items);
  useLayoutEffect(() => {
    shown.current = items;
  });

  const [target, setTarget] = useState<{ offset: number; room: number }>();
  useLayoutEffect(() => {
    if (!target) return;
    ref.current?.scrollToOffset({ offset: target.offset, animated: false });
    restartTapGuards();
  }, [target]);

  const dismiss = useCallback(({ id, view, topAtTap }: DecidedCard) => {
    setDecidedIds(ids => [...ids, id]);
    const frame = hostViewOf(frameRef)?.getBoundingClientRect();
    const { current: cards = [] } = shown;
    if (!frame || cards.at(-1)?.id === id) return setTarget(undefined);

    const { top, bottom } = view.getBoundingClientRect();
    const current = scrollOffsetAround(view);
    function offsetAfterwards(frameTop: number): number {
      if (Math.abs(top - topAtTap) > sizes.target)
        return top < frameTop ? current - (bottom - top) - CARD_GAP : current;
      const toCard = current + top - frameTop - MARGIN;
      // The chips above the first card need not be scrolled away.
      return cards[0]?.id === id ? Math.min(toCard, current) : toCard;
    }
    const offset = Math.max(0, offsetAfterwards(frame.top));
    // A short card at the end can reach the top only if there is room beneath it.
    const room = offset > 0 ? offset + frame.bottom - frame.top : 0;
    setTarget({ offset, room });
  }, []);

  function showFromTop() {
    list.reorder();
    setTarget({ offset: 0, room: 0 });
  }

  const reload = () => list.reload().then(() => setTarget(undefined));
  return {
    decidedIds,
    dismiss,
    showFromTop,
    listProps: {
      ref,
      frameRef,
      list: { ...list, items, reload },
      contentContainerStyle: { minHeight: target?.room },
    },
  };
}
