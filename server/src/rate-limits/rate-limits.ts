import { LIMITS } from '../common/limits.js';
import type { Settings } from '../config/settings.js';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

export type RateLimitName =
  | 'codeResend'
  | 'codesPerHour'
  | 'codesPerDay'
  | 'codesPerIpAddress'
  | 'smsPerDay'
  | 'uploadsPerHour'
  | 'uploadKilobytesPerDay'
  | 'swipesPerMinute'
  | 'messagesPerMinute'
  | 'reportsPerDay'
  | 'exportsPerDay';

export type RateLimits = Record<RateLimitName, { points: number; durationSec: number }>;

export function buildRateLimits(settings: Settings): RateLimits {
  return {
    codeResend: { points: 1, durationSec: LIMITS.codeResendSec },
    codesPerHour: { points: 5, durationSec: HOUR_SEC },
    codesPerDay: { points: 10, durationSec: DAY_SEC },
    // Mobile carriers put many customers behind one address.
    codesPerIpAddress: { points: 100, durationSec: HOUR_SEC },
    smsPerDay: { points: settings.SMS_DAILY_LIMIT, durationSec: DAY_SEC },
    uploadsPerHour: { points: 300, durationSec: HOUR_SEC },
    // Kilobytes, because 2 GB in bytes overflows the integer column.
    uploadKilobytesPerDay: { points: 2 * 1024 * 1024, durationSec: DAY_SEC },
    swipesPerMinute: { points: 600, durationSec: MINUTE_SEC },
    messagesPerMinute: { points: 600, durationSec: MINUTE_SEC },
    reportsPerDay: { points: 30, durationSec: DAY_SEC },
    // An export reads every file of the user.
    exportsPerDay: { points: 20, durationSec: DAY_SEC },
  };
}
