import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { billScreens } from '../bills/routes';
import { groupScreens } from '../groups/routes';
import { notificationScreens } from '../notifications/routes';
import { pickScreens } from '../picks/routes';
import { placeScreens } from '../places/routes';
import { planScreens } from '../plans/routes';
import { pollScreens } from '../polls/routes';
import { reviewScreens } from '../reviews/routes';
import { safetyScreens } from '../safety/routes';
import { settingsScreens } from '../settings/routes';
import type { Routes } from '../types/navigation';
import { visitScreens } from '../visits/routes';
import { voteScreens } from '../votes/routes';
import { newVoteScreens } from '../votes/start/routes';
import { guardScreen } from './guardScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

const screens = {
  ...groupScreens,
  ...newVoteScreens,
  ...placeScreens,
  ...settingsScreens,
  ...billScreens,
  ...notificationScreens,
  ...pickScreens,
  ...planScreens,
  ...pollScreens,
  ...reviewScreens,
  ...safetyScreens,
  ...visitScreens,
  ...voteScreens,
};

export function SignedInNavigator() {
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof Routes}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
