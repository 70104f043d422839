import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { BAR_TEXT_CAP, barTypefaces, colors, radii, sizes } from '../../theme';
import { AppIcon } from '../basics/AppIcon';
import { RoundButton } from '../basics/RoundButton';

/** Longer than any name, and short enough that a pasted message does not hold up the search. */
const MOST_CHARACTERS = 200;

interface SearchBoxProps {
  /** For a search of something other than residents. */
  label?: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
}

export function SearchBox({ label, value, onChange, onFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label ?? t('residents.search')}
        placeholder={label ?? t('residents.search')}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={MOST_CHARACTERS}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_TEXT_CAP}
        style={[styles.input, value !== '' && styles.filled]}
      />
      <View style={styles.lens}>
        <AppIcon name="magnify" color={colors.secondary} />
      </View>
      {value !== '' && (
        <RoundButton
          bare
          icon="close"
          label={t('residents.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: sizes.target,
    paddingLeft: 38,
    paddingRight: 4,
    borderRadius: radii.field,
    backgroundColor: colors.searchField,
    color: colors.text,
    fontSize: barTypefaces.body.fontSize,
  },
  filled: { paddingRight: sizes.target },
  lens: { position: 'absolute', left: 10, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
