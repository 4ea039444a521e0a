import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDevice } from '@/device/device';
import { registerDeviceToken } from '@/services/notifications-service';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { useAppConfig } from '../useCatalog';

export type PushStatus = 'pending' | 'registered' | 'unavailable';

const TOKEN_QUERY_KEY = [...queryKeys.notifications, 'token'];

/** A registration belongs to one session, so these queries run at each mount, and after that only until they succeed. */
const ONCE_PER_SESSION = { staleTime: Infinity, gcTime: 0 };

/** Registers the phone's token for this session, and again when the token changes. */
export function usePushRegistration(hasPermission: boolean): PushStatus {
  const isPushEnabled = useAppConfig().data?.isPushEnabled === true;
  const { data: deviceToken, errorUpdateCount } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => getDevice().notifications.getDeviceToken(),
    enabled: hasPermission && isPushEnabled,
    ...ONCE_PER_SESSION,
  });
  // A query and not a mutation, so that a failure is retried at the next reconnect or return to the foreground.
  const registration = useQuery({
    queryKey: [...queryKeys.notifications, 'registration', deviceToken],
    queryFn: deviceToken ? () => registerDeviceToken(deviceToken).then(() => deviceToken) : skipToken,
    ...ONCE_PER_SESSION,
  });

  useEffect(
    () =>
      getDevice().notifications.addTokenListener((token) => queryClient.setQueryData(TOKEN_QUERY_KEY, token)),
    [],
  );

  if (!isPushEnabled || (!deviceToken && errorUpdateCount > 0)) return 'unavailable';
  return registration.isSuccess ? 'registered' : 'pending';
}
