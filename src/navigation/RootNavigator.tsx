import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { AccountGate } from '../auth/AccountGate';
import { OfflineBanner } from '../components';
import { PaywallProvider } from '../premium/PaywallProvider';
import { useAppSelector } from '../store';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.action,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [colors, scheme],
  );
}

export function RootNavigator() {
  const { userId, isOnline } = useAppSelector(state => state.session);
  const theme = useNavigationTheme();
  return (
    <OfflineBanner visible={!isOnline && userId !== null}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <AccountGate>
          <PaywallProvider>
            <SignedInNavigator />
          </PaywallProvider>
        </AccountGate>
      </NavigationContainer>
    </OfflineBanner>
  );
}
