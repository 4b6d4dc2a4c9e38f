import { NavigationContainer } from '@react-navigation/native';
import { AccountGate } from '../auth/AccountGate';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <AccountGate>
        <SignedInNavigator />
      </AccountGate>
    </NavigationContainer>
  );
}
