import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { IconName } from '../../theme/icons';
import { AppIcon } from '../basics/AppIcon';
import { AppText } from '../basics/AppText';

export interface PlaceholderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
}

/** Stands where content is missing, and says what to do next. */
export function Placeholder({ icon, title, hint, children }: PlaceholderProps) {
  return (
    <View style={styles.placeholder}>
      <View style={styles.disc}>
        <AppIcon name={icon} size={34} />
      </View>
      <AppText face="heading" centered style={styles.line}>
        {title}
      </AppText>
      {!!hint && (
        <AppText color={colors.secondary} centered style={styles.line}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  line: { alignSelf: 'stretch' },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentBackground,
  },
});
