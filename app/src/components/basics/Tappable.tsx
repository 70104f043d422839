import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { acceptsAsFirstTap } from '../../hooks/tap-guard/second-tap';
import { useTapGuard } from '../../hooks/tap-guard/useTapGuard';
import { isTouchOrClick } from '../../services/device/press-source';

export interface GuardProps {
  /**
   * For a control that publishes or destroys. It ignores a touch or click that begins within about
   * 0.6 s of its appearing, moving, becoming enabled or being pressed.
   */
  guarded?: boolean;
  /** Names what a guarded control acts on, where that can change while it stays in its place. */
  actsOn?: string;
}

interface SurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export interface TappableProps
  extends Omit<SurfaceProps, 'onPress' | 'ref'>, GuardProps {
  onPress(): unknown;
}

export function Tappable({ guarded, actsOn, onPress, ...rest }: TappableProps) {
  return guarded ? (
    <GuardedSurface {...rest} actsOn={actsOn} onPress={onPress} />
  ) : (
    <Surface {...rest} onPress={() => onPress()} />
  );
}

function GuardedSurface({ actsOn, onPress, ...rest }: TappableProps) {
  const guard = useTapGuard({ onPress, actsOn, disabled: rest.disabled });
  return <Surface {...rest} {...guard} />;
}

function Surface({ style, onPress, ...rest }: SurfaceProps) {
  return (
    <Pressable
      role="button"
      onPress={event => {
        if (!isTouchOrClick(event) || acceptsAsFirstTap(event))
          onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
