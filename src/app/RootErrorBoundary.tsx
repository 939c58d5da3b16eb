import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ScreenScrollView } from '@/design-system';

interface RootErrorBoundaryProps {
  children: ReactNode;
}

export function RootErrorBoundary({ children }: RootErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      onError={() => hideSplashScreen()}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          <ScreenScrollView>
            <ErrorState
              title={t('common.errors.unexpectedTitle')}
              message={t('common.errors.unexpectedMessage')}
              onRetry={() => resetErrorBoundary()}
            />
          </ScreenScrollView>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
