import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState, Header, Screen } from '../components';
import { useAppNavigation } from './useAppNavigation';

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  const canGoBack = useAppNavigation().canGoBack();
  return (
    <Screen header={canGoBack && <Header />}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="That’s on us. Everything you’ve sent or saved is safe."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`. Without it, one screen that throws closes the whole app. */
export const guardScreen = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);
