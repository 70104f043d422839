import type {
  NavigationContainerRefWithCurrent,
  ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { device } from '../services/device';
import {
  considerNewRelease,
  takeNewReleasesWhen,
} from '../services/device/releases';
import { useOverlayStore } from '../stores/overlays';

/** Lets a browser reload into a new release on a navigator's first screen, while no toast or dialog shows and nobody's message is being sent. */
export function useNewRelease(
  navigation: NavigationContainerRefWithCurrent<ParamListBase>,
): void {
  useEffect(() => {
    function isSafe(): boolean {
      const { toasts, dialog } = useOverlayStore.getState();
      return (
        toasts.length === 0 &&
        !dialog &&
        device.tries.count() === 0 &&
        navigation.isReady() &&
        !navigation.canGoBack()
      );
    }
    const stops = [
      takeNewReleasesWhen(isSafe),
      useOverlayStore.subscribe(considerNewRelease),
      device.tries.ended.listen(considerNewRelease),
      navigation.addListener('ready', considerNewRelease),
      navigation.addListener('state', considerNewRelease),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
