import type { GestureResponderEvent } from 'react-native';

/** Android sends the press of a keyboard or TalkBack as a click, which has no touches. */
export const isTouchOrClick = (event?: GestureResponderEvent): boolean =>
  event?.nativeEvent.changedTouches !== undefined;
