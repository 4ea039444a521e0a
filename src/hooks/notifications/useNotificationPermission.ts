import { useQuery } from '@tanstack/react-query';
import { getDevice } from '@/device/device';
import type { NotificationPermission } from '@/device/notifications';
import { useNotificationPromptStore } from '@/stores/notification-prompt-store';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

const PERMISSION_QUERY_KEY = [...queryKeys.notifications, 'permission'];

/** Read again at each return to the foreground, because the user can change it in system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => getDevice().notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}

export async function requestNotificationPermission(): Promise<void> {
  useNotificationPromptStore.setState({ wasShown: true });
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await getDevice().notifications.requestPermission());
}
