import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  request: UseMutationResult<NotificationPermission, Error, void>;
}

/** Reads the permission again on focus and on foreground, since it changes outside this screen. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
  });
  const request = useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  });

  useFocusEffect(
    useCallback(() => {
      void refetch();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refetch();
      });
      return () => subscription.remove();
    }, [refetch]),
  );

  return { permission, request };
}
