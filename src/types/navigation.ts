import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BillRoutes } from '../bills/routes';
import type { GroupRoutes } from '../groups/routes';
import type { NotificationRoutes } from '../notifications/routes';
import type { PickRoutes } from '../picks/routes';
import type { PlaceRoutes } from '../places/routes';
import type { PlanRoutes } from '../plans/routes';
import type { PollRoutes } from '../polls/routes';
import type { ReviewRoutes } from '../reviews/routes';
import type { SafetyRoutes } from '../safety/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { VisitRoutes } from '../visits/routes';
import type { VoteRoutes } from '../votes/routes';
import type { NewVoteRoutes } from '../votes/start/routes';

export type TabRoutes = {
  Home: undefined;
  Saved: undefined;
  ForYou: undefined;
  Profile: undefined;
};

/** Every signed-in route. Each feature declares its own beside its screens. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & GroupRoutes &
  NewVoteRoutes &
  PlaceRoutes &
  SettingsRoutes &
  BillRoutes &
  NotificationRoutes &
  PickRoutes &
  PlanRoutes &
  PollRoutes &
  ReviewRoutes &
  SafetyRoutes &
  VisitRoutes &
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
