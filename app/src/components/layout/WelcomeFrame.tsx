import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from '../basics/AppIcon';
import { AppText } from '../basics/AppText';
import { ScreenBackground } from './ScreenBackground';
import { Scroller } from './Scroller';

interface WelcomeFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** In the mark. Null leaves the mark out, where the room is needed. */
  icon?: IconName | null;
  /** For content that can grow while it is being tapped. Centred, all of it would move. */
  fromTop?: boolean;
}

/** The screens while nobody is unlocked: the mark, a title and a form. */
export function WelcomeFrame({
  title,
  subtitle,
  icon = 'home-heart',
  fromTop,
  children,
}: WelcomeFrameProps) {
  return (
    <ScreenBackground tinted>
      <Scroller
        contentContainerStyle={[styles.page, fromTop && styles.fromTop]}
      >
        {icon && (
          <View style={styles.mark}>
            <AppIcon name={icon} size={64} color={colors.onDark} />
          </View>
        )}
        <View style={styles.column}>
          <View style={styles.titles}>
            <AppText
              face="welcome"
              color={colors.brand}
              role="heading"
              centered
              inBar
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText color={colors.secondary} centered>
                {subtitle}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </Scroller>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 0,
    paddingTop: 24,
  },
  fromTop: { justifyContent: 'flex-start', paddingTop: 40 },
  mark: {
    width: 96,
    height: 96,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
  column: { width: '85%', gap: 14 },
  titles: { gap: 8, marginBottom: 10 },
});
