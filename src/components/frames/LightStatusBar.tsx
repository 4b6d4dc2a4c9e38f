import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** White status bar text while its screen is in front, for gradients and photos. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
