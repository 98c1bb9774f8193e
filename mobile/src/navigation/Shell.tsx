import { ErrorBoundary } from '@sentry/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from '../components';
import { ThemeProvider } from '../context/ThemeContext';
import { useEmergencyNumber } from '../screens/account/Emergency';
import { TroubleScreen, type TroubleScreenProps } from '../screens/account/TroubleScreen';
import { useStorageTroubleNotice } from '../screens/account/useStorageTroubleNotice';
import { PageReminders } from '../screens/medicines/PageReminders';
import { useAppSelector } from '../store/hooks';
import { emergencyNumberOf } from '../store/preferences/selectors';
import { RootStack } from './RootStack';
import { ThemedContainer } from './ThemedContainer';

function Themed({ boost, children }: { boost: boolean; children: ReactNode }): ReactElement {
  return (
    <ThemeProvider boost={boost}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeProvider>
  );
}

function GuardedStack(): ReactElement {
  useStorageTroubleNotice();
  return (
    <ErrorBoundary fallback={Crashed}>
      <RootStack />
      <PageReminders />
    </ErrorBoundary>
  );
}

function Crashed({ resetError }: { resetError: () => void }): ReactElement {
  return (
    <ThemedContainer>
      <TroubleScreen cause="crash" emergencyNumber={useEmergencyNumber()} onRetry={resetError} />
    </ThemedContainer>
  );
}

/** The app once its store is open. */
export function Shell(): ReactElement {
  return (
    <Themed boost={useAppSelector((state) => state.preferences.textBoost)}>
      <GuardedStack />
    </Themed>
  );
}

export function WithoutStore(props: Omit<TroubleScreenProps, 'emergencyNumber'>): ReactElement {
  return (
    <Themed boost={false}>
      <ThemedContainer>
        <TroubleScreen {...props} emergencyNumber={emergencyNumberOf(null)} />
      </ThemedContainer>
    </Themed>
  );
}
