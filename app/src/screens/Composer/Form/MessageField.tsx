import { countCharacters, LIMITS } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { colors, tones, radii, typefaces } from '../../../theme';

const TALLEST = 150;
const SHORTEST = 64;

interface MessageFieldProps {
  text: string;
  onChange(text: string): void;
  locked: boolean;
  /** The height left by the keyboard. The field fits it and scrolls inside, which keeps the caret in view. */
  space: number;
}

export function MessageField({
  text,
  onChange,
  locked,
  space,
}: MessageFieldProps) {
  const { t } = useTranslation();
  const count = countCharacters(text);
  const isTooLong = count > LIMITS.messageCharacters;
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={t('composer.field')}
        placeholder={t('composer.placeholder')}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={onChange}
        readOnly={locked}
        multiline
        textAlignVertical="top"
        style={[
          styles.input,
          { height: Math.max(SHORTEST, Math.min(TALLEST, space - 32)) },
        ]}
      />
      <AppText
        face={isTooLong ? 'link' : 'detail'}
        color={isTooLong ? tones.bad.text : undefined}
        style={styles.counter}
      >
        {`${count} / ${LIMITS.messageCharacters}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, marginBottom: -12 },
  input: {
    ...typefaces.body,
    padding: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.searchField,
    color: colors.text,
  },
  counter: { textAlign: 'right', paddingHorizontal: 4 },
});
