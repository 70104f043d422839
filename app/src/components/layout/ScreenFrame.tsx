import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackClosesOverlay } from '../../hooks/useOverlay';
import { sizes } from '../../theme';
import { RoundButton } from '../basics/RoundButton';
import { AppText } from '../basics/AppText';
import { ScreenBackground } from './ScreenBackground';

/** Below this width a long German word would not fit beside two buttons in the large type. */
const ROOMY = 380;

interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  /** A smaller title, where the room is needed. */
  compact?: boolean;
  /** The screen is the first of its flow. */
  first?: boolean;
  actions?: ReactNode;
}

export function ScreenFrame({
  title,
  compact,
  first,
  actions,
  children,
}: ScreenFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  useBackClosesOverlay();
  return (
    <ScreenBackground>
      <View style={styles.bar}>
        {!first && (
          <RoundButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          inBar
          face={compact || width < ROOMY ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.edge,
    paddingVertical: 10,
  },
  title: { flex: 1, minWidth: 0 },
});
