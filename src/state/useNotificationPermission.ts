import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';

const QUERY_KEY = ['notificationPermission'];

/** Undefined until it is read. It follows changes made in the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationScheduler } = useServices();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return data;
}

/** Opens the system's permission prompt. */
export function useNotificationPermissionMutation(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
