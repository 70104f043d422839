// Reads where views are at this moment. `onLayout` cannot: it does not report a view that others have pushed aside.

/** What a mounted view offers both in a browser and on a phone. */
export interface HostView {
  getBoundingClientRect(): { left: number; top: number; bottom: number };
  parentElement: HostView | null;
  scrollTop: number;
  scrollHeight: number;
  clientHeight: number;
}

/** React Native's types do not list these members yet. */
export const hostViewOf = (ref: { current: object | null }) =>
  ref.current as HostView | null;

/** The views round this one that are scrolled, innermost first. */
export function scrolledAround(inner: HostView): HostView[] {
  const scrolled = [];
  for (let view = inner.parentElement; view; view = view.parentElement)
    if (view.scrollTop) scrolled.push(view);
  return scrolled;
}

/** How far the list that fills `frame` is scrolled, and how far it must be to have `card` at its top. */
export function scrollOffsets(card: HostView, frame: HostView) {
  const current = scrolledAround(card)[0]?.scrollTop ?? 0;
  const distance =
    card.getBoundingClientRect().top - frame.getBoundingClientRect().top;
  return { current, toCard: current + distance };
}

export function edgesInView(view: HostView, frame: HostView) {
  const outer = frame.getBoundingClientRect();
  const isInside = (y: number) => y >= outer.top && y <= outer.bottom;
  const { top, bottom } = view.getBoundingClientRect();
  return { top: isInside(top), bottom: isInside(bottom) };
}
