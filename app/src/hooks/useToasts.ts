import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hideToast, useOverlayStore } from '../stores/overlays';
import type { ToastNote } from '../types/overlays';

const SHOWN_FOR = 4500;
const PROBLEM_SHOWN_FOR = 8000;

/** Announces each toast and hides it when its time is up, whichever slot shows it. */
export function useToastTimers(): void {
  const toasts = useOverlayStore(state => state.toasts);
  useToastTimer(toasts.find(toast => toast.tone === 'bad'));
  useToastTimer(toasts.find(toast => toast.tone !== 'bad'));
}

function useToastTimer(toast: ToastNote | undefined): void {
  useEffect(() => {
    if (!toast) return undefined;
    const { text, tone } = toast;
    // Phones speak this; a browser reads the live region.
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => hideToast(text),
      tone === 'bad' ? PROBLEM_SHOWN_FOR : SHOWN_FOR,
    );
    return () => clearTimeout(timer);
  }, [toast]);
}

/** The toasts that a slot must show, or null while another slot shows them. No id means the default slot. */
export const useToastsIn = (slotId?: string): ToastNote[] | null =>
  useOverlayStore(({ toasts, toastSlots }) =>
    toastSlots.at(-1) === slotId ? toasts : null,
  );

/** Takes the toasts over from the default slot while the screen is shown. */
export function useToastSlot(): ToastNote[] | null {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      const { setState } = useOverlayStore;
      setState(({ toastSlots }) => ({ toastSlots: [...toastSlots, id] }));
      return () =>
        setState(({ toastSlots }) => ({
          toastSlots: toastSlots.filter(other => other !== id),
        }));
    }, [id]),
  );
  return useToastsIn(id);
}
