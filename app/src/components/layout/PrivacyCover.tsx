import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

function subscribe(onChange: () => void) {
  const watch = AppState.addEventListener('change', onChange);
  return () => watch.remove();
}

const isAway = () =>
  AppState.currentState === 'background' ||
  AppState.currentState === 'inactive';

/**
 * Covers its parent while the app is not in front. A phone shows the old picture of a returning app
 * before any code can lock it. A `Modal` lies above everything, so each needs a cover of its own.
 */
export function PrivacyCover() {
  const isCovered = useSyncExternalStore(subscribe, isAway);
  return isCovered && <View testID="privacy-cover" style={styles.cover} />;
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
});
