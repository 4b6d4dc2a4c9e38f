import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import SavedScreen from '../favourites/screens/SavedScreen';
import { useAppLinks } from '../glance/useAppLinks';
import HomeScreen from '../home/screens/HomeScreen';
import { useNotifications } from '../notifications/useNotifications';
import ForYouScreen from '../picks/screens/ForYouScreen';
import ProfileScreen from '../settings/screens/ProfileScreen';
import type { TabRoutes } from '../types/navigation';
import { useRefusedBallotNews } from '../votes/useRefusedBallotNews';
import { guardScreen } from './guardScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  // The tabs lie beneath every other screen, so they keep watch for all of them.
  useRefusedBallotNews();
  useAppLinks();
  useNotifications();

  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="ForYou" component={ForYouScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
