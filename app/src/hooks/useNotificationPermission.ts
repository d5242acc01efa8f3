import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission, Notifications } from '../device/notifications';
import { queryKeys } from './queryKeys';

interface NotificationPermissionState {
  /** Read again on each return to the foreground, since Settings can change it. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

export function useNotificationPermission(
  notifications: Notifications,
): NotificationPermissionState {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission;
  const { data } = useQuery({ queryKey, queryFn: () => notifications.getPermission() });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(queryKey, permission),
  });
  return { permission: data, requestPermission: mutate };
}
