import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, typefaces } from '../../theme';
import { AppIcon } from '../basics/AppIcon';
import { RoundButton } from '../basics/RoundButton';

interface SearchBoxProps {
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ value, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={t('residents.search')}
        placeholder={t('residents.search')}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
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
  box: { justifyContent: 'center' },
  input: {
    minHeight: sizes.target,
    paddingLeft: 42,
    paddingRight: sizes.target,
    borderRadius: radii.field,
    backgroundColor: colors.searchField,
    color: colors.text,
    fontSize: typefaces.body.fontSize,
  },
  lens: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
