import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';
import { useServices } from '@/services/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Opens the system's prompt. */
  request: UseMutationResult<NotificationPermission, Error, void>;
}

/** Reads the permission at mount and when the app's state changes: system settings can alter it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return { permission, request };
}
