import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { ViewingProposal } from '@/hooks/viewings/useProposeViewing';
import { i18n } from '@/i18n/i18n';
import type { Viewing } from '@/types/api';
import { addDays, getBangkokDate, getBangkokTime, getToday, toInstant } from '@/utils/dates';
import { getErrorCodeMessage } from '@/utils/error-message';
import { buildTextSchema } from '@/utils/form-schemas';
import { formatMapPin, parseMapPin } from '@/utils/map-pin';

const HOUR_MS = 3_600_000;
const DEFAULT_TIME = '10:00';

export interface ViewingValues {
  date: string;
  time: string;
  placeName: string;
  pin: string;
  note: string;
}

function getLeadHours({ date, time }: ViewingValues): number {
  return (Date.parse(toInstant(date, time)) - Date.now()) / HOUR_MS;
}

export function buildViewingSchema(): z.ZodType<ViewingValues, ViewingValues> {
  return z
    .object({
      date: z.string(),
      time: z.string(),
      placeName: buildTextSchema(LIMITS.placeNameMaxLength).min(1, i18n.t('viewings.form.placeRequired')),
      pin: z
        .string()
        .trim()
        .refine((pin) => pin === '' || parseMapPin(pin), getErrorCodeMessage('map_url_not_allowed')),
      note: buildTextSchema(LIMITS.noteMaxLength),
    })
    .refine((values) => getLeadHours(values) >= LIMITS.viewingMinLeadHours, {
      path: ['time'],
      message: getErrorCodeMessage('viewing_too_soon'),
    })
    .refine((values) => getLeadHours(values) <= LIMITS.viewingMaxLeadDays * 24, {
      path: ['time'],
      message: getErrorCodeMessage('viewing_too_far'),
    });
}

/** A change starts from the viewing that it replaces, with tomorrow in place of a date that has passed. */
export function getInitialValues(viewing: Viewing | undefined): ViewingValues {
  const tomorrow = addDays(getToday(), 1);
  if (!viewing) return { date: tomorrow, time: DEFAULT_TIME, placeName: '', pin: '', note: '' };
  return {
    date: Date.parse(viewing.startsAt) > Date.now() ? getBangkokDate(viewing.startsAt) : tomorrow,
    time: getBangkokTime(viewing.startsAt),
    placeName: viewing.placeName,
    pin: formatMapPin(viewing),
    note: viewing.note ?? '',
  };
}

export function toProposal({ date, time, pin, ...texts }: ViewingValues): ViewingProposal {
  return { ...texts, ...parseMapPin(pin), startsAt: toInstant(date, time) };
}
