import dayjs from 'dayjs';
import 'dayjs/locale/th.js';
import buddhistEra from 'dayjs/plugin/buddhistEra.js';
import { toBangkokWallClock } from '../common/bangkok-time.js';
import type { Language } from '../users/user.entity.js';

dayjs.extend(buddhistEra);

const DATE_TIME_FORMATS = { th: 'D MMM BBBB HH:mm น.', en: 'D MMM YYYY, HH:mm' };

/** Formats an instant in Bangkok time, as `9 ม.ค. 2570 10:00 น.` or `9 Jan 2027, 10:00`. */
export function formatDateTime(instant: Date, language: Language): string {
  return toBangkokWallClock(instant).locale(language).format(DATE_TIME_FORMATS[language]);
}
