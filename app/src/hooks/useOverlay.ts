// A question or a photo that lies over a screen.
import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { isBrowserBack } from '../services/device/browser-back';
import { restartTapGuards } from './tap-guard/tap-guard';

/** How to close each open overlay, the topmost last. */
const closers = new Set<() => void>();
const actionsThatClosedOne = new WeakSet<NavigationAction>();

/** When the overlay goes, the controls beneath it count as having just appeared. */
export function useOverlay(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    const closer = () => close();
    closers.add(closer);
    return () => {
      closers.delete(closer);
      restartTapGuards();
    };
  }, []);
}

/** If the action is the browser's Back and an overlay is open, closes that. Asking twice about one action closes only one. */
export function closesOverlay(action: NavigationAction): boolean {
  const close = [...closers].at(-1);
  if (close && isBrowserBack() && !actionsThatClosedOne.has(action)) {
    actionsThatClosedOne.add(action);
    close();
  }
  return actionsThatClosedOne.has(action);
}

/** Keeps the screen when the browser's Back was meant for an overlay. */
export function useBackClosesOverlay(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (closesOverlay(event.data.action)) event.preventDefault();
      }),
    [navigation],
  );
}
