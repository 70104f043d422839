import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { STEADY_SCROLLER } from '../../hooks/tap-guard/tap-guard';
import { sizes } from '../../theme';

interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function Scroller({
  contentContainerStyle,
  onLayout,
  ...rest
}: ScrollerProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A keyboard can scroll it even when it holds no control.
      tabIndex={0}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...STEADY_SCROLLER}
      onLayout={event => {
        STEADY_SCROLLER.onLayout();
        onLayout?.(event);
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.edge, paddingTop: 4, gap: 16 },
});
