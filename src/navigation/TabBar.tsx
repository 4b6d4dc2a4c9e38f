import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon, Text, Touchable, type IconName } from '../components';
import { durations, makeStyles, spacing } from '../theme';
import type { TabRoutes } from '../types/navigation';

const tabs: Record<
  keyof TabRoutes,
  { label: string; icon: IconName; activeIcon: IconName }
> = {
  Home: { label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  Saved: { label: 'Saved', icon: 'heart-outline', activeIcon: 'heart' },
  ForYou: {
    label: 'For you',
    icon: 'sparkles-outline',
    activeIcon: 'sparkles',
  },
  Profile: { label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, activeIcon } = tabs[route.name as keyof TabRoutes];
        const isActive = index === state.index;
        const tone = isActive ? 'action' : 'hint';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <AnimatableView
              animation={isActive && !isMotionReduced ? 'bounceIn' : undefined}
              duration={durations.entrance}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} tone={tone} />
            </AnimatableView>
            <Text
              variant="tag"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    gap: spacing.xxs,
  },
}));
