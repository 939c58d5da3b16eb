import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, fontAssets, Screen, ScreenScrollView } from '@/design-system';
import { findActiveRun } from '@/services/database/queries/findActiveRun';
import { getSettings } from '@/services/database/repositories/settingsRepository';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/state/queryKeys';
import { setActiveRun } from '@/state/runStore';

interface StartupGateProps {
  children: ReactNode;
}

/** Mounts `children` once the fonts, the database, the settings and any unfinished run are loaded. */
export function StartupGate({ children }: StartupGateProps): ReactElement | null {
  const { t } = useTranslation();
  const { database } = useServices();
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startup = useQuery({
    queryKey: ['startup'],
    // A static query is never run again by an invalidation.
    staleTime: 'static',
    queryFn: async () => {
      await database.open();
      queryClient.setQueryData(queryKeys.settings, await database.runQuery(getSettings));
      setActiveRun(await database.runQuery(findActiveRun));
      return true;
    },
  });
  const isSettled = (areFontsLoaded || fontError !== null) && startup.isFetched;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (startup.isSuccess) return <>{children}</>;
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState
          title={t('common.errors.databaseTitle')}
          message={t('common.errors.databaseMessage')}
          onRetry={() => void startup.refetch()}
        />
      </ScreenScrollView>
    </Screen>
  );
}
