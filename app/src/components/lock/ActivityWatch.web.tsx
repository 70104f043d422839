import { useEffect } from 'react';
import type { ActivityWatchProps } from './ActivityWatch';

const EVENTS = ['pointerdown', 'click', 'keydown', 'beforeinput', 'wheel'];

/** Reports every touch and key in the page, before any control gets them. */
export function ActivityWatch({ onActivity, children }: ActivityWatchProps) {
  useEffect(() => {
    // The press that locks ends in a click on whatever the lock screen has in that place.
    let isPressSpent = false;
    function report(event: Event) {
      const endsSpentPress = isPressSpent && event.type === 'click';
      const isTooLate = !onActivity();
      isPressSpent = isTooLate && event.type === 'pointerdown';
      if (isTooLate || endsSpentPress) event.stopImmediatePropagation();
    }
    const options = { capture: true, passive: true };
    for (const type of EVENTS) addEventListener(type, report, options);
    return () => {
      for (const type of EVENTS) removeEventListener(type, report, options);
    };
  }, [onActivity]);
  return children;
}
