import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';

interface SpinnerProps {
  label?: string;
}

export function Spinner({ label }: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      color={colors.accent}
      accessible
      accessibilityLabel={label ?? t('common.loading')}
    />
  );
}
