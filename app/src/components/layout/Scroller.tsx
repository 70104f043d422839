import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes } from '../../theme';

interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function Scroller({ contentContainerStyle, ...rest }: ScrollerProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A keyboard can scroll it even when it holds no control.
      tabIndex={0}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: sizes.edge, paddingTop: 4, gap: 16 },
});
