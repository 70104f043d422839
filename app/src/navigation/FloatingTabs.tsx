import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/basics/CountBadge';
import { AppIcon } from '../components/basics/AppIcon';
import { Tappable } from '../components/basics/Tappable';
import { AppText } from '../components/basics/AppText';
import { colors, radii, shadows } from '../theme';
import type { IconName } from '../theme/icons';

export interface TabLook {
  label: string;
  icon: IconName;
  count: number;
}

interface FloatingTabsProps extends BottomTabBarProps {
  looks: Record<string, TabLook>;
}

/** Tabs share the bar by their longest words, so that a narrow screen breaks none. */
const longestWord = (label: string): number =>
  Math.max(...label.split(' ').map(word => word.length));

export function FloatingTabs({ state, navigation, looks }: FloatingTabsProps) {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const look = looks[name];
        if (!look) return null;
        const selected = index === state.index;
        const foreground = selected ? colors.brand : colors.secondary;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={selected}
            aria-label={
              look.count ? `${look.label}, ${look.count}` : look.label
            }
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              { flex: longestWord(look.label) },
              selected && styles.selected,
            ]}
          >
            <View style={styles.icon}>
              <AppIcon name={look.icon} color={foreground} />
              <CountBadge count={look.count} />
            </View>
            <AppText
              inBar
              face="small"
              color={foreground}
              centered
              numberOfLines={2}
              style={styles.label}
            >
              {look.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    marginHorizontal: 6,
    marginTop: 4,
    marginBottom: 10,
    padding: 4,
    borderRadius: radii.bar,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: radii.bar - 4,
  },
  selected: { backgroundColor: colors.accentBackground },
  icon: { paddingHorizontal: 6 },
  label: { maxWidth: '100%' },
});
