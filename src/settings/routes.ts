import type { Screens } from '../types/navigation';
import PreferencesScreen from './screens/PreferencesScreen';

export type SettingsRoutes = {
  Preferences: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Preferences: { component: PreferencesScreen },
};
