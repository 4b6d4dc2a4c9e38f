import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '../home/screens/HomeScreen';
import ProfileScreen from '../settings/screens/ProfileScreen';
import type { TabRoutes } from '../types/navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
