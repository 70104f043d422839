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

/** How far the list round this view is scrolled. */
export function scrollOffsetAround(inner: HostView): number {
  for (let view = inner.parentElement; view; view = view.parentElement)
    if (view.scrollTop) return view.scrollTop;
  return 0;
}
