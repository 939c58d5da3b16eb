import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/ServicesContext';

export type ModelAvailability = 'checking' | 'available' | 'unavailable';

const QUERY_KEY = ['modelAvailability'];

/**
 * Checks the model when the screen gains focus and when the app returns to the foreground, where
 * the model may have been switched on.
 */
export function useModelAvailability(): ModelAvailability {
  const { localModel } = useServices();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => localModel.isAvailable(),
    gcTime: 0,
  });

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refetch();
      });
      return () => subscription.remove();
    }, [refetch]),
  );

  if (data === undefined) return 'checking';
  return data ? 'available' : 'unavailable';
}

/** Returns a function to call when `generate` finds that the model is unavailable after all. */
export function useMarkModelUnavailable(): () => void {
  const queryClient = useQueryClient();
  return () => queryClient.setQueryData(QUERY_KEY, false);
}
