import { Text, type TextProps } from 'react-native';
import {
  BAR_TEXT_CAP,
  barTypefaces,
  colors,
  typefaces,
  WELCOME_TEXT_CAP,
} from '../../theme';
import { breakable } from './breakable';

const TEXT_CAPS: Partial<Record<keyof typeof typefaces, number>> = {
  welcome: WELCOME_TEXT_CAP,
};

interface AppTextProps extends TextProps {
  face?: keyof typeof typefaces;
  color?: string;
  centered?: boolean;
  /** In a title bar, tab or badge. */
  inBar?: boolean;
}

export function AppText({
  face = 'body',
  color = face === 'detail' || face === 'group'
    ? colors.secondary
    : colors.text,
  centered,
  inBar,
  style,
  children,
  ...rest
}: AppTextProps) {
  return (
    <Text
      style={[
        (inBar ? barTypefaces : typefaces)[face],
        { color },
        centered && { textAlign: 'center' },
        style,
      ]}
      maxFontSizeMultiplier={inBar ? BAR_TEXT_CAP : TEXT_CAPS[face]}
      {...rest}
    >
      {typeof children === 'string' && !rest.numberOfLines
        ? breakable(children, rest.selectable)
        : children}
    </Text>
  );
}
