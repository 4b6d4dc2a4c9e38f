import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SignedOutRoutes } from './routes';
import EmailScreen from './screens/EmailScreen';
import InboxScreen from './screens/InboxScreen';
import SignInScreen from './screens/SignInScreen';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Navigator>
  );
}
