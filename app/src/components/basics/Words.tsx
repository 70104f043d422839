import { Text, type TextProps } from 'react-native';
import { colors, typefaces } from '../../theme';

interface WordsProps extends TextProps {
  face?: keyof typeof typefaces;
  color?: string;
  centered?: boolean;
}

export function Words({
  face = 'body',
  color = face === 'detail' || face === 'group'
    ? colors.secondary
    : colors.text,
  centered,
  style,
  ...rest
}: WordsProps) {
  return (
    <Text
      style={[
        typefaces[face],
        { color },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
