import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/basics/Chips';
import { LANGUAGE_NAMES, showLanguage } from '../../i18n';
import { useAccountStore } from '../../stores/account';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

/** For the screens before unlocking. The choice becomes that of the next person to unlock, if they have made none. */
export function LanguageChoice() {
  const { i18n } = useTranslation();
  return (
    <View style={styles.centre}>
      <Chips
        options={OPTIONS}
        chosen={i18n.language}
        onChoose={lockLanguage => {
          useAccountStore.setState({ lockLanguage });
          showLanguage(lockLanguage);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignSelf: 'center', maxWidth: '100%', marginTop: 8 },
});
