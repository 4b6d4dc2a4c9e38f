import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components';
import { ChosenTheme } from './src/context/ChosenTheme';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';
import { SessionProvider } from './src/store/SessionProvider';

export default function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SessionProvider>
            <ChosenTheme>
              <RootNavigator />
              <ToastHost />
            </ChosenTheme>
          </SessionProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
