// Toasts get room of their own beneath the content, so that they cover nothing.
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useToastsIn,
  useToastSlot,
  useToastTimers,
} from '../../hooks/useToasts';
import { colors } from '../../theme';
import type { ToastNote } from '../../types/overlays';
import { Toast } from './Toast';

/** For a screen with a bar at its foot. Placed above that bar, it keeps a toast from moving it. */
export function ToastSlot() {
  return <LiveRegion toasts={useToastSlot()} />;
}

/** At the foot of the app, for every other screen. */
export function DefaultToastSlot() {
  useToastTimers();
  const toasts = useToastsIn();
  const { bottom } = useSafeAreaInsets();
  // The screen above has left room for the home bar, which the toast takes over.
  const insets = { marginTop: -bottom, paddingBottom: bottom + 6 };
  return (
    <View style={!!toasts?.length && [styles.foot, insets]}>
      <LiveRegion toasts={toasts} />
    </View>
  );
}

/** It stays when empty, since a browser reads out only changes to a region that was already there. */
function LiveRegion({ toasts }: { toasts: ToastNote[] | null }) {
  return (
    <View
      role={toasts ? 'status' : undefined}
      aria-live={Platform.select({ web: 'polite' })}
    >
      {toasts?.map(toast => (
        <Toast key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { backgroundColor: colors.pageFoot },
});
