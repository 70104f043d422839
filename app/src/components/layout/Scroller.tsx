import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes } from '../../theme';

export function Scroller({ contentContainerStyle, ...rest }: ScrollViewProps) {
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
