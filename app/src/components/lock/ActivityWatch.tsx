import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

export interface ActivityWatchProps extends PropsWithChildren {
  /** Returns false if the touch or key must do nothing. */
  onActivity(): boolean;
}

/** Reports every touch and key below it, also in a `Modal`, before any control gets them. */
export function ActivityWatch({ onActivity, children }: ActivityWatchProps) {
  const report = (event: NativeSyntheticEvent<unknown>) => {
    if (!onActivity()) event.stopPropagation();
  };
  // Typing and a screen reader's click come without a touch. Both events bubble, though the types of `View` leave them out.
  const withoutTouch = { onChangeCapture: report, onClickCapture: report };
  return (
    <View
      testID="activity-watch"
      style={styles.fill}
      onStartShouldSetResponderCapture={() => !onActivity()}
      {...withoutTouch}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
