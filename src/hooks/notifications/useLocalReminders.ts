import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDevice } from '@/device/device';
import { getReminders } from '@/services/notifications-service';
import type { Reminder } from '@/types/api';
import { invalidateLiveQueries } from '../query/live-updates';
import { queryKeys } from '../query/query-keys';
import { useSocketEvent } from '../session/session-services';
import type { PushStatus } from './usePushRegistration';

const NO_REMINDERS: Reminder[] = [];

/** Schedules the server's reminders on the phone while push is unavailable, and cancels them once it works. */
export function useLocalReminders(hasPermission: boolean, pushStatus: PushStatus): void {
  const { data: reminderPage } = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: getReminders,
    enabled: hasPermission && pushStatus === 'unavailable',
  });
  const reminders = pushStatus === 'registered' ? NO_REMINDERS : reminderPage?.items;

  useEffect(() => {
    // Until the server responds, the reminders of the previous launch stay scheduled.
    if (!reminders) return;
    getDevice()
      .notifications.replaceReminders(reminders)
      .catch((error: unknown) => console.warn('Scheduling local reminders failed', error));
  }, [reminders]);

  const refreshReminders = (): void => invalidateLiveQueries(queryKeys.reminders);
  useSocketEvent('viewing:update', refreshReminders);
  useSocketEvent('connect', refreshReminders);
}
