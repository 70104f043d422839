import type {
  NavigationContainerRefWithCurrent,
  ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { takeNewReleasesWhen } from '../services/device/releases';
import { useOutboxStore } from '../stores/outbox';
import { useOverlayStore } from '../stores/overlays';

/** Lets a browser reload into a new release on a navigator's first screen, while nothing is being said or sent. */
export function useNewRelease(
  navigation: NavigationContainerRefWithCurrent<ParamListBase>,
): void {
  useEffect(
    () =>
      takeNewReleasesWhen(() => {
        const { toasts, dialog } = useOverlayStore.getState();
        const { tries } = useOutboxStore.getState();
        return (
          toasts.length === 0 &&
          !dialog &&
          tries.size === 0 &&
          navigation.isReady() &&
          !navigation.canGoBack()
        );
      }),
    [navigation],
  );
}
