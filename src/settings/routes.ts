import type { Screens } from '../types/navigation';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import PreferencesScreen from './screens/PreferencesScreen';
import SecurityScreen from './screens/SecurityScreen';
import StoredDataScreen from './screens/StoredDataScreen';

export type SettingsRoutes = {
  Preferences: undefined;
  Security: undefined;
  StoredData: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Preferences: { component: PreferencesScreen },
  Security: { component: SecurityScreen },
  StoredData: { component: StoredDataScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
