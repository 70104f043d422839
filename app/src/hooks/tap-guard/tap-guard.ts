// Decides whether a control has been in its place for long enough that a tap on it was aimed at it.
// Nothing reports that a view has moved because of others round it, so positions are compared at intervals.
import { AppState } from 'react-native';
import { scrolledAround, type HostView } from '../../utils/host-view';

const CHECK_INTERVAL = 100;
/**
 * 0.6 to 0.7 s: longer than the gap in a double tap, and shorter than reading a line. Checks are
 * counted rather than time, so a tap that had to wait for a busy app is still judged to be early.
 */
const CHECKS_TO_SETTLE = 7;
/** Rounding moves a view by up to this many points. */
const TOLERANCE = 2;

interface Position {
  left: number;
  top: number;
  /** The views round it that are scrolled, and how far each can scroll. */
  scrolled: { view: HostView; offset: number; range: number }[];
}

const guards = new Set<TapGuard>();
let stopChecking = () => {};

export class TapGuard {
  private view: HostView | null = null;
  private position: Position | null = null;
  private steadyChecks = 0;
  private touchWasEarly = false;

  /** Returns the function that stops watching. */
  watch(view: HostView | null): () => void {
    this.view = view;
    this.position = null;
    this.restart();
    if (guards.size === 0) stopChecking = startChecking();
    guards.add(this);
    return () => {
      guards.delete(this);
      if (guards.size === 0) stopChecking();
    };
  }

  restart(): void {
    this.steadyChecks = 0;
  }

  check(): void {
    this.noticeMove();
    this.steadyChecks++;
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

  private isSettled(): boolean {
    this.noticeMove();
    return this.steadyChecks >= CHECKS_TO_SETTLE;
  }

  private noticeMove(): void {
    const { view, position: before } = this;
    if (!view) return;
    const { left, top } = view.getBoundingClientRect();
    if (before && isNear(before.left, left) && isNear(before.top, top)) return;
    const scrolled = scrolledAround(view).map(outer => ({
      view: outer,
      offset: outer.scrollTop,
      range: rangeOf(outer),
    }));
    this.position = { left, top, scrolled };
    if (before && !isOnlyScrolled(before, this.position)) this.restart();
  }
}

/** For what positions do not show: a cover has gone, or the app itself has scrolled. */
export function restartTapGuards(): void {
  guards.forEach(guard => guard.restart());
}

function startChecking(): () => void {
  const timer = setInterval(
    () => guards.forEach(guard => guard.check()),
    CHECK_INTERVAL,
  );
  // The camera, the gallery or another app was in front.
  const returns = AppState.addEventListener('change', restartTapGuards);
  return () => {
    clearInterval(timer);
    returns.remove();
  };
}

const isNear = (a: number, b: number) => Math.abs(a - b) <= TOLERANCE;
const rangeOf = (view: HostView) => view.scrollHeight - view.clientHeight;

function isOnlyScrolled(before: Position, now: Position): boolean {
  const unscrolledTop = ({ top, scrolled }: Position) =>
    scrolled.reduce((sum, { offset }) => sum + offset, top);
  // A list that has become too short for its offset scrolls back by itself.
  const wasPulledBack = before.scrolled.some(
    ({ view, offset, range }) =>
      rangeOf(view) < Math.min(offset, range) - TOLERANCE,
  );
  return (
    isNear(before.left, now.left) &&
    isNear(unscrolledTop(before), unscrolledTop(now)) &&
    !wasPulledBack
  );
}
