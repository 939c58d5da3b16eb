import type { ReactElement } from 'react';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppServices } from '@/services/AppServices';
import { AppProviders } from './providers/AppProviders';
import { ThemeProvider } from './providers/ThemeProvider';
import { RootErrorBoundary } from './RootErrorBoundary';
import { StartupGate } from './StartupGate';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ThemeProvider>
        <RootErrorBoundary>
          <StartupGate>
            <AppNavigator />
          </StartupGate>
        </RootErrorBoundary>
      </ThemeProvider>
    </AppProviders>
  );
}
