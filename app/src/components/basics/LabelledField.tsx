import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, tones, radii, sizes, typefaces } from '../../theme';
import { RoundButton } from './RoundButton';
import { AppText } from './AppText';

interface LabelledFieldProps extends TextInputProps {
  label: string;
  problem?: string;
  /** Hidden until the eye is tapped. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function LabelledField({
  label,
  problem,
  secret,
  style,
  ...rest
}: LabelledFieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <AppText face="link" color={colors.secondary} aria-hidden>
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          secureTextEntry={secret && !revealed}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          style={[
            styles.input,
            secret && styles.secret,
            !!problem && styles.wrong,
            style,
          ]}
          {...rest}
        />
        {secret && (
          <RoundButton
            bare
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          />
        )}
      </View>
      {!!problem && (
        <AppText face="detail" color={tones.bad.text} role="alert">
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    fontSize: typefaces.body.fontSize,
    minHeight: sizes.control,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    color: colors.text,
  },
  secret: { paddingRight: sizes.target },
  wrong: { borderColor: tones.bad.text },
  eye: { position: 'absolute', right: 0, height: '100%' },
});
