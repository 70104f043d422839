import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { colors } from '../../theme';

interface ScreenBackgroundProps extends PropsWithChildren {
  tinted?: boolean;
}

/** The keyboard covers the home bar, but the safe area would still leave room for it. */
const ABOVE_KEYBOARD = ['top', 'left', 'right'] as const;

/** The background of every screen. It keeps content clear of the system's bars and the keyboard. */
export function ScreenBackground({ tinted, children }: ScreenBackgroundProps) {
  const keyboardShown = useKeyboardShown();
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
        <SafeAreaView
          edges={keyboardShown ? ABOVE_KEYBOARD : undefined}
          style={styles.fill}
        >
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
