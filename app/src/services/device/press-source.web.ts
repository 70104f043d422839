import type { GestureResponderEvent } from 'react-native';

/** In a browser every press is a click. A keyboard's has no click count, and nor have most screen readers'. */
export function isTouchOrClick(event?: GestureResponderEvent): boolean {
  const click = event?.nativeEvent as PointerEvent | undefined;
  if (!click?.detail) return false;
  const isFirefoxScreenReader = click.pointerType === '';
  const isTalkBack = click.buttons === 1 && /Android/.test(navigator.userAgent);
  return !isFirefoxScreenReader && !isTalkBack;
}
