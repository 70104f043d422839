// The first tap of a double tap can put another control under the finger: on a new screen, or in place of what it removed.
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIME = 500;

interface Control {
  getBoundingClientRect(): Record<'left' | 'right' | 'top' | 'bottom', number>;
}

/** The control that was last tapped and where it lay, for as long as a second tap may follow. */
let first: {
  control: Control;
  place: ReturnType<Control['getBoundingClientRect']>;
} | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

// React Native's types do not list the method yet.
const controlOf = (event: GestureResponderEvent) =>
  event.currentTarget as unknown as Control;

function isSecondTap(event: GestureResponderEvent): boolean {
  if (!first || first.control === controlOf(event)) return false;
  const { pageX, pageY } = event.nativeEvent;
  const { left, right, top, bottom } = first.place;
  return pageX >= left && pageX <= right && pageY >= top && pageY <= bottom;
}

/** False for a tap in the place where another control has just been tapped. */
export function acceptsAsFirstTap(event: GestureResponderEvent): boolean {
  if (isSecondTap(event)) return false;
  const control = controlOf(event);
  first = { control, place: control.getBoundingClientRect() };
  clearTimeout(timer);
  timer = setTimeout(() => (first = null), DOUBLE_TAP_TIME);
  return true;
}
