import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { useServices } from '@/services/ServicesContext';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { getSettings } from '@/services/database/repositories/settingsRepository';

export function useSettingsQuery({ enabled = true } = {}): UseQueryResult<Settings> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => database.runQuery(getSettings),
    enabled,
  });
}

/** The app loads the settings before it mounts the first screen. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.settings }),
  });
}
