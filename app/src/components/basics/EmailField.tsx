import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { LabelledField } from './LabelledField';

interface EmailFieldProps extends TextInputProps {
  missing: boolean;
}

export function EmailField({ missing, ...rest }: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <LabelledField
      label={t('signIn.email')}
      problem={missing ? t('signIn.emailNeeded') : undefined}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
    />
  );
}
