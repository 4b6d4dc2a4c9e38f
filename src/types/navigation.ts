import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { GroupRoutes } from '../groups/routes';
import type { PlaceRoutes } from '../places/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { NewVoteRoutes } from '../votes/start/routes';
import type { VoteRoutes } from '../votes/routes';

export type TabRoutes = {
  Home: undefined;
  Profile: undefined;
};

/** Every signed-in route. Each feature declares its own beside its screens. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & GroupRoutes &
  NewVoteRoutes &
  PlaceRoutes &
  SettingsRoutes &
  VoteRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Screens<Declared> = {
  [Name in keyof Declared & keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
