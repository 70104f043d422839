import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

interface LeaveGuardOptions {
  /** The work is finished: leave now, without a question. */
  leave: (() => void) | null;
  /** Takes the place of going back, and resolves to whether to go back after all. */
  intercept: (() => Promise<boolean>) | null;
  /** Not called on unmounting, which also happens when Android ends the activity behind the camera. */
  onLeft(): void;
}

/** Stands between the composer and every way back: button, gesture and browser. */
export function useLeaveGuard({
  leave,
  intercept,
  onLeft,
}: LeaveGuardOptions): void {
  const navigation = useNavigation();
  const isGuarded = !leave && !!intercept;

  usePreventRemove(isGuarded, async ({ data }) => {
    if (!(await intercept?.())) return;
    onLeft();
    navigation.dispatch(data.action);
  });

  const beforeRemove = useEffectEvent(() => !isGuarded && onLeft());
  useEffect(
    () => navigation.addListener('beforeRemove', () => beforeRemove()),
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
}
