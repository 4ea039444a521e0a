import { i18n } from '@/i18n/i18n';
import { ApiError } from '@/services/api-error';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

function getRetryMessage(retryAfterSec: number): string {
  if (retryAfterSec <= MINUTE_SEC) return i18n.t('errors.retryInSeconds', { seconds: retryAfterSec });
  if (retryAfterSec <= HOUR_SEC) {
    return i18n.t('errors.retryInMinutes', { minutes: Math.ceil(retryAfterSec / MINUTE_SEC) });
  }
  return i18n.t('errors.retryInHours', { hours: Math.ceil(retryAfterSec / HOUR_SEC) });
}

/** Returns what happened, in the user's language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.codes.internal_error');
  return error.retryAfterSec ? getRetryMessage(error.retryAfterSec) : getErrorCodeMessage(error.code);
}

export function getErrorCodeMessage(code: ApiError['code']): string {
  // A newer server can send a code that this version of the app does not know.
  return i18n.t([`errors.codes.${code}`, 'errors.codes.internal_error']);
}
