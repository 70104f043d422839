import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { closesOverlay } from '../../../hooks/useOverlay';
import type { IntakeState } from '../../../services/photos/intake';
import { confirm } from '../../../stores/overlays';
import type { Question } from '../../../types/overlays';

interface LeaveGuardOptions {
  /** The work is finished: leave now, without a question. */
  leave: (() => void) | null;
  /** Another view has taken the form's place, and handles Back with `useOwnBack`. */
  isReplaced: boolean;
  intake: IntakeState;
  /** What to ask before going back. */
  question: Question | null;
  /** Not called on unmounting, which also happens at a lock and when Android ends the activity behind the camera. */
  onLeft(): void;
}

/**
 * Stands between the composer and every way back: button, gesture and browser.
 * Going back waits for the photos that are being prepared. Returns whether it is waiting.
 */
export function useLeaveGuard({
  leave,
  isReplaced,
  intake,
  question,
  onLeft,
}: LeaveGuardOptions): boolean {
  const navigation = useNavigation();
  const [isWaiting, setWaiting] = useState(false);
  const isPreparing = intake.preparing > 0;
  const isGuarded = !leave && (isReplaced || isPreparing || !!question);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (closesOverlay(data.action) || isReplaced) return;
    if (isPreparing) return setWaiting(true);
    if (question && !(await confirm(question))) return;
    onLeft();
    navigation.dispatch(data.action);
  });

  const goBackAfterWaiting = useEffectEvent(() => {
    setWaiting(false);
    // The author must see that a photo was skipped.
    if (!intake.problem && !leave) navigation.goBack();
  });
  useEffect(() => {
    if (!isWaiting || isPreparing) return undefined;
    const timer = setTimeout(() => goBackAfterWaiting());
    return () => clearTimeout(timer);
  }, [isWaiting, isPreparing]);

  const beforeRemove = useEffectEvent(() => !isGuarded && onLeft());
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (!closesOverlay(data.action)) beforeRemove();
      }),
    [navigation],
  );

  // Changing screens is slow on a slow phone, so the frame with the toast is drawn first.
  useEffect(() => {
    if (!leave) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(leave)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [leave]);

  return isWaiting;
}

/** For a view in the form's place: Back calls this, and leaves no screen. */
export function useOwnBack(goBack: () => unknown): void {
  usePreventRemove(true, ({ data }) => {
    if (!closesOverlay(data.action)) goBack();
  });
}
