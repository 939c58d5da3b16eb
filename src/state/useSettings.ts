import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { getSettings } from '@/services/database/repositories/settingsRepository';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from './queryKeys';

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

/** Shows the changes at once. If the write fails, the stored settings return. */
export function useSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.settings;
  return useMutation({
    mutationKey: queryKey,
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const previousSettings = queryClient.getQueryData<Settings>(queryKey) ?? DEFAULT_SETTINGS;
      queryClient.setQueryData<Settings>(queryKey, { ...previousSettings, ...changes });
      return previousSettings;
    },
    onError: (_error, _changes, previousSettings) => {
      queryClient.setQueryData<Settings>(queryKey, previousSettings);
    },
    onSettled: async () => {
      // A read before the last pending write would briefly undo that write's changes.
      const isLastWrite = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastWrite) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
