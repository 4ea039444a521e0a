import type { CalendarAdapter } from '@/device/calendar';

export const browserCalendar: CalendarAdapter = {
  async addEvent(event) {
    console.info('A phone opens its event editor here.', event);
    return 'saved';
  },
};
