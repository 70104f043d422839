import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { restartTapGuards } from '../../services/tap-guard';

/** Returns the ref for a scroller whose notices stand at its top. It goes there whenever `news` becomes something new. */
export function useScrollToNews(news: unknown) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (!news) return;
    scroller.current?.scrollTo({ y: 0, animated: false });
    restartTapGuards();
  }, [news]);
  return scroller;
}
