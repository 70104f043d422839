import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { isTouchOrClick } from '../../services/device/press-source';
import { hostViewOf } from '../../utils/host-view';
import { TapGuard } from './tap-guard';

interface GuardedControl {
  onPress(): unknown;
  disabled?: boolean | null;
  actsOn?: string;
}

/** Props for a `Pressable` that ignores a touch or click just after it has appeared, moved or changed. */
export function useTapGuard({ onPress, disabled, actsOn }: GuardedControl) {
  const [guard] = useState(() => new TapGuard());
  const ref = useRef<View>(null);
  // Dialogs and toasts are outside every navigator.
  const navigation = use(NavigationContext);

  useLayoutEffect(() => guard.watch(hostViewOf(ref)), [guard]);
  useLayoutEffect(() => guard.restart(), [guard, disabled, actsOn]);
  useEffect(
    () => navigation?.addListener('focus', () => guard.restart()),
    [guard, navigation],
  );

  return {
    ref,
    onLayout: () => guard.noticeMove(),
    // Unlike `onPressIn`, this comes without delay in a browser too.
    onStartShouldSetResponderCapture() {
      guard.touchBegan();
      return false;
    },
    onPress(event?: GestureResponderEvent) {
      if (!isTouchOrClick(event) || guard.acceptsTouch()) onPress();
    },
    // Without this, iOS turns VoiceOver's double tap into a touch.
    onAccessibilityTap() {
      if (!disabled) onPress();
    },
  };
}
