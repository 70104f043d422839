import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { restartTapGuards } from '../../../hooks/tap-guard/tap-guard';

/** Returns the ref for a scroller, which scrolls to its top or its end whenever a new notice appears there. */
export function useScrollToNotice({
  top,
  end,
}: {
  top: unknown;
  end?: unknown;
}) {
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (!top) return;
    scroller.current?.scrollTo({ y: 0, animated: false });
    restartTapGuards();
  }, [top]);

  useEffect(() => {
    if (!end) return undefined;
    // A phone knows the new height only in the next frame.
    const frame = requestAnimationFrame(() => {
      scroller.current?.scrollToEnd({ animated: false });
      restartTapGuards();
    });
    return () => cancelAnimationFrame(frame);
  }, [end]);

  return scroller;
}
