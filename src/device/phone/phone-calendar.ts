import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarAdapter } from '../calendar';

/** From this version on, as on Android, the system's event editor needs no permission. */
const IOS_VERSION_WITHOUT_PERMISSION = 17;

export const phoneCalendar: CalendarAdapter = {
  async addEvent(event) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_VERSION_WITHOUT_PERMISSION) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    const { action } = await createEventInCalendarAsync({ ...event, timeZone: 'Asia/Bangkok' });
    return action === 'saved' ? 'saved' : 'closed';
  },
};
