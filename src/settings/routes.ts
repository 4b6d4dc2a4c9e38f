import type { Screens } from '../types/navigation';

export type SettingsRoutes = {
  Preferences: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {};
