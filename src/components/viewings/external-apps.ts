import dayjs from 'dayjs';
import { getDevice } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import type { Viewing } from '@/types/api';
import { explainDeniedPermission } from '@/utils/confirmations';
import { formatMapPin } from '@/utils/map-pin';
import { showToast } from '@/utils/toast';

const CALENDAR_EVENT_DURATION_HOURS = 1;

export async function openInMaps(viewing: Viewing): Promise<void> {
  try {
    await getDevice().maps.openPlace(viewing);
  } catch {
    showToast('error', i18n.t('viewings.mapsFailed'));
  }
}

export async function addToCalendar(viewing: Viewing, otherUserName: string): Promise<void> {
  try {
    const result = await getDevice().calendar.addEvent({
      title: i18n.t('viewings.calendarTitle', { name: otherUserName }),
      startDate: new Date(viewing.startsAt),
      endDate: dayjs(viewing.startsAt).add(CALENDAR_EVENT_DURATION_HOURS, 'hour').toDate(),
      location: viewing.placeName,
      notes: [viewing.note, formatMapPin(viewing)].filter(Boolean).join('\n'),
    });
    if (result === 'saved') showToast('success', i18n.t('viewings.calendarSaved'));
    if (result === 'denied') {
      await explainDeniedPermission(
        i18n.t('viewings.calendarDeniedTitle'),
        i18n.t('viewings.calendarDeniedMessage'),
      );
    }
  } catch {
    showToast('error', i18n.t('viewings.calendarFailed'));
  }
}
