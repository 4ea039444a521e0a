import type { CalendarAdapter } from '@/device/calendar';

/** Set the localStorage key `calendar-permission` to `denied` for a phone that refuses access. */
export const browserCalendar: CalendarAdapter = {
  async addEvent(event) {
    if (localStorage.getItem('calendar-permission') === 'denied') return 'denied';
    console.info('A phone opens its event editor here.', event);
    return 'saved';
  },
};
