import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../theme';

interface ScreenBackgroundProps extends PropsWithChildren {
  tinted?: boolean;
}

/** The ground of every screen. It keeps content clear of the system's bars and the keyboard. */
export function ScreenBackground({ tinted, children }: ScreenBackgroundProps) {
  return (
    <LinearGradient
      colors={
        tinted
          ? [colors.accentBackground, colors.page]
          : [colors.page, colors.pageFoot]
      }
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
