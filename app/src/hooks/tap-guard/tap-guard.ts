// Decides whether a control has been in its place for long enough that a tap on it was aimed at it.
import { AppState } from 'react-native';
import type { HostView } from '../../utils/host-view';

/**
 * Longer than the gap in a double tap, and shorter than reading a line. A timer measures it rather than
 * the clock, so that a tap which had to wait for a busy app is still judged to be early.
 */
const SETTLE_TIME = 600;
/** Rounding moves a view by up to this many points. */
const TOLERANCE = 2;

interface Position {
  left: number;
  top: number;
  /** Each view round it: how far it is scrolled, and how far it can be. */
  around: { offset: number; range: number }[];
}

const guards = new Set<TapGuard>();

export class TapGuard {
  private view: HostView | null = null;
  private position: Position | null = null;
  /** Runs while the control takes no tap. */
  private wait: ReturnType<typeof setTimeout> | undefined;
  private touchWasEarly = false;

  /** Returns the function that stops watching. */
  watch(view: HostView | null): () => void {
    this.view = view;
    this.position = null;
    guards.add(this);
    return () => {
      guards.delete(this);
      clearTimeout(this.wait);
    };
  }

  restart(): void {
    clearTimeout(this.wait);
    this.wait = setTimeout(() => (this.wait = undefined), SETTLE_TIME);
  }

  touchBegan(): void {
    this.touchWasEarly = !this.isSettled();
  }

  /** Whether the touch that has just ended counts. If so, a second one straight after it will not. */
  acceptsTouch(): boolean {
    const accepted = !this.touchWasEarly && this.isSettled();
    this.touchWasEarly = false;
    if (accepted) this.restart();
    return accepted;
  }

  /** Begins the wait again if the control has moved since this was last called. The user's own scrolling is no move. */
  noticeMove(): void {
    if (!this.view) return;
    const before = this.position;
    this.position = positionOf(this.view);
    if (before && wasPushed(before, this.position)) this.restart();
  }

  /** A move that no layout event has reported is taken to have happened just now. */
  private isSettled(): boolean {
    this.noticeMove();
    return this.wait === undefined;
  }
}

/** For what no layout event reports: a dialog has closed, or the app itself has scrolled. */
export function restartTapGuards(): void {
  guards.forEach(guard => guard.restart());
}

/** For the layout event of a view whose size can push controls elsewhere. */
export function noticeMovedControls(): void {
  guards.forEach(guard => guard.noticeMove());
}

/** Props for every scroller and list. */
export const STEADY_SCROLLER = {
  onLayout: noticeMovedControls,
  onContentSizeChange: noticeMovedControls,
};

// The camera, the gallery or another app was in front. This also renews timers that iOS has put off because the clock was set back.
AppState.addEventListener('change', restartTapGuards);

const isNear = (a: number, b: number) => Math.abs(a - b) <= TOLERANCE;

function positionOf(view: HostView): Position {
  const { left, top } = view.getBoundingClientRect();
  const around = [];
  for (let outer = view.parentElement; outer; outer = outer.parentElement)
    around.push({
      offset: outer.scrollTop,
      range: outer.scrollHeight - outer.clientHeight,
    });
  return { left, top, around };
}

const unscrolledTop = ({ top, around }: Position) =>
  around.reduce((sum, { offset }) => sum + offset, top);

function wasPushed(before: Position, now: Position): boolean {
  if (!isNear(before.left, now.left)) return true;
  if (isNear(before.top, now.top)) return false;
  // A list that has become too short for its offset scrolls back by itself.
  const wasPulledBack = now.around.some(
    ({ offset, range }, index) =>
      isNear(offset, range) &&
      range < (before.around[index]?.range ?? 0) - TOLERANCE,
  );
  return wasPulledBack || !isNear(unscrolledTop(before), unscrolledTop(now));
}
